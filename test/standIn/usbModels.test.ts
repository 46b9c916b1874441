import { connectedCamera, watchedCamera } from './connectedCamera';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function runningCamera(model) {
  const watched = watchedCamera();
  watched.camera.setModel(model);
  watched.camera.startTimer();
  watched.camera.connect();
  for (let seconds = 0; seconds < 20 && watched.frames.at(-1)?.status !== 'live'; seconds++) {
    await jest.advanceTimersByTimeAsync(1000);
  }
  return watched;
}

test.each(['p2pro', 'p2proCold', 'tc001plus', 'masterP2', 'masterP3'])(
  'the real driver brings the scene unchanged from a simulated %s, until it is unplugged',
  async (model) => {
    const { camera, events, frames, visibleFrames } = await runningCamera(model);
    const { status, tsMs, raw } = frames.at(-1);
    const direct = await connectedCamera();
    direct.camera.emitFrames(1, tsMs);
    expect(status).toBe('live');
    expect(raw.every((value, pixel) => value === direct.frames[0].raw[pixel])).toBe(true);
    expect(visibleFrames.length > 0).toBe(model === 'tc001plus');

    camera.unplug();
    await jest.advanceTimersByTimeAsync(1000);
    expect([events.at(-1).type, frames.at(-1).tsMs, jest.getTimerCount()]).toEqual(['detached', tsMs, 0]);
  },
);

test.each([
  ['warmUp', 'warmingUp'],
  ['freezeShutter', 'calibrating'],
  ['sendZeros', 'noData'],
])('the real driver judges %s from the pixels as %s', async (fault, status) => {
  const { camera, frames } = await runningCamera('p2pro');
  camera[fault]();
  await jest.advanceTimersByTimeAsync(1500);
  expect(frames.at(-1).status).toBe(status);
});
