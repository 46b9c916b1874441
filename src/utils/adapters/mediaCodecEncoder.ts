import { KelvmarkVideo } from '../../../modules/kelvmark-video';
import type { VideoEncoder } from '../ports/VideoEncoder';
import { expoFiles } from './expoFiles';

export const mediaCodecEncoder: VideoEncoder = {
  async start(path, { width, height }) {
    await KelvmarkVideo.start(await expoFiles.uri(path), width, height);
    return {
      addFrame: (rgba, elapsedMs) => KelvmarkVideo.addFrame(rgba, elapsedMs),
      finish: () => KelvmarkVideo.finish(),
      cancel: () => KelvmarkVideo.cancel(),
    };
  },
};
