import { regionOf } from '../support/frames';
import { HOT_RAW, SATURATED_RAW } from './support/FakeCamera';
import { startApp } from './support/startApp';

const getSamples = (app, curveIndex = 0) => app.liveCurves.getState().curves[curveIndex].samples;
const countSamples = (app) => app.liveCurves.getState().curves.map(({ samples }) => samples.length);

async function startWithTwoCurves() {
  const app = await startApp();
  app.instrument.putRegion(regionOf('S1', [1, 1]));
  app.instrument.putRegion(regionOf('S2', [2, 2], { emissivity: 0.5 }));
  app.camera.emitFrames(5, { intervalMs: 1000 });
  return app;
}

test('a sample comes from the first live frame of its second', async () => {
  const app = await startApp();
  app.camera.emitFrames(25);
  app.camera.emitFrames(3, { status: 'calibrating' });
  app.camera.emitFrames(1, { raw: HOT_RAW });
  app.camera.emitFrames(20);
  expect(getSamples(app).map(({ avgC }) => avgC.toFixed(1))).toEqual(['51.6', '103.7']);
});

test('field fault: warm-up read as heat (no sample)', async () => {
  const app = await startApp();
  app.camera.emitFrames(75, { raw: 0x8000, status: 'warmingUp' });
  expect(getSamples(app)).toEqual([]);
});

test('an out-of-range sample is null', async () => {
  const app = await startApp();
  app.camera.emitFrames(1, { raw: SATURATED_RAW });
  expect(getSamples(app)).toEqual([{ second: 0, minC: null, maxC: null, avgC: null }]);
});

test('the window keeps the last 10 minutes', async () => {
  const app = await startApp();
  app.camera.emitFrames(700, { intervalMs: 1000 });
  expect([getSamples(app).at(0).second, getSamples(app).at(-1).second]).toEqual([100, 699]);
});

test('moving a region restarts only its curve', async () => {
  const app = await startWithTwoCurves();
  app.instrument.putRegion(regionOf('S1', [5, 5]));
  expect(countSamples(app)).toEqual([0, 5]);
});

test('renaming a region keeps its curve', async () => {
  const app = await startWithTwoCurves();
  app.instrument.putRegion(regionOf('S1', [1, 1], { name: 'Fuse' }));
  expect(countSamples(app)).toEqual([5, 5]);
});

test('changing the frame emissivity keeps the curve of a region that overrides it', async () => {
  const app = await startWithTwoCurves();
  app.instrument.setConditions({ emissivity: 0.9 });
  expect(countSamples(app)).toEqual([0, 5]);
});

test('changing the reflected temperature restarts every curve', async () => {
  const app = await startWithTwoCurves();
  app.instrument.setConditions({ reflectedTempC: 30 });
  expect(countSamples(app)).toEqual([0, 0]);
});

test('a reconnect leaves a gap of the elapsed wall-clock time', async () => {
  const app = await startApp();
  app.camera.emitFrames(2, { intervalMs: 1000 });
  app.camera.unplug();
  app.clock.nowMs += 30_000;
  app.camera.tsMs = 0;
  await app.connection.connect();
  app.camera.emitFrames(1);
  expect(getSamples(app).map(({ second }) => second)).toEqual([0, 1, 30]);
});
