import { decodeFrame, wireBytes } from '../decodeFrame';
import type { Link } from '../Link';
import type { Model } from '../models';
import { viewOf } from '../viewOf';
import type { Family } from './Family';
import { readIdentity } from './readIdentity';

/** The only commands ever sent, each with its CRC. Others can change the camera for good. */
const COMMANDS = {
  model: { hex: '01 01 81 00 01 00 00 00 00 00 00 00 1e 00 00 00 4f 90', replyLength: 30 },
  firmware: { hex: '01 01 81 00 02 00 00 00 00 00 00 00 0c 00 00 00 1f 63', replyLength: 12 },
  serial: { hex: '01 01 81 00 07 00 00 00 00 00 00 00 40 00 00 00 10 4c', replyLength: 64 },
  start: { hex: '01 2f 81 00 00 00 00 00 00 00 00 00 01 00 00 00 49 30', replyLength: 1 },
  highGain: { hex: '01 2f 41 00 01 00 00 00 00 00 00 00 00 00 00 00 49 39', replyLength: 0 },
};

const SEND = { requestType: 0x41, request: 0x20, value: 0, index: 0 };
const READ_REPLY = { requestType: 0xc1, request: 0x21, value: 0, index: 0 };
const READ_STATUS = { requestType: 0xc1, request: 0x22, value: 0, index: 0 };
const ENABLE_STREAM = { requestType: 0x40, request: 0xee, value: 0, index: 1 };
const INTERFACE = { commands: 0, stream: 1 };
const ENDPOINT = 0x81;
const READ_BYTES = 16_384;
const MARKER = { bytes: 12, start: 0x8c, end: 0x8e };

/** The camera expects its status to be read after each step. No status is known to mean failure. */
async function send(link: Link, command: keyof typeof COMMANDS): Promise<Uint8Array> {
  const { hex, replyLength } = COMMANDS[command];
  const bytes = Uint8Array.from(hex.split(' '), (pair) => parseInt(pair, 16));
  await link.controlOut(SEND, bytes);
  await link.controlIn(READ_STATUS, 1);
  if (replyLength === 0) return new Uint8Array();
  const reply = await link.controlIn(READ_REPLY, replyLength);
  await link.controlIn(READ_STATUS, 1);
  return reply;
}

/** A frame lies between two markers with the same counter. The low bit of their second byte alternates. */
export function decodeMarkedFrame(model: Model, bytes: Uint8Array): Uint16Array | null {
  const end = bytes.length - MARKER.bytes;
  const hasMarker = (at: number, kind: number): boolean =>
    bytes[at] === MARKER.bytes && (bytes[at + 1] & 0xfe) === kind;
  if (!hasMarker(0, MARKER.start) || !hasMarker(end, MARKER.end)) return null;
  const view = viewOf(bytes);
  if (view.getUint32(2) !== view.getUint32(end + 2)) return null;
  return decodeFrame(model, bytes.subarray(MARKER.bytes, end));
}

/** Thermal Master P3 and P1: a vendor protocol over bulk transfers. Without the waits nothing arrives. */
export const startMasterP3: Family = async (link, model) => {
  const { lifetime } = link;
  await link.claim(INTERFACE.commands, INTERFACE.stream);
  const identity = await readIdentity(link, (fact) => send(link, fact));

  await send(link, 'start');
  await lifetime.wait(1000);
  await link.selectAlternate(INTERFACE.stream, 1);
  await link.controlOut(ENABLE_STREAM, new Uint8Array());
  await lifetime.wait(2000);
  // This read is part of the start sequence, and normally times out.
  await link.bulkIn(ENDPOINT, READ_BYTES, 100).catch(() => undefined);
  await send(link, 'start');
  await link.startStream({
    transfer: 'bulk',
    endpoint: ENDPOINT,
    packetBytes: READ_BYTES,
    maxFrameBytes: wireBytes(model) + 2 * MARKER.bytes,
  });

  // The gain cannot be read, and another app may have left it low.
  await send(link, 'highGain');
  return {
    decode: (bytes) => decodeMarkedFrame(model, bytes),
    settings: null,
    needsSettling: true,
    identify: async () => identity,
  };
};
