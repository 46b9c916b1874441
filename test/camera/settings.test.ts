import { createMasterP3Camera } from '../../dev/usb/createMasterP3Camera';
import { createTiny1cCamera } from '../../dev/usb/createTiny1cCamera';
import { rigWith, wall, WALL_RAW } from './rig';

const NEUTRAL = { emissivity: 128, transmittance: 128, gain: 1 };
const LEFT_OVERS = [{ emissivity: 64 }, { transmittance: 116 }, { gain: 0 }];

const timeOut = () => {
  throw new Error('The transfer timed out');
};

/**
 * A P2 Pro whose vendor requests pass through `channel(command, address, proceed)`. `command` is the first
 * four bytes of the one under way: 1485000x reads parameter x and 14c5000x sets it.
 */
function cameraWith(leftOver, channel) {
  const camera = createTiny1cCamera(wall(), { leftOver });
  let command = '';
  const through = (method) => (request, argument) => {
    if ((request.requestType & 0x40) === 0) return camera[method](request, argument);
    if ((request.index & 0x7fff) === 0x1d00) command = Buffer.from(argument).toString('hex', 0, 4);
    return channel(command, request.index, () => camera[method](request, argument));
  };
  return { ...camera, controlOut: through('controlOut'), controlIn: through('controlIn') };
}

const ignoringWrites = (command, _address, proceed) =>
  command.startsWith('14c5') ? Uint8Array.of(0) : proceed();

function expectReplugRequest(rig) {
  expect(rig.events.at(-1)).toMatchObject({ type: 'failed', error: { code: 'camera/settings-stuck' } });
  expect(rig.live()).toEqual([]);
  expect(rig.usb.openConnections()).toBe(0);
}

test.each([...LEFT_OVERS, Object.assign({}, ...LEFT_OVERS)])(
  'with %j left over, no frame is live until its effect has gone',
  async (leftOver) => {
    const camera = createTiny1cCamera(wall(), { leftOver });
    const rig = rigWith(camera);
    await rig.untilLive();
    await rig.run(1000);
    expect(camera.settings).toEqual(NEUTRAL);
    expect(rig.frames[0].value).not.toBe(WALL_RAW);
    expect(rig.liveValues()).toEqual([WALL_RAW]);
    expect(rig.live()[0].info.settingsVerified).toBe(true);
  },
);

test('once a correction has settled, the next connection does not wait again', async () => {
  const rig = rigWith(createTiny1cCamera(wall(), { leftOver: { transmittance: 116 } }));
  await rig.untilLive();
  await rig.device.disconnect();
  await rig.connect(1000);
  expect(rig.statuses()).toEqual(['warmingUp', 'live', 'warmingUp', 'live']);
});

test('a neutral camera is only read, and is live within a second', async () => {
  const commands = new Set();
  const rig = rigWith(cameraWith({}, (command, _address, proceed) => commands.add(command) && proceed()));
  await rig.connect(1000);
  expect([...commands].sort()).toEqual([
    '05840500',
    '05840600',
    '05840700',
    '14850003',
    '14850004',
    '14850005',
  ]);
  expect(rig.statuses()).toEqual(['warmingUp', 'live']);
});

test('field fault: correction applied again (settings changed while the app was away)', async () => {
  const camera = createTiny1cCamera(wall());
  const rig = rigWith(camera);
  for (let round = 0; round < 10; round++) {
    await rig.untilLive();
    await rig.device.disconnect();
    camera.settings.transmittance = 116;
    await rig.run(1000);
  }
  expect(rig.liveValues()).toEqual([WALL_RAW]);
});

test.each(LEFT_OVERS)(
  'reconnecting just after %j was corrected still waits for it to settle',
  async (leftOver) => {
    const camera = createTiny1cCamera(wall(), { leftOver });
    const rig = rigWith(camera);
    await rig.connect(120);
    expect(camera.settings).toEqual(NEUTRAL);
    await rig.device.disconnect();
    await rig.untilLive();
    expect(rig.liveValues()).toEqual([WALL_RAW]);
  },
);

test.each(LEFT_OVERS)('when %j will not clear, there are no numbers until a replug', async (leftOver) => {
  const rig = rigWith(cameraWith(leftOver, ignoringWrites));
  await rig.connect(20_000);
  expectReplugRequest(rig);

  rig.unplug();
  rig.usb.plug(createTiny1cCamera(wall()));
  await rig.connect(1000);
  expect(rig.liveValues()).toEqual([WALL_RAW]);
});

