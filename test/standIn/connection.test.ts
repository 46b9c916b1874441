import { connectedCamera, watchedCamera } from './connectedCamera';

const typesOf = (events) => events.splice(0).map(({ type }) => type);

test('it starts plugged in, and connects once however often it is asked', async () => {
  const { camera, events } = watchedCamera();
  await Promise.all([camera.connect(), camera.connect()]);
  await camera.connect();
  expect(events.at(-1).info).toMatchObject({
    sensorWidth: 256,
    sensorHeight: 192,
    calibration: { scale: 64, minC: -20, maxC: 150 },
    uprightRotation: 90,
    hasVisibleCamera: false,
  });
  expect(typesOf(events)).toEqual(['requestingPermission', 'connecting', 'connected']);
});

test('unplugging stops the frames until it is plugged in and connected again', async () => {
  const { camera, events, frames } = await connectedCamera();
  camera.unplug();
  await camera.connect();
  camera.plug();
  camera.emitFrames(2);
  expect(typesOf(events)).toEqual(['detached', 'detached', 'attached']);
  expect(frames).toHaveLength(0);
  await camera.connect();
  camera.emitFrames(2);
  expect(frames).toHaveLength(2);
});

test('unplugging during the permission request abandons the connection', async () => {
  const { camera, events } = watchedCamera();
  const connecting = camera.connect();
  camera.unplug();
  await connecting;
  expect(typesOf(events)).toEqual(['requestingPermission', 'detached']);
});

test('disconnecting stops the frames without an event', async () => {
  const { camera, events, frames } = await connectedCamera();
  await camera.disconnect();
  camera.emitFrames(1);
  expect([...events, ...frames]).toEqual([]);
});

test('a denied permission is granted on the retry', async () => {
  const { camera, events } = await connectedCamera();
  camera.denyPermission();
  await camera.connect();
  expect(typesOf(events)).toEqual(['detached', 'attached', 'requestingPermission', 'permissionDenied']);
  await camera.connect();
  expect(typesOf(events).at(-1)).toBe('connected');
});

test('the unknown device fails as unsupported, with its USB ID', async () => {
  const { camera, events } = watchedCamera();
  camera.setModel('unknown');
  await camera.connect();
  const { code, detail } = events.at(-1).error;
  expect([code, detail]).toEqual(['camera/unsupported', '1234:abcd']);
});
