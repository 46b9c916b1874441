import { connectedCamera } from './connectedCamera';

const valuesIn = ({ raw }) => [...new Set(raw)];
const sameBytes = (a, b) => Buffer.from(a.raw.buffer).equals(Buffer.from(b.raw.buffer));

afterEach(() => jest.useRealTimers());

test('each frame has a buffer of its own, with raw values in steps of 4', async () => {
  const { camera, frames } = await connectedCamera();
  camera.emitFrames(2);
  expect(frames[0].raw.buffer.byteLength).toBe(256 * 192 * 2);
  expect(sameBytes(frames[0], frames[1])).toBe(false);
  expect(valuesIn(frames[0]).filter((raw) => raw % 4 !== 0)).toEqual([]);
});

test('it emits exactly the frames asked for, at the interval given', async () => {
  const { camera, frames } = await connectedCamera();
  camera.emitFrames(3, 500);
  expect(frames.map(({ frameNo }) => frameNo)).toEqual([0, 1, 2]);
  expect(frames.map(({ tsMs }) => tsMs)).toEqual([500, 1000, 1500]);
});

test('warm-up is 75 frames of 0x8000', async () => {
  const { camera, frames } = await connectedCamera();
  camera.warmUp();
  camera.emitFrames(76);
  expect(frames.map(({ status }) => status)).toEqual([...Array(75).fill('warmingUp'), 'live']);
  expect(valuesIn(frames[74])).toEqual([0x8000]);
});

test('the shutter repeats the last picture for two seconds', async () => {
  const { camera, frames } = await connectedCamera();
  camera.emitFrames(1);
  camera.freezeShutter();
  camera.emitFrames(3, 1000);
  expect(frames.map(({ status }) => status)).toEqual(['live', 'calibrating', 'calibrating', 'live']);
  expect(frames.map((frame) => sameBytes(frame, frames[0]))).toEqual([true, true, true, false]);
});

test('a stalled stream sends nothing while its clock runs on', async () => {
  const { camera, frames } = await connectedCamera();
  camera.stall();
  camera.emitFrames(6, 1000);
  camera.resume();
  camera.emitFrames(1, 1000);
  expect(frames.map(({ tsMs }) => tsMs)).toEqual([7000]);
});

test('a stream of zeros is marked as having no data', async () => {
  const { camera, frames } = await connectedCamera();
  camera.sendZeros();
  camera.emitFrames(1);
  expect([frames[0].status, valuesIn(frames[0])]).toEqual(['noData', [0]]);
});

test('the timer sends 25 frames a second at any clock rate, and ends with the connection', async () => {
  jest.useFakeTimers();
  const { camera, frames } = await connectedCamera();
  camera.startTimer();
  jest.advanceTimersByTime(1000);
  expect([frames.length, frames.at(-1).tsMs]).toEqual([25, 1000]);
  camera.setClockRate(10);
  jest.advanceTimersByTime(1000);
  expect([frames.length, frames.at(-1).tsMs]).toEqual([50, 11_000]);
  await camera.disconnect();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['makes up a short delay', 100, 50],
  ['drops the frames of a long delay', 1000, 25],
])('the timer keeps to real time: it %s', async (_, delayMs, frameCount) => {
  jest.useFakeTimers({ now: 0 });
  const { camera, frames } = await connectedCamera();
  camera.startTimer();
  const late = jest.spyOn(performance, 'now').mockImplementation(() => Date.now() + delayMs);
  jest.advanceTimersByTime(2000 - delayMs);
  late.mockRestore();
  expect([frames.length, frames.at(-1).tsMs]).toEqual([frameCount, 2000]);
});
