import fc from 'fast-check';
import { createPlayback } from '../../src/store/playback';
import { startRecording, stopRecording } from './support/actions';
import { startApp } from './support/startApp';

async function recordVideo(intervalsMs) {
  const app = await startApp();
  await startRecording(app);
  for (const intervalMs of intervalsMs) app.camera.emitFrames(1, { intervalMs });
  const video = await stopRecording(app);
  const reader = await app.album.openReader(video);
  return {
    reader,
    playback: createPlayback(reader, await app.album.readScene(video), app.notices.showError),
  };
}

/** 124 frames over 20 s: 100 intervals in the first 4 s, then 23 in the remaining 16 s. */
const UNEVEN_INTERVALS_MS = [...Array(100).fill(40), ...Array(18).fill(500), ...Array(5).fill(1400)];

test('field fault: frame rate assumed (playback takes the recorded time)', async () => {
  const { playback } = await recordVideo(UNEVEN_INTERVALS_MS);
  playback.play();
  await jest.advanceTimersByTimeAsync(19_900);
  expect(playback.getState().playing).toBe(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(playback.getState()).toEqual({ playing: false, positionMs: 20_000 });
});

test('field fault: frame rate assumed (seeking uses timestamps)', async () => {
  const { playback } = await recordVideo(UNEVEN_INTERVALS_MS);
  await playback.seek(10_000);
  expect(playback.getFrameElapsedMs()).toBe(10_000);
});

test('the last of several overlapping seeks is displayed', async () => {
  const { playback } = await recordVideo(UNEVEN_INTERVALS_MS);
  await Promise.all([playback.seek(9000), playback.seek(1000), playback.seek(5000)]);
  expect(playback.getFrameElapsedMs()).toBe(5000);
});

test('a second without frames is not displayed as live', async () => {
  const { playback } = await recordVideo([500, 3000]);
  await playback.seek(2000);
  expect(playback.instrument.getScene().frame.status).toBe('calibrating');
});

test('findFrameIndex agrees with a linear search for any frame timing', async () => {
  const intervals = fc.array(fc.integer({ min: 1, max: 3000 }), { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(intervals, fc.nat(60_000), async (intervalsMs, targetMs) => {
    const { reader } = await recordVideo(intervalsMs);
    let expectedIndex = 0;
    let elapsedMs = 0;
    for (const intervalMs of intervalsMs) {
      elapsedMs += intervalMs;
      if (elapsedMs <= targetMs) expectedIndex += 1;
    }
    expect(await reader.findFrameIndex(targetMs)).toBe(expectedIndex);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
