import type { Link } from '../Link';
import { viewOf } from '../viewOf';
import type { VideoMode } from './parseDescriptors';

const SET_CURRENT = { requestType: 0x21, request: 0x01 };
const GET_CURRENT = { requestType: 0xa1, request: 0x81 };
const PROBE = 0x0100;
const COMMIT = 0x0200;
const KEEP_INTERVAL_HINT = 1;
const SHORTEST_BLOCK = 26;

function blockBytes(uvcVersion: number): number {
  if (uvcVersion >= 0x0150) return 48;
  return uvcVersion >= 0x0110 ? 34 : SHORTEST_BLOCK;
}

/** UVC's probe and commit. Resolves to the most bytes that the camera wants to send in one packet. */
export async function negotiate(
  link: Link,
  uvcVersion: number,
  { interfaceNumber: index, formatIndex, frameIndex, interval }: VideoMode,
): Promise<number> {
  const wish = new Uint8Array(blockBytes(uvcVersion));
  wish.set([KEEP_INTERVAL_HINT, 0, formatIndex, frameIndex]);
  viewOf(wish).setUint32(4, interval, true);
  await link.controlOut({ ...SET_CURRENT, value: PROBE, index }, wish);

  // The camera may answer with another mode, and its default one holds no temperatures.
  const reply = await link.controlIn({ ...GET_CURRENT, value: PROBE, index }, wish.length);
  if (reply.length < SHORTEST_BLOCK || reply[2] !== formatIndex || reply[3] !== frameIndex) {
    throw new Error(`Asked for format ${formatIndex}, frame ${frameIndex}; the reply was ${reply.join(' ')}`);
  }
  await link.controlOut({ ...SET_CURRENT, value: COMMIT, index }, reply);
  return viewOf(reply).getUint32(22, true);
}
