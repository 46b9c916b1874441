import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { createUvcDevice } from '../../dev/usb/createUvcDevice';
import { parseDescriptors } from '../../src/utils/camera/uvc/parseDescriptors';
import { CAMERAS, rigWith, WALL_RAW } from './rig';

/** Rebuilt from published `lsusb` listings of the two cameras. */
const fixture = (id) => new Uint8Array(readFileSync(`test/fixtures/descriptors/${id}.rebuilt.bin`));
const P2_PRO = fixture('0bda_5830');
const MASTER_P2 = fixture('3474_4281');

test.each([
  ['P2 Pro', P2_PRO, 0x0100, [192, 384], [128, 512, 1024, 1536, 2048, 2688, 3072]],
  ['Thermal Master P2', MASTER_P2, 0x0110, [194, 386], [1024]],
])(
  'the published descriptors of the %s are understood, and start it',
  async (name, descriptors, uvcVersion, heights, packets) => {
    const common = { encoding: 'yuy2', interfaceNumber: 1, formatIndex: 1, width: 256, interval: 400_000 };
    expect(parseDescriptors(descriptors)).toEqual({
      controlInterface: 0,
      uvcVersion,
      modes: heights.map((height, at) => ({ ...common, height, frameIndex: at + 1 })),
      alternates: packets.map((packetBytes, at) => ({
        interfaceNumber: 1,
        alternate: at + 1,
        endpoint: 0x81,
        packetBytes,
      })),
    });
    const rig = rigWith({ ...CAMERAS[name](), descriptors });
    await rig.untilLive();
    expect(rig.liveValues()).toEqual([WALL_RAW]);
  },
);

test.each([
  [1, 1],
  [1024, 3],
  [1025, 4],
  [9000, 7],
  [0, 7],
])('a payload of %i bytes gets alternate setting %i', async (payload, alternate) => {
  const camera = CAMERAS['P2 Pro']();
  const reply = Uint8Array.of(1, 0, 1, 2, ...new Uint8Array(18), payload & 0xff, payload >> 8, 0, 0);
  const selectAlternate = jest.fn();
  const rig = rigWith({
    ...camera,
    selectAlternate,
    controlOut() {},
    checkStream() {},
    controlIn: () => reply,
  });
  await rig.device.connect();
  expect(selectAlternate).toHaveBeenLastCalledWith(1, alternate);
});

test('a UVC 1.50 camera gets the longer probe block that it expects', async () => {
  const layout = {
    vendorId: 0x3474,
    productId: 0x4321,
    uvcVersion: 0x0150,
    encoding: 'yuy2',
    packetBytes: [1024],
  };
  const rig = rigWith(createUvcDevice({ ...layout, frames: [{ width: 256, height: 386 }] }, () => null));
  await rig.connect(0);
  expect(rig.eventTypes().at(-1)).toBe('connected');
});

test('descriptors cut off at any length give a leading part of the whole, and nothing else', () => {
  for (const bytes of [P2_PRO, MASTER_P2]) {
    const whole = parseDescriptors(bytes);
    for (let length = 0; length < bytes.length; length++) {
      const { modes = [], alternates = [] } = parseDescriptors(bytes.subarray(0, length)) ?? {};
      expect(modes).toEqual(whole.modes.slice(0, modes.length));
      expect(alternates).toEqual(whole.alternates.slice(0, alternates.length));
    }
  }
});

test('random and corrupted descriptors give whole numbers or nothing', () => {
  const changes = fc.array(fc.tuple(fc.nat(P2_PRO.length - 1), fc.oneof(fc.nat(30), fc.nat(255))));
  const corrupted = changes.map((list) =>
    list.reduce((bytes, [at, value]) => bytes.fill(value, at, at + 1), P2_PRO.slice()),
  );
  fc.assert(
    fc.property(fc.oneof(corrupted, fc.uint8Array({ maxLength: 600, size: 'max' })), (bytes) => {
      const { modes = [], alternates = [], ...header } = parseDescriptors(bytes) ?? {};
      return [header, ...modes, ...alternates]
        .flatMap(Object.values)
        .every((value) => Number.isInteger(value) || value === 'yuy2' || value === 'mjpeg');
    }),
    { seed: 5830, numRuns: 3000 },
  );
});
