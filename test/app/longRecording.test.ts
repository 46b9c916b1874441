import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { getToastText, listCaptures, startRecording } from './support/actions';
import { HOT_RAW } from './support/FakeCamera';
import { MemoryFiles } from './support/MemoryFiles';
import { createEnvironment, flushPromises, startApp } from './support/startApp';

const FRAME_HEADER_BYTES = 24;

/** Stores repeated pixel data once, so that a 4 GiB video fits in memory. */
class DeduplicatingFiles extends MemoryFiles {
  previousPixels = new Uint8Array();

  appendChunk(path, bytes) {
    if (!path.endsWith('frames.bin')) return super.appendChunk(path, bytes);
    const pixels = bytes.subarray(FRAME_HEADER_BYTES);
    if (Buffer.compare(pixels, this.previousPixels) !== 0) this.previousPixels = pixels;
    super.appendChunk(path, bytes.slice(0, FRAME_HEADER_BYTES));
    super.appendChunk(path, this.previousPixels);
  }
}

function measureRetainedBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc(); gc();');
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

describe('a video of 30 minutes at 256×192', () => {
  let app;
  let video;
  let memoryGrowthBytes;

  beforeAll(async () => {
    const cameraInfo = { sensorWidth: 256, sensorHeight: 192 };
    app = await startApp({ environment: createEnvironment(DeduplicatingFiles), cameraInfo });
    await startRecording(app);
    app.stopPreview();
    const initialBytes = measureRetainedBytes();
    for (let batchIndex = 0; batchIndex < 181; batchIndex++) {
      app.camera.emitFrames(250, { raw: HOT_RAW });
      await flushPromises();
    }
    memoryGrowthBytes = measureRetainedBytes() - initialBytes;
    app.camera.unplug();
    [video] = listCaptures(app);
  }, 120_000);

  test('stops by itself after 45,000 frames', async () => {
    expect(getToastText(app)).toBe('A video ends after 30 minutes. Video saved (29:59).');
    expect((await app.album.openReader(video)).frameCount).toBe(45_000);
  });

  test('is readable beyond the 4 GiB offset', async () => {
    const reader = await app.album.openReader(video);
    const { frame, elapsedMs } = await reader.readFrame(await reader.findFrameIndex(1_799_000));
    expect(await app.files.size(`captures/${video.id}/frames.bin`)).toBeGreaterThan(2 ** 32 + 100e6);
    expect([elapsedMs, frame.raw[0]]).toEqual([1_799_000, HOT_RAW]);
  });

  test('retains less than 1 % of the recorded bytes in memory', () => {
    expect(memoryGrowthBytes).toBeLessThan(44e6);
  });
});
