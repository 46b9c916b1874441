import { createUvcDevice } from './createUvcDevice';
import type { SimulatedDevice } from './SimulatedDevice';

const FRAMES = [
  { width: 1280, height: 720 },
  { width: 640, height: 480 },
];

/** The second device in a TC001 Plus. Its real ID is not known, so this one is made up. */
export function createVisibleCamera(
  nextJpeg: (width: number, height: number) => Uint8Array | null,
): SimulatedDevice {
  return createUvcDevice(
    {
      vendorId: 0x1234,
      productId: 0x3031,
      uvcVersion: 0x0100,
      encoding: 'mjpeg',
      frames: FRAMES,
      packetBytes: [256, 800, 1600, 3072],
    },
    (frameIndex) => nextJpeg(FRAMES[frameIndex - 1].width, FRAMES[frameIndex - 1].height),
  );
}
