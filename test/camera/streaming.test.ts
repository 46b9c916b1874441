import { createTiny1cCamera } from '../../dev/usb/createTiny1cCamera';
import { DEFAULT_CONDITIONS } from '../../src/utils/thermal/Conditions';
import { measure } from '../../src/utils/thermal/measure';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { CAMERAS, phases, rigWith, wall, WALL_RAW, withFrames } from './rig';

const BLACK_BODY = { ...DEFAULT_CONDITIONS, emissivity: 1, distanceM: 0 };

/** A camera whose next frame, once it is live, goes through `damage`. Resolves to the three frames' fates. */
async function afterOneDamagedFrame(camera, damage) {
  let next = (bytes) => bytes;
  const rig = rigWith(withFrames(camera, (bytes) => next(bytes)));
  await rig.untilLive();
  const { tsMs } = rig.lastFrame;
  rig.frames.length = 0;
  next = damage;
  await rig.run(40);
  next = (bytes) => bytes;
  await rig.run(80);
  return rig.frames.map((frame) => [frame.tsMs - tsMs, frame.status, frame.value]);
}

const FIRST_DROPPED = [
  [80, 'live', WALL_RAW],
  [120, 'live', WALL_RAW],
];

test.each([
  ['P2 Pro', 'P2 Pro / TC001 (P2SIMULATED)', '0bda:5830', 'P200SIMULATED001', '3.07.11.00', 256, 192, true],
  ['Thermal Master P2', 'Thermal Master P2', '3474:4281', null, null, 256, 192, false],
  ['Thermal Master P3', 'Thermal Master P3', '3474:45a2', 'P3SIMULATED001', '00.00.02.17', 256, 192, false],
  ['Thermal Master P1', 'Thermal Master P1', '3474:45c2', 'P1SIMULATED001', '00.00.02.17', 160, 120, false],
])(
  'a %s is fully described before its first live frame',
  async (name, model, usbId, serial, firmware, width, height, settingsVerified) => {
    const rig = rigWith(CAMERAS[name]());
    await rig.untilLive();
    const calibration = { scale: 64, minC: -20, maxC: 150 };
    expect(rig.eventTypes()).toEqual(['attached', 'requestingPermission', 'connecting', 'connected']);
    expect(rig.frames[0].info).toBeDefined();
    expect(rig.live()[0]).toMatchObject({ width, height, calibration });
    expect(rig.live()[0].info).toEqual({
      id: serial ? `${usbId}:${serial}` : usbId,
      model,
      serial,
      firmware,
      sensorWidth: width,
      sensorHeight: height,
      calibration,
      uprightRotation: 90,
      hasVisibleCamera: false,
      settingsVerified,
    });
  },
);

describe.each(Object.entries(CAMERAS))('%s', (_name, createCamera) => {
  test('every pixel arrives in its place, in a buffer of its own', async () => {
    let sent;
    let frames = 0;
    const ramp = (width, height) => {
      frames++;
      sent = new Uint16Array(width * height).map((_, at) => 17000 + 4 * ((at % 1999) + (frames % 2)));
      return sent;
    };
    const rig = rigWith(createCamera(ramp));
    await rig.untilLive();
    const { raw } = rig.lastFrame;
    expect(raw.findIndex((value, at) => value !== sent[at])).toBe(-1);
    expect([raw.byteOffset, raw.buffer.byteLength]).toEqual([0, sent.length * 2]);
  });

  test.each([0, 1])('field fault: byte order, alignment (at offset %i)', async (offset) => {
    const atOffset = (bytes) => {
      const buffer = new Uint8Array(bytes.length + 3);
      buffer.set(bytes, offset);
      return buffer.subarray(offset, offset + bytes.length);
    };
    const rig = rigWith(withFrames(createCamera(), atOffset));
    await rig.untilLive();
    const { centre } = measure(rig.lastFrame, createThermometer(rig.lastFrame.calibration, BLACK_BODY), []);
    expect(centre.reading.celsius).toBeCloseTo(23.725, 2);
  });

  test('field fault: short frame', async () => {
    const lose512 = (bytes) => new Uint8Array([...bytes.subarray(0, 1000), ...bytes.subarray(1512)]);
    expect(await afterOneDamagedFrame(createCamera(), lose512)).toEqual(FIRST_DROPPED);
  });

  test.each([1, -1, -2, -140, 2048, 2049])('a frame that slipped by %i bytes is dropped', async (slip) => {
    const rotate = (bytes) => {
      const pixels = bytes[0] === 0x0c ? bytes.subarray(12, -12) : bytes;
      pixels.set([...pixels.subarray(-slip), ...pixels.subarray(0, -slip)]);
      return bytes;
    };
    expect(await afterOneDamagedFrame(createCamera(), rotate)).toEqual(FIRST_DROPPED);
  });

  test.each([0, 0xffff])('field fault: no temperature data (every word %i)', async (word) => {
    const rig = rigWith(createCamera((width, height) => new Uint16Array(width * height).fill(word)));
    await rig.connect(8000);
    expect(rig.statuses().filter((status) => status !== 'warmingUp')).toEqual(['noData']);
  });

  test('field fault: warm-up read as heat', async () => {
    const scene = wall();
    let frames = 0;
    const rig = rigWith(
      createCamera((...size) => (frames++ < 75 ? scene(...size).fill(0x8000) : scene(...size))),
    );
    await rig.untilLive();
    expect(rig.statuses()).toEqual(['warmingUp', 'live']);
    expect(rig.frames.filter(({ value }) => value === 0x8000)).toHaveLength(75);
    expect(rig.liveValues()).toEqual([WALL_RAW]);
  });

  test('field fault: shutter read as a fault', async () => {
    let shutter = 'open';
    let last;
    const rig = rigWith(
      withFrames(createCamera(), (bytes) => {
        if (shutter === 'open') last = bytes;
        return shutter === 'pausing' ? null : last;
      }),
    );
    await rig.untilLive();
    rig.events.length = 0;
    for (shutter of ['repeating', 'open', 'pausing', 'open']) await rig.run(2000);
    expect(rig.statuses()).toEqual(['warmingUp', 'live', 'calibrating', 'live']);
    expect(rig.frames.filter(({ status }) => status === 'calibrating')).toHaveLength(50);
    expect(rig.events).toEqual([]);
  });
});

test('a cold P2 Pro connects at once, and gives numbers only when its 9 s of noise are over', async () => {
  const rig = rigWith(createTiny1cCamera(wall(), { coldStart: true }));
  await rig.connect(100);
  expect(rig.eventTypes().at(-1)).toBe('connected');
  await rig.untilLive();
  expect(rig.statuses()).toEqual(['warmingUp', 'live']);
  expect(rig.liveValues()).toEqual([WALL_RAW]);
  expect(rig.live()[0].frameNo).toBeLessThan(9.5 * 25);
  expect(rig.live()[0].info.settingsVerified).toBe(true);
});

test('frames that queued while the app was busy keep their own arrival times', async () => {
  const rig = rigWith(CAMERAS['P2 Pro']());
  await rig.untilLive();
  const { frameNo } = rig.lastFrame;
  [70_000, 70_041, 70_079].forEach(rig.usb.tick);
  await rig.run(0);
  expect(rig.frames.slice(-3).map((frame) => [frame.frameNo - frameNo, frame.tsMs])).toEqual([
    [1, 70_000],
    [2, 70_041],
    [3, 70_079],
  ]);
  expect(phases(rig.frames.slice(-3).map(({ status }) => status))).toEqual(['live']);
});