test('a setting known to be wrong is not forgotten when the channel then falls silent', async () => {
  let isSilent = false;
  const rig = rigWith(
    cameraWith({ gain: 0 }, (command, _address, proceed) => {
      isSilent ||= command.startsWith('14c5');
      return isSilent ? timeOut() : proceed();
    }),
  );
  await rig.connect(20_000);
  expectReplugRequest(rig);
  await rig.connect(20_000);
  expectReplugRequest(rig);
});

test('a setting that cannot be read does not hide a wrong one after it', async () => {
  const rig = rigWith(
    cameraWith({ transmittance: 116 }, (command, ...rest) =>
      command === '14850005' ? timeOut() : ignoringWrites(command, ...rest),
    ),
  );
  await rig.connect(20_000);
  expectReplugRequest(rig);
});

const UNANSWERED = {
  'times out': timeOut,
  'stays busy': () => Uint8Array.of(1),
  'reports an error': () => Uint8Array.of(14),
  'sends empty replies': () => new Uint8Array(),
};

test.each([
  ...Object.entries(UNANSWERED),
  ['answers zeros', (address) => new Uint8Array(address === 0x200 ? 1 : 2)],
])('a channel that %s for its first 12 s is waited for', async (_fault, answer) => {
  const wakesMs = performance.now() + 12_000;
  const rig = rigWith(
    cameraWith({ transmittance: 116 }, (_command, address, proceed) =>
      performance.now() < wakesMs || (address === 0x1d10 && performance.now() < wakesMs + 15)
        ? answer(address)
        : proceed(),
    ),
  );
  await rig.untilLive();
  expect(rig.liveValues()).toEqual([WALL_RAW]);
  expect(rig.live()[0].info.settingsVerified).toBe(true);
});

test.each(Object.entries(UNANSWERED))(
  'a channel that always %s leaves the settings unverified, and the camera in use',
  async (_fault, answer) => {
    const rig = rigWith(cameraWith({}, answer));
    await rig.connect(15_000);
    expect(rig.statuses()).toEqual(['warmingUp']);
    await rig.untilLive();
    expect(rig.info()).toMatchObject({ id: '0bda:5830', serial: null, settingsVerified: false });
  },
);

test('a camera that will not tell its settings is still asked for its serial number', async () => {
  const rig = rigWith(
    cameraWith({}, (command, _address, proceed) => (command.startsWith('14') ? timeOut() : proceed())),
  );
  await rig.untilLive();
  expect(rig.info()).toMatchObject({ serial: 'P200SIMULATED001', settingsVerified: false });
});

test('a channel that wakes after being given up on still gets its wrong setting put right', async () => {
  let isAwake = false;
  const rig = rigWith(
    cameraWith({ transmittance: 116 }, (_command, _address, proceed) => (isAwake ? proceed() : timeOut())),
  );
  await rig.untilLive();
  isAwake = true;
  await rig.run(12_000);
  const verified = rig.live().filter(({ info }) => info.settingsVerified);
  expect(rig.statuses().slice(0, 3)).toEqual(['warmingUp', 'live', 'warmingUp']);
  expect(new Set(verified.map(({ value }) => value))).toEqual(new Set([WALL_RAW]));
});

test('a write that outlasts its wait counts once it reads back', async () => {
  const rig = rigWith(
    cameraWith({ emissivity: 64 }, (command, address, proceed) =>
      command.startsWith('14c5') && address === 0x200 ? Uint8Array.of(1) : proceed(),
    ),
  );
  await rig.untilLive();
  expect(rig.liveValues()).toEqual([WALL_RAW]);
  expect(rig.info().settingsVerified).toBe(true);
});

test.each([
  ['times out', timeOut],
  ['is unwritten memory', () => new Uint8Array(16).fill(0xff)],
])('a serial number that %s is left out, and the rest is kept', async (_fault, answer) => {
  const rig = rigWith(
    cameraWith({}, (command, address, proceed) =>
      command === '05840700' && address === 0x1d08 ? answer() : proceed(),
    ),
  );
  await rig.untilLive();
  expect(rig.info()).toMatchObject({
    id: '0bda:5830',
    serial: null,
    firmware: '3.07.11.00',
    settingsVerified: true,
  });
});

test('a P3 left in low gain is switched to high before any frame is live', async () => {
  const rig = rigWith(createMasterP3Camera(wall(), { lowGain: true }));
  await rig.untilLive();
  expect(rig.frames[0].value).not.toBe(WALL_RAW);
  expect(rig.liveValues()).toEqual([WALL_RAW]);
});
