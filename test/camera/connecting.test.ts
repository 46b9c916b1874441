import { createUvcDevice } from '../../dev/usb/createUvcDevice';
import { CAMERAS, createRig, rigWith, WALL_RAW } from './rig';

const webcam = (vendorId, productId, frames) =>
  createUvcDevice(
    { vendorId, productId, uvcVersion: 0x0100, encoding: 'yuy2', frames, packetBytes: [1024] },
    () => null,
  );

/** Calls `onStep` before each call that the driver makes on the port or on a connection. */
const withSteps = (onStep) => (usb) => {
  const watch = (target) =>
    new Proxy(target, {
      get(_target, name) {
        if (typeof target[name] !== 'function' || name === 'onEvent' || name === 'streamSummary')
          return target[name];
        return async (...args) => {
          await Promise.resolve();
          if (name !== 'nextFrame') onStep();
          const result = await target[name](...args);
          return name === 'open' ? watch(result) : result;
        };
      },
    });
  return watch(usb);
};

/** Connects afresh for each step from listing to the first live frame, and interrupts at that step. */
async function atEveryStep(createCamera, interrupt, check) {
  let steps = 0;
  const whole = rigWith(createCamera(), { wrap: withSteps(() => steps++) });
  await whole.untilLive();
  const count = steps;
  await whole.finish();
  expect(count).toBeGreaterThan(12);

  for (let step = 1; step <= count; step++) {
    steps = 0;
    const rig = rigWith(createCamera(), { wrap: withSteps(() => ++steps === step && interrupt(rig)) });
    await rig.connect(0);
    while (steps < step) await rig.run(40);
    await rig.run(600);
    await check(rig);
    await rig.finish();
  }
}

test('with nothing plugged in, connecting reports no device', async () => {
  const rig = createRig();
  await rig.device.connect();
  expect(rig.events).toEqual([{ type: 'detached' }]);
});

test.each([
  ['2bdf:0102', webcam(0x2bdf, 0x0102, [{ width: 256, height: 384 }])],
  ['046d:c52b', { ...webcam(0x046d, 0xc52b, []), interfaceClasses: [3] }],
])('field fault: vague error (%s is named as unsupported, with no dialog)', async (detail, device) => {
  const ask = jest.fn();
  const rig = rigWith(device, { ask });
  await rig.device.connect();
  expect(rig.events.at(-1)).toMatchObject({ type: 'failed', error: { code: 'camera/unsupported', detail } });
  expect(ask).not.toHaveBeenCalled();
  rig.unplug();
  expect(rig.events.at(-1)).toEqual({ type: 'detached' });
});

test('a webcam that shares a thermal camera’s ID is unsupported, and is sent nothing', async () => {
  const controlOut = jest.fn();
  const rig = rigWith({ ...webcam(0x0bda, 0x5830, [{ width: 640, height: 480 }]), controlOut });
  await rig.device.connect();
  expect(rig.events.at(-1).error).toMatchObject({ code: 'camera/unsupported', detail: '0bda:5830' });
  expect(controlOut).not.toHaveBeenCalled();
});

test('a camera plugged in just after the port was found empty is not missed', async () => {
  const wrap = (usb) => ({ ...usb, list: () => usb.list().finally(() => usb.plug(CAMERAS['P2 Pro']())) });
  const rig = createRig({ wrap });
  await rig.device.connect();
  expect(rig.eventTypes()).toEqual(['detached', 'attached']);
});

test('other devices coming and going do not disturb the camera', async () => {
  const keyboard = { ...webcam(0x046d, 0xc52b, []), interfaceClasses: [3] };
  const rig = rigWith(keyboard);
  rig.usb.plug(CAMERAS['P2 Pro']());
  await rig.untilLive();
  rig.events.length = 0;
  rig.unplug();
  rig.usb.plug(keyboard);
  await rig.untilLive();
  expect(rig.events).toEqual([]);
});

test('a camera that answers the probe with its picture-only mode is not started', async () => {
  const camera = CAMERAS['Thermal Master P2']();
  const rig = rigWith({ ...camera, controlIn: (...request) => camera.controlIn(...request).fill(1, 3, 4) });
  await rig.connect(1000);
  expect(rig.eventTypes()).not.toContain('connected');
  expect(rig.events.at(-1).error.code).toBe('camera/start-failed');
});

test('a stream that dies with the camera still plugged in is a failure, and Retry works', async () => {
  let connection;
  const wrap = (usb) => ({ ...usb, open: async (name) => (connection = await usb.open(name)) });
  const rig = rigWith(CAMERAS['P2 Pro'](), { wrap });
  await rig.untilLive();
  await connection.stopStream();
  await rig.run(1000);
  expect(rig.events.at(-1).error.code).toBe('camera/stream-stopped');
  expect(rig.usb.openConnections()).toBe(0);
  await rig.untilLive();
});

