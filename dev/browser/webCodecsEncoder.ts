import { BufferTarget, Mp4OutputFormat, Output, VideoSample, VideoSampleSource } from 'mediabunny';
import type { VideoEncoder } from '../../src/utils/ports/VideoEncoder';
import { opfsFiles } from './opfsFiles';

export const webCodecsEncoder: VideoEncoder = {
  async start(path, { width, height }) {
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const source = new VideoSampleSource({ codec: 'avc', bitrate: 2e6 });
    output.addVideoTrack(source);
    await output.start();
    return {
      async addFrame(rgba, elapsedMs) {
        const sample = new VideoSample(rgba, {
          format: 'RGBX',
          codedWidth: width,
          codedHeight: height,
          timestamp: elapsedMs / 1000,
          duration: 0.04,
        });
        await source.add(sample).finally(() => sample.close());
      },
      async finish() {
        await output.finalize();
        await opfsFiles.write(path, new Uint8Array(output.target.buffer ?? []));
      },
      cancel: () => output.cancel(),
    };
  },
};
