import { takePhoto } from '../../src/store/takePhoto';
import { regionOf } from '../support/frames';
import {
  capturePhoto,
  getToastText,
  listCaptures,
  readCentre,
  readText,
  withEmissivity,
} from './support/actions';
import { HOT_RAW, WARM_RAW } from './support/FakeCamera';
import { restartApp, startApp } from './support/startApp';

const readRawFile = (app, { id }) => app.files.read(`captures/${id}/frames.bin`);

test('a photo keeps its conditions, regions and orientation across a restart', async () => {
  const conditions = { emissivity: 0.8, distanceM: 10, reflectedTempC: -5, airTempC: 3, humidityPct: 80 };
  const region = regionOf('B1', [2, 3, 9, 8], { name: 'Zażółć', emissivity: 0.6 });
  const orientation = { rotation: 270, mirrored: true };
  const app = await startApp();
  app.instrument.setConditions(conditions);
  app.instrument.putRegion(region);
  app.instrument.setLook({ orientation });
  await capturePhoto(app);

  const [photo] = listCaptures(await restartApp(app));

  expect(photo).toMatchObject({ setup: { conditions, regions: [region] }, look: { orientation } });
});

test('the newest capture is listed first after a restart', async () => {
  const app = await startApp();
  const older = await capturePhoto(app);
  app.clock.nowMs += 1000;
  const newer = await capturePhoto(app);
  expect(listCaptures(await restartApp(app))).toEqual([newer, older]);
});

test('a photo keeps the visible frame', async () => {
  const app = await startApp({ cameraInfo: { hasVisibleCamera: true } });
  app.camera.emitVisibleFrame(Uint8Array.of(1, 2, 3));
  const scene = await app.album.readScene(await capturePhoto(app));
  expect([...scene.visible.jpeg]).toEqual([1, 2, 3]);
});

test('field fault: warm-up read as heat (no photo)', async () => {
  const app = await startApp();
  await capturePhoto(app, { raw: 0x8000, status: 'warmingUp' });
  expect(listCaptures(app)).toEqual([]);
  expect(getToastText(app)).toContain('No photo taken');
});

test('the shutter rejects a frame that is one second old', async () => {
  const app = await startApp();
  app.camera.emitFrames(1);
  jest.advanceTimersByTime(1000);
  await takePhoto(app);
  expect(listCaptures(app)).toEqual([]);
});

test('field fault: photo and numbers from different frames', async () => {
  const app = await startApp();
  const emitHotColumn = (hotX) => app.camera.emitFrames(1, { raw: (x) => (x === hotX ? HOT_RAW : WARM_RAW) });
  emitHotColumn(1);
  emitHotColumn(2);
  const saving = takePhoto(app);
  emitHotColumn(3);
  await saving;

  const [photo] = listCaptures(app);
  const scene = await app.album.readScene(photo);
  const preview = JSON.parse(await readText(app, `captures/${photo.id}/preview-1.jpg`));
  expect([scene.frame.frameNo, preview.frameNo, scene.measurement.frame.max.x]).toEqual([2, 2, 2]);
});

test('field fault: scale assumed', async () => {
  const app = await startApp({ cameraInfo: { calibration: { scale: 16, minC: -20, maxC: 150 } } });
  app.instrument.setConditions({ emissivity: 1, distanceM: 0 });
  await capturePhoto(app, { raw: 4750 });

  const appWithScale64 = await restartApp(app);
  appWithScale64.camera.emitFrames(1);

  expect(await readCentre(appWithScale64, listCaptures(appWithScale64)[0])).toBe('23.7 °C');
});

test('field fault: correction applied again (ten reconnects and saves)', async () => {
  let app = await startApp();
  app.instrument.setConditions({ emissivity: 0.5 });
  const photo = await capturePhoto(app);
  const originalBytes = await readRawFile(app, photo);

  for (let saveCount = 0; saveCount < 10; saveCount++) {
    app = await restartApp(app);
    const { setup, look, span } = await app.album.readScene(listCaptures(app)[0]);
    await app.album.editCapture(photo.id, { setup, look, span });
  }

  expect(await readCentre(app, listCaptures(app)[0])).toBe('74.6 °C');
  expect(await readRawFile(app, photo)).toEqual(originalBytes);
});

test('field fault: a hand recolours everything (the photo keeps the locked span)', async () => {
  const app = await startApp();
  app.instrument.setLook({ lockedSpan: { minC: 18, maxC: 24 } });
  const scene = await app.album.readScene(await capturePhoto(app));
  expect(scene.span).toEqual({ minC: 18, maxC: 24 });
});

test('editing the emissivity re-measures the photo', async () => {
  const app = await startApp();
  const photo = await capturePhoto(app);
  const edited = await app.album.editCapture(photo.id, withEmissivity(photo, 0.5));
  expect(await readCentre(app, edited)).toBe('74.6 °C');
});

test('an edit replaces the preview', async () => {
  const app = await startApp();
  const photo = await capturePhoto(app);
  await app.album.editCapture(photo.id, withEmissivity(photo, 0.5));
  expect(await readText(app, `captures/${photo.id}/preview-2.jpg`)).toContain('74.6');
  expect(await app.files.size(`captures/${photo.id}/preview-1.jpg`)).toBeNull();
});

test('deleting an original leaves its copy intact', async () => {
  const app = await startApp();
  const original = await capturePhoto(app);
  const copy = await app.album.saveCopy(original.id, withEmissivity(original, 0.5));
  await app.album.remove(original.id);

  const restarted = await restartApp(app);

  expect(listCaptures(restarted)).toEqual([copy]);
  expect(await readCentre(restarted, copy)).toBe('74.6 °C');
});

test('a full disk is reported as such', async () => {
  const app = await startApp();
  app.faults.failWrites(() => true, 'storage/full');
  await capturePhoto(app);
  expect(getToastText(app)).toBe('The phone’s storage is full. Free some space and try again.');
});
