import { createUsbThermalDevice } from '../../src/utils/camera/createUsbThermalDevice';
import type { RawSource, SimulatedDevice } from '../usb/SimulatedDevice';
import { createSimulatedUsb } from '../usb/SimulatedUsb';
import type { Dongle, Host } from './Dongle';
import { SENSOR } from './sensor';

/** The USB devices inside one camera. */
export type UsbParts = (nextRaw: RawSource, nextJpeg: () => Uint8Array | null) => SimulatedDevice[];

/** The phone's real driver, talking to simulated hardware. It judges each frame's status for itself. */
export function createUsbDongle(parts: UsbParts, host: Host): Dongle {
  const usb = createSimulatedUsb(async (subject) => subject === 'camera' || host.askPermission());
  let raw: Uint16Array = new Uint16Array(SENSOR.width * SENSOR.height);
  const nextJpeg = (): Uint8Array | null => host.visibleFrame()?.jpeg ?? null;
  const unplugs = parts(() => raw, nextJpeg).map(usb.plug);
  return {
    ...createUsbThermalDevice(usb),
    send(frame) {
      raw = frame.raw;
      usb.tick(frame.tsMs);
    },
    pullOut: () => unplugs.forEach((unplug) => unplug()),
  };
}
