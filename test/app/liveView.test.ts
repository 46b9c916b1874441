import { regionOf } from '../support/frames';
import { formatCentre, getToastText, startRecording, stopRecording } from './support/actions';
import { startApp } from './support/startApp';

const getReadoutScene = (app) => app.instrument.getState().readoutScene;

test('readouts update about four times per second at 25 fps', async () => {
  const app = await startApp();
  const listener = jest.fn();
  app.instrument.subscribe(listener);
  app.camera.emitFrames(250);
  expect(Math.round(listener.mock.calls.length / 10)).toBe(4);
});

test('a status change reaches the readouts on the same frame', async () => {
  const app = await startApp();
  app.camera.emitFrames(1);
  app.camera.emitFrames(1, { status: 'calibrating' });
  expect(getReadoutScene(app).frame.status).toBe('calibrating');
});

test('a frame from before backgrounding is not displayed as live', async () => {
  const app = await startApp();
  app.camera.emitFrames(1);
  app.phone.setForeground(false);
  app.phone.setForeground(true);
  expect(getReadoutScene(app).frame.status).toBe('calibrating');
});

test('conditions survive backgrounding', async () => {
  const app = await startApp();
  app.instrument.setConditions({ emissivity: 0.5 });
  app.phone.setForeground(false);
  app.phone.setForeground(true);
  app.camera.emitFrames(1);
  expect(formatCentre(app, getReadoutScene(app))).toBe('74.6 °C');
});

test('connecting a smaller sensor removes only the regions outside it', async () => {
  const app = await startApp();
  app.instrument.putRegion(regionOf('S1', [2, 2]));
  app.instrument.putRegion(regionOf('B1', [2, 2, 12, 10]));
  app.camera.info = { ...app.camera.info, id: 'fake:2', sensorWidth: 8, sensorHeight: 6 };
  await app.connection.connect();
  expect(app.instrument.getState().setup.regions.map(({ id }) => id)).toEqual(['S1']);
});

describe('4× super-resolution during a video', () => {
  const getFactor = (app) => app.instrument.getState().look.superResolution;

  async function recordAtFrameRate(framesPerSecond) {
    const app = await startApp();
    app.instrument.onScene(() => app.instrument.notifyDraw(app.instrument.getScene().frame));
    app.instrument.setLook({ superResolution: 'x4' });
    await startRecording(app);
    app.camera.emitFrames(20, { intervalMs: 1000 / framesPerSecond });
    return app;
  }

  test('stays on at 10 fps', async () => {
    expect(getFactor(await recordAtFrameRate(10))).toBe('x4');
  });

  test('stays on through a single 2 s stall', async () => {
    const app = await recordAtFrameRate(25);
    app.camera.emitFrames(1, { intervalMs: 2000 });
    expect(getFactor(app)).toBe('x4');
  });

  test('is disabled with a message at 8 fps', async () => {
    const app = await recordAtFrameRate(8);
    expect(app.instrument.getState()).toMatchObject({ x4Disabled: true, look: { superResolution: 'off' } });
    expect(getToastText(app)).toContain('under 9 fps');
  });

  test('is restored when the video ends', async () => {
    const app = await recordAtFrameRate(8);
    await stopRecording(app);
    expect(app.instrument.getState()).toMatchObject({ x4Disabled: false, look: { superResolution: 'x4' } });
  });
});
