import { createMasterP2Camera } from '../../dev/usb/createMasterP2Camera';
import { createMasterP3Camera } from '../../dev/usb/createMasterP3Camera';
import { createTiny1cCamera } from '../../dev/usb/createTiny1cCamera';
import { createSimulatedUsb } from '../../dev/usb/SimulatedUsb';
import { createUsbThermalDevice } from '../../src/utils/camera/createUsbThermalDevice';

/** 23.725 °C, the bytes `38 4a`. */
export const WALL_RAW = 0x4a38;

/** A grainy wall, never the same twice running. Its centre and its last pixel are exactly WALL_RAW. */
export function wall() {
  let grain;
  let frames = 0;
  return (width, height) => {
    grain ??= new Uint16Array(width * height).map((_, at) => WALL_RAW + 4 * (at % 3));
    const raw = grain.slice();
    raw[0] += 4 * (frames++ % 11);
    raw[(height / 2) * width + width / 2] = raw[raw.length - 1] = WALL_RAW;
    return raw;
  };
}

export const CAMERAS = {
  'P2 Pro': (scene = wall()) => createTiny1cCamera(scene),
  'Thermal Master P2': (scene = wall()) => createMasterP2Camera(scene),
  'Thermal Master P3': (scene = wall()) => createMasterP3Camera(scene),
  'Thermal Master P1': (scene = wall()) => createMasterP3Camera(scene, { model: 'P1' }),
};

/** Passes each frame that the device sends through `change`. */
export function withFrames(device, change) {
  return {
    ...device,
    nextFrame() {
      const bytes = device.nextFrame();
      return bytes && change(bytes);
    },
  };
}

/** Collapses runs: a, a, b, a gives a, b, a. */
export const phases = (values) => values.filter((value, at) => value !== values[at - 1]);

const rigs = [];

beforeEach(() => jest.useFakeTimers());

// Whatever a test does, the driver sends nothing that a camera refuses, and leaves nothing behind.
afterEach(async () => {
  for (const rig of rigs.splice(0)) await rig.finish();
  expect(jest.getTimerCount()).toBe(0);
});

/** The real driver on a simulated port at 25 frames a second, under Jest's fake clock. */
export function createRig({ ask = async () => true, wrap = (usb) => usb } = {}) {
  const usb = createSimulatedUsb(ask);
  const device = createUsbThermalDevice(wrap(usb));
  const clock = setInterval(() => usb.tick(performance.now()), 40);
  const events = [];
  const frames = [];
  const rig = {
    usb,
    device,
    events,
    /** Each with the facts known when it came, and its last pixel in place of them all. */
    frames,
    lastFrame: null,
    info: () => events.findLast(({ type }) => type === 'connected')?.info,
    eventTypes: () => phases(events.map(({ type }) => type)),
    statuses: () => phases(frames.map(({ status }) => status)),
    live: () => frames.filter(({ status }) => status === 'live'),
    liveValues: () => [...new Set(rig.live().map(({ value }) => value))],
    run: (ms) => jest.advanceTimersByTimeAsync(ms),
    async connect(ms) {
      void device.connect();
      await rig.run(ms);
    },
    async untilLive() {
      const before = rig.live().length;
      void device.connect();
      for (let ms = 0; rig.live().length === before; ms += 40) {
        if (ms > 90_000) throw new Error(`Never live:\n${device.diagnostics()}`);
        await rig.run(40);
      }
    },
    async finish() {
      clearInterval(clock);
      await device.disconnect();
      await rig.run(0);
      expect(usb.violations).toEqual([]);
      expect(usb.openConnections()).toBe(0);
    },
  };
  device.onEvent((event) => events.push(event));
  device.onFrame((frame) => {
    const { raw, ...facts } = frame;
    rig.lastFrame = frame;
    frames.push({ ...facts, value: raw.at(-1), info: rig.info() });
  });
  rigs.push(rig);
  return rig;
}

export function rigWith(camera, options) {
  const rig = createRig(options);
  return Object.assign(rig, { unplug: rig.usb.plug(camera) });
}