test('a new connection waits until the last one has let go of the camera', async () => {
  const wrap = (usb) => ({
    ...usb,
    async open(name) {
      const connection = await usb.open(name);
      const close = () => new Promise((resolve) => setTimeout(resolve, 1000)).then(connection.close);
      return rig.info() ? connection : { ...connection, close };
    },
  });
  const rig = rigWith(CAMERAS['P2 Pro'](), { wrap });
  await rig.untilLive();
  void rig.device.disconnect();
  await rig.untilLive();
  expect(rig.usb.violations).toEqual([]);
});

test('an unplugging that Android never announces is still not reported as a fault', async () => {
  const rig = rigWith(CAMERAS['P2 Pro'](), { wrap: (usb) => ({ ...usb, onEvent: () => () => {} }) });
  await rig.untilLive();
  rig.unplug();
  await rig.run(1000);
  expect(rig.eventTypes().slice(-2)).toEqual(['connected', 'detached']);
});

test('field fault: crash when started plugged in', async () => {
  const answers = [false, true, false, true];
  const asked = [];
  const camera = CAMERAS['P2 Pro']();
  const controlOut = jest.fn(camera.controlOut);
  const ask = async (subject) => answers[asked.push(subject === 'camera' ? 'camera' : 'usb') - 1];
  const rig = rigWith({ ...camera, controlOut }, { ask });

  await rig.device.connect();
  expect(rig.events.at(-1)).toEqual({ type: 'permissionDenied', permission: 'camera' });
  await rig.device.connect();
  expect(rig.events.at(-1)).toEqual({ type: 'permissionDenied', permission: 'usb' });
  expect(controlOut).not.toHaveBeenCalled();

  await rig.untilLive();
  expect(asked).toEqual(['camera', 'camera', 'usb', 'usb']);
  expect(rig.info().serial).toBe('P200SIMULATED001');
});

test('a P3 is no video device, so CAMERA is not asked for', async () => {
  const rig = rigWith(CAMERAS['Thermal Master P3'](), { ask: async (subject) => subject !== 'camera' });
  await rig.untilLive();
  expect(await rig.usb.hasCameraPermission()).toBe(false);
});

test('reconnecting while a dialog is open stacks no second one on it', async () => {
  let answer;
  const ask = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  const rig = rigWith(CAMERAS['Thermal Master P1'](), { ask });
  await rig.connect(100);
  await rig.connect(100);
  await rig.device.disconnect();
  await rig.connect(100);
  answer(true);
  await rig.untilLive();
  expect(ask).toHaveBeenCalledTimes(1);
});

describe.each(['P2 Pro', 'Thermal Master P2', 'Thermal Master P1'])('%s', (name) => {
  const createCamera = CAMERAS[name];

  test('unplugging at any step ends in one “detached”, with nothing left open', () =>
    atEveryStep(
      createCamera,
      (rig) => {
        rig.events.length = 0;
        rig.unplug();
      },
      (rig) => {
        expect(rig.events).toEqual([{ type: 'detached' }]);
        expect(rig.usb.openConnections()).toBe(0);
      },
    ));

  test('disconnecting at any step releases the camera in silence', () =>
    atEveryStep(
      createCamera,
      (rig) => {
        void rig.device.disconnect();
        rig.events.length = rig.frames.length = 0;
      },
      (rig) => {
        expect([rig.events, rig.frames]).toEqual([[], []]);
        expect(rig.usb.openConnections()).toBe(0);
      },
    ));

  test('disconnecting at any step and connecting at once gives one good stream', () =>
    atEveryStep(
      createCamera,
      (rig) => {
        void rig.device.disconnect();
        void rig.device.connect();
      },
      async (rig) => {
        await rig.untilLive();
        expect(rig.eventTypes()).not.toContain('failed');
        expect(rig.liveValues()).toEqual([WALL_RAW]);
        expect(rig.usb.openConnections()).toBe(1);
      },
    ));

  test('field fault: slower after each reconnect', async () => {
    const onEvent = jest.fn();
    const rig = createRig({ wrap: (usb) => ({ ...usb, onEvent: onEvent.mockImplementation(usb.onEvent) }) });
    let unplug = rig.usb.plug(createCamera());
    for (let round = 0; round < 30; round++) {
      await rig.untilLive();
      rig.frames.length = 0;
      await rig.run(1000);
      // The one timer is the rig's own frame clock.
      expect([rig.frames.length, rig.usb.openConnections(), jest.getTimerCount()]).toEqual([25, 1, 1]);
      if (round % 2 === 0) {
        await rig.device.disconnect();
      } else {
        unplug();
        unplug = rig.usb.plug(createCamera());
      }
    }
    expect(onEvent).toHaveBeenCalledTimes(1);
    expect(rig.device.diagnostics().split('\n').length).toBeLessThan(160);
  });
});

test('diagnostics tell what happened, and leave out the serial number', async () => {
  const rig = rigWith(CAMERAS['P2 Pro']());
  await rig.untilLive();
  const text = rig.device.diagnostics();
  for (const fact of ['0bda:5830', '3.07.11.00', 'alternate 7', 'emissivity is 128', 'settings verified']) {
    expect(text).toContain(fact);
  }
  expect(text).not.toContain('P200SIMULATED001');
});
