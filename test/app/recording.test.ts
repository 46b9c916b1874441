import { regionOf } from '../support/frames';
import { getToastText, listCaptures, startRecording, stopRecording } from './support/actions';
import { flushPromises, restartApp, startApp } from './support/startApp';

const countFrames = async (app, capture) => (await app.album.openReader(capture)).frameCount;

async function listSampleSeconds(app, capture) {
  const [curve] = await app.album.readCurves(capture);
  return curve.samples.map(({ second }) => second);
}

/** Returns an app that is recording a video and has written 51 frames over 2 s. */
async function startTwoSecondVideo() {
  const app = await startApp();
  await startRecording(app);
  app.camera.emitFrames(50);
  await flushPromises();
  return app;
}

test('field fault: recording lost (unplugged)', async () => {
  const app = await startTwoSecondVideo();
  app.camera.unplug();
  await flushPromises();
  expect(await countFrames(app, listCaptures(app)[0])).toBe(51);
  expect(getToastText(app)).toBe('The camera was disconnected. Video saved (0:02).');
});

test('field fault: recording lost (killed mid-frame)', async () => {
  const app = await startTwoSecondVideo();
  app.faults.failWrites(() => true);
  app.camera.emitFrames(1);

  const restarted = await restartApp(app);

  expect(await countFrames(restarted, listCaptures(restarted)[0])).toBe(51);
  expect(getToastText(restarted)).toBe('An interrupted capture was recovered.');
});

test('recovery ignores the zero-filled blocks that a power loss leaves', async () => {
  const app = await startTwoSecondVideo();
  for (const path of app.files.listRecursively('captures')) app.files.appendChunk(path, new Uint8Array(4096));

  const restarted = await restartApp(app);

  const [video] = listCaptures(restarted);
  expect(video.durationMs).toBe(2000);
  expect(await listSampleSeconds(restarted, video)).toEqual([0, 1, 2]);
});

test('an interrupted recording is listed even while the disk is still full', async () => {
  const { environment } = await startTwoSecondVideo();
  environment.faults.failWrites(() => true, 'storage/full');
  const restarted = await startApp({ environment });
  expect(await countFrames(restarted, listCaptures(restarted)[0])).toBe(51);
});

test.each([
  { delayMs: 150, expectedRunning: false },
  { delayMs: 1000, expectedRunning: true },
])('Record $delayMs ms after Stop gives running = $expectedRunning', async ({ delayMs, expectedRunning }) => {
  const app = await startTwoSecondVideo();
  await stopRecording(app);
  app.clock.nowMs += delayMs;
  await startRecording(app);
  expect(app.recording.getState().running !== null).toBe(expectedRunning);
});

test('a video is saved with the palette that was selected last', async () => {
  const app = await startTwoSecondVideo();
  app.instrument.setLook({ palette: 'arctic' });
  expect((await stopRecording(app)).look.palette).toBe('arctic');
});

test('going to the background stops and saves', async () => {
  const app = await startTwoSecondVideo();
  app.phone.setForeground(false);
  await flushPromises();
  expect(getToastText(app)).toBe('Kelvmark went to the background. Video saved (0:02).');
});

test('less than 200 MB of free space stops and saves', async () => {
  const app = await startTwoSecondVideo();
  app.files.freeByteCount = 199e6;
  app.camera.emitFrames(25);
  await flushPromises();
  expect(getToastText(app)).toBe('Less than 200 MB is free. Video saved (0:03).');
});

test('a write error stops and saves the complete frames', async () => {
  const app = await startTwoSecondVideo();
  app.faults.failWrites((index) => index === 0);
  app.camera.emitFrames(5);
  await flushPromises();
  app.camera.emitFrames(1);
  await flushPromises();
  expect(await countFrames(app, listCaptures(app)[0])).toBe(51);
  expect(getToastText(app)).toBe('The phone’s storage took no more. Video saved (0:02).');
});

test('recording does not start with less than 200 MB free', async () => {
  const app = await startApp();
  app.files.freeByteCount = 199e6;
  await startRecording(app);
  expect(app.recording.getState().running).toBeNull();
  expect(getToastText(app)).toContain('less than 200 MB');
});

test('the remaining time assumes 147 MB per minute and a 200 MB reserve', async () => {
  const app = await startApp({ cameraInfo: { sensorWidth: 256, sensorHeight: 192 } });
  app.files.freeByteCount = 200e6 + 10.5 * 147e6;
  await startRecording(app);
  expect(app.recording.getState().running.minutesLeft).toBe(10);
});

test('conditions and regions are locked while recording', async () => {
  const app = await startTwoSecondVideo();
  app.instrument.setConditions({ emissivity: 0.5 });
  app.instrument.putRegion(regionOf('S1', [1, 1]));
  expect(app.instrument.getState().setup).toMatchObject({ conditions: { emissivity: 0.95 }, regions: [] });
});

test('a recording holds a wake lock outside Live View until it stops', async () => {
  const app = await startTwoSecondVideo();
  app.stopPreview();
  expect(app.phone.wakeLockCount).toBe(1);
  await stopRecording(app);
  expect(app.phone.wakeLockCount).toBe(0);
});

test('field fault: shutter read as a fault (a gap in the curve, and recording continues)', async () => {
  const app = await startApp();
  await startRecording(app);
  app.camera.emitFrames(24);
  app.camera.emitFrames(50, { status: 'calibrating' });
  app.camera.emitFrames(50);
  expect(await listSampleSeconds(app, await stopRecording(app))).toEqual([0, 3, 4]);
});

test('a log stores one frame per second', async () => {
  const app = await startApp();
  await startRecording(app, 'log');
  app.camera.emitFrames(249);
  expect(await countFrames(app, await stopRecording(app))).toBe(10);
});

test('a log stops after 3 hours', async () => {
  const app = await startApp();
  await startRecording(app, 'log');
  app.camera.emitFrames(181, { intervalMs: 60_000 });
  await flushPromises();
  expect(getToastText(app)).toBe('A log ends after 3 hours. Log saved (2:59:00).');
});

test('a video stores five visible frames per second', async () => {
  const app = await startApp({ cameraInfo: { hasVisibleCamera: true } });
  await startRecording(app);
  for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
    app.camera.emitVisibleFrame(Uint8Array.of(frameIndex));
    app.camera.emitFrames(1);
  }
  const { id } = await stopRecording(app);
  expect(await app.files.size(`captures/${id}/visible.bin`)).toBe(20);
});
