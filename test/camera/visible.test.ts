import { createTiny1cCamera } from '../../dev/usb/createTiny1cCamera';
import { createVisibleCamera } from '../../dev/usb/createVisibleCamera';
import { CAMERAS, rigWith, wall } from './rig';

const JPEG = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);

function dualRig(visible, options) {
  const rig = rigWith(CAMERAS['P2 Pro'](), options);
  const pictures = [];
  rig.device.onVisibleFrame((frame) => pictures.push(frame));
  return Object.assign(rig, { pictures, unplugVisible: rig.usb.plug(visible) });
}

/** The bus has no room for this camera above the given alternate setting. */
function withRoomFor(mostAlternate) {
  const camera = createVisibleCamera(() => JPEG);
  return {
    ...camera,
    selectAlternate: jest.fn((number, alternate) => {
      if (alternate > mostAlternate) throw new Error('No space left on device');
      camera.selectAlternate(number, alternate);
    }),
  };
}

test('a second camera supplies 640×480 pictures on the thermal frames’ clock', async () => {
  const nextJpeg = jest.fn(() => JPEG);
  const rig = dualRig(createVisibleCamera(nextJpeg));
  await rig.untilLive();
  expect(nextJpeg).toHaveBeenLastCalledWith(640, 480);
  expect(rig.pictures.at(-1)).toEqual({ jpeg: JPEG, tsMs: rig.lastFrame.tsMs });
  expect(rig.info()).toMatchObject({ hasVisibleCamera: true, settingsVerified: true });
  expect(rig.eventTypes()).toEqual(['attached', 'requestingPermission', 'connecting', 'connected']);
});

test('on a crowded bus it steps down until a setting fits', async () => {
  const camera = withRoomFor(2);
  const rig = dualRig(camera);
  await rig.untilLive();
  expect(camera.selectAlternate.mock.calls.map(([, alternate]) => alternate)).toEqual([0, 4, 3, 2]);
  expect(rig.info().hasVisibleCamera).toBe(true);
});

test('torn pictures are dropped, and padding is cut off', async () => {
  const sent = [JPEG.subarray(2), JPEG.subarray(0, 5), new Uint8Array(9), Uint8Array.of(...JPEG, 0, 0)];
  const rig = dualRig(createVisibleCamera(() => sent.shift() ?? null));
  await rig.untilLive();
  expect(rig.pictures.map(({ jpeg }) => jpeg)).toEqual([JPEG]);
});

test.each([
  ['finds no room on the bus', () => withRoomFor(0)],
  ['sends nothing', () => createVisibleCamera(() => null)],
  [
    'has no usable descriptors',
    () => ({ ...createVisibleCamera(() => JPEG), descriptors: new Uint8Array(18) }),
  ],
])('when it %s, the thermal stream goes on alone', async (_fault, createCamera) => {
  const rig = dualRig(createCamera());
  await rig.connect(2000);
  expect(rig.statuses().at(-1)).toBe('live');
  expect(rig.events.at(-1)).toMatchObject({ type: 'connected', info: { hasVisibleCamera: false } });
});

test('when it goes away, fusion is withdrawn and no thermal frame is lost', async () => {
  const rig = dualRig(createVisibleCamera(() => JPEG));
  await rig.untilLive();
  rig.unplugVisible();
  rig.frames.length = 0;
  await rig.run(4000);
  expect(rig.live()).toHaveLength(100);
  expect(rig.events.at(-1)).toMatchObject({ type: 'connected', info: { hasVisibleCamera: false } });
  expect(rig.usb.openConnections()).toBe(1);
});

test('once refused, it is not asked for again at each return to the app', async () => {
  const ask = jest.fn(async (subject) => subject.productId !== 0x3031);
  const rig = dualRig(
    createVisibleCamera(() => JPEG),
    { ask },
  );
  await rig.untilLive();
  await rig.device.disconnect();
  await rig.untilLive();
  expect(ask).toHaveBeenCalledTimes(3);
  expect(rig.info().hasVisibleCamera).toBe(false);
});

test('one that appears during warm-up is taken up', async () => {
  const rig = rigWith(createTiny1cCamera(wall(), { coldStart: true }));
  rig.device.onEvent(({ type }) => type === 'attached' && rig.device.connect());
  await rig.connect(500);
  rig.usb.plug(createVisibleCamera(() => JPEG));
  await rig.run(500);
  expect(rig.events.at(-1)).toMatchObject({ type: 'connected', info: { hasVisibleCamera: true } });
});

test('one that appears during a measurement does not interrupt it', async () => {
  const rig = rigWith(CAMERAS['P2 Pro']());
  await rig.untilLive();
  rig.events.length = 0;
  rig.usb.plug(createVisibleCamera(() => JPEG));
  await rig.run(500);
  expect(rig.events).toEqual([]);
});

test('a webcam beside a camera that has no dual model is left alone', async () => {
  const rig = rigWith(CAMERAS['Thermal Master P2']());
  rig.usb.plug(createVisibleCamera(() => JPEG));
  await rig.untilLive();
  expect(rig.usb.openConnections()).toBe(1);
});
