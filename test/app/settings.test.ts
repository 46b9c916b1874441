import { getToastText } from './support/actions';
import { flushPromises, restartApp, startApp } from './support/startApp';

const ORIENTATION = { rotation: 180, mirrored: true };

const getEmissivity = (app) => app.instrument.getState().setup.conditions.emissivity;

test('field fault: settings forgotten', async () => {
  const app = await startApp();
  app.settings.updateSettings({ unit: 'F' });
  app.instrument.setLook({ palette: 'arctic' });
  app.instrument.setLook({ orientation: ORIENTATION });

  const restarted = await restartApp(app);

  expect(restarted.settings.getState().unit).toBe('F');
  expect(restarted.instrument.getState().look).toMatchObject({ palette: 'arctic', orientation: ORIENTATION });
});

test('field fault: units mixed (a stored span does not drift)', async () => {
  const app = await startApp();
  app.instrument.setLook({ lockedSpan: { minC: 20, maxC: 30 } });
  app.settings.updateSettings({ unit: 'F' });
  app.camera.emitFrames(1);
  await app.album.savePhoto(app.instrument.getScene(), app.camera.info, app.phone.now());

  const { album, settings } = await restartApp(app);
  for (let index = 0; index < 50; index++) settings.updateSettings({ unit: index % 2 === 0 ? 'C' : 'F' });

  const { span } = await album.readScene(album.getState().captures[0]);
  expect([span.minC, span.maxC].map(settings.getState().format.degrees)).toEqual(['68.0', '86.0']);
});

test('alignment is stored for the camera', async () => {
  const alignment = { dx: 3, dy: -2, scale: 0.9 };
  const app = await startApp();
  app.instrument.setLook({ alignment });
  expect((await restartApp(app)).instrument.getState().look.alignment).toEqual(alignment);
});

test('another camera starts with its own default orientation', async () => {
  const app = await startApp();
  app.instrument.setLook({ orientation: ORIENTATION });
  const restarted = await restartApp(app, { cameraInfo: { id: 'fake:2', uprightRotation: 90 } });
  expect(restarted.instrument.getState().look.orientation).toEqual({ rotation: 90, mirrored: false });
});

test('a cold start uses the default emissivity, not the last one used', async () => {
  const app = await startApp();
  app.settings.updateSettings({ defaultEmissivity: 0.9 });
  app.instrument.setConditions({ emissivity: 0.3 });
  expect(getEmissivity(await restartApp(app))).toBe(0.9);
});

test('a new default emissivity does not replace a value set for the current measurement', async () => {
  const app = await startApp();
  app.instrument.setConditions({ emissivity: 0.3 });
  app.settings.updateSettings({ defaultEmissivity: 0.9 });
  expect(getEmissivity(app)).toBe(0.3);
});

test('the language follows a system change when the app returns to the foreground', async () => {
  const app = await startApp();
  app.phone.systemLanguages = ['fr', 'de'];
  app.phone.setForeground(true);
  expect(app.settings.getState().format.language).toBe('de');
});

test('a failed settings write is reported', async () => {
  const app = await startApp();
  app.faults.failWrites(() => true);
  app.settings.updateSettings({ unit: 'F' });
  await flushPromises();
  expect(getToastText(app)).toBe('Saving failed. Try again.');
});
