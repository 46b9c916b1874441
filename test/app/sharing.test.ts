import { strFromU8, unzipSync } from 'fflate';
import {
  answerDialogs,
  capturePhoto,
  getToastText,
  listCaptures,
  startRecording,
  stopRecording,
} from './support/actions';
import { HOT_RAW } from './support/FakeCamera';
import { createEnvironment, restartApp, startApp } from './support/startApp';

const DAY_MS = 86_400_000;

/** Records a 4-frame video. The fake encoder writes the frame timestamps as the MP4's content. */
async function startWithVideo() {
  const environment = createEnvironment();
  const addFrame = jest.fn(async () => {});
  const getTimestamps = () => addFrame.mock.calls.map(([, elapsedMs]) => elapsedMs);
  const videoEncoder = {
    async start(path) {
      await environment.files.write(path, new Uint8Array());
      return {
        addFrame,
        finish: () => environment.files.write(path, Buffer.from(getTimestamps().join())),
        cancel: async () => {},
      };
    },
  };
  const app = await startApp({ environment, videoEncoder });
  await startRecording(app);
  for (const intervalMs of [40, 400, 40]) app.camera.emitFrames(1, { intervalMs });
  return { app, video: await stopRecording(app), addFrame, getTimestamps };
}

test('an MP4 gets every frame at its recorded time', async () => {
  const { app, video, getTimestamps } = await startWithVideo();
  await app.exporter.shareCaptures([video]);
  expect(getTimestamps()).toEqual([0, 40, 440, 480]);
});

test('an MP4 is encoded only once', async () => {
  const { app, video, addFrame } = await startWithVideo();
  await app.exporter.shareCaptures([video]);
  await app.exporter.shareCaptures([video]);
  expect(app.sharedPaths).toHaveLength(2);
  expect(addFrame).toHaveBeenCalledTimes(4);
});

test('an encoder failure is reported and leaves no partial file', async () => {
  const { app, video, addFrame } = await startWithVideo();
  const expectedPaths = app.files.listRecursively('captures');
  addFrame.mockRejectedValue(new Error('Codec error'));
  await app.exporter.shareCaptures([video]);
  expect(getToastText(app)).toContain('The MP4 could not be made.');
  expect(app.files.listRecursively('captures')).toEqual(expectedPaths);
});

test('a cancelled export shares nothing and reports no error', async () => {
  const { app, video, addFrame } = await startWithVideo();
  app.notices.dismissToast();
  addFrame.mockImplementation(async () => app.notices.getState().task.cancel());
  await app.exporter.shareCaptures([video]);
  expect([app.sharedPaths, getToastText(app)]).toEqual([[], null]);
});

describe('sharing during a recording', () => {
  async function sharePhotoWhileRecording(confirmed) {
    const app = await startApp();
    const photo = await capturePhoto(app);
    await startRecording(app, 'log');
    answerDialogs(app, confirmed);
    await app.exporter.shareCaptures([photo]);
    return app;
  }

  test('keeps recording and shares nothing if declined', async () => {
    const app = await sharePhotoWhileRecording(false);
    expect(app.recording.getState().running).not.toBeNull();
    expect(app.sharedPaths).toEqual([]);
  });

  test('saves the recording and shares if confirmed', async () => {
    const app = await sharePhotoWhileRecording(true);
    expect(listCaptures(app)[0].kind).toBe('log');
    expect(app.sharedPaths).toHaveLength(1);
  });
});

test('multiple captures are shared as one ZIP with unique entry names', async () => {
  const { app, video } = await startWithVideo();
  const photos = [await capturePhoto(app), await capturePhoto(app, { raw: HOT_RAW })];

  await app.exporter.shareCaptures([video, ...photos]);

  const entries = Object.entries(unzipSync(await app.files.read(app.sharedPaths[0])));
  expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ['thermal_20270304_140500.mp4', '0,40,440,480'],
    ['thermal_20270304_140500.jpg', expect.stringContaining('51.6')],
    ['thermal_20270304_140500_2.jpg', expect.stringContaining('103.7')],
  ]);
});

test.each([
  { dayCount: 1, expectedFileCount: 1 },
  { dayCount: 2, expectedFileCount: 0 },
])(
  'after $dayCount day(s), $expectedFileCount exported file(s) remain',
  async ({ dayCount, expectedFileCount }) => {
    const app = await startApp();
    await app.exporter.shareCaptures([await capturePhoto(app)]);
    app.clock.nowMs += dayCount * DAY_MS;
    await restartApp(app);
    expect(app.files.listRecursively('exports')).toHaveLength(expectedFileCount);
  },
);
