import { createUvcDevice } from './createUvcDevice';
import type { RawSource, SimulatedDevice } from './SimulatedDevice';
import { wireFrame } from './wireFrame';

/** A Thermal Master P2. It refuses every vendor command. */
export function createMasterP2Camera(nextRaw: RawSource): SimulatedDevice {
  const frames = [194, 386].map((height) => ({ width: 256, height }));
  return createUvcDevice(
    {
      vendorId: 0x3474,
      productId: 0x4281,
      uvcVersion: 0x0110,
      encoding: 'yuy2',
      frames,
      packetBytes: [1024],
    },
    (frameIndex) => wireFrame(nextRaw(256, 192), 256, 2).subarray(0, 512 * frames[frameIndex - 1].height),
  );
}
