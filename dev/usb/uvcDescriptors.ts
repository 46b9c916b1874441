import type { UsbId } from '../../src/utils/ports/Usb';
import type { Size } from '../../src/utils/thermal/Frame';

export interface UvcLayout extends UsbId {
  readonly uvcVersion: 0x0100 | 0x0110 | 0x0150;
  readonly encoding: 'yuy2' | 'mjpeg';
  /** From frame index 1. */
  readonly frames: readonly Size[];
  /** From alternate setting 1. */
  readonly packetBytes: readonly number[];
}

export const FRAME_INTERVAL = 400_000;

const le16 = (value: number): number[] => [value & 0xff, (value >> 8) & 0xff];
const le32 = (value: number): number[] => [...le16(value), ...le16(value >> 16)];
const zeros = (count: number): number[] => new Array<number>(count).fill(0);
const record = (...fields: (number | number[])[]): number[] => [fields.flat().length + 1, ...fields.flat()];

function maxPacketSize(bytes: number): number[] {
  const transactions = Math.ceil(bytes / 1024);
  return le16((bytes / transactions) | ((transactions - 1) << 11));
}

/** The records of a one-format UVC camera that a host needs to start it. */
export function uvcDescriptors(layout: UvcLayout): Uint8Array {
  const { vendorId, productId, uvcVersion, frames, packetBytes } = layout;
  const isYuy2 = layout.encoding === 'yuy2';
  const interval = le32(FRAME_INTERVAL);
  const body = [
    record(4, 0, 0, 0, 14, 1, 0, 0),
    record(0x24, 1, le16(uvcVersion), zeros(6), 1, 1),
    record(4, 1, 0, 0, 14, 2, 0, 0),
    isYuy2
      ? record(0x24, 4, 1, frames.length, [0x59, 0x55, 0x59, 0x32], zeros(12), 16, 1, zeros(4))
      : record(0x24, 6, 1, frames.length, 0, 1, zeros(4)),
    ...frames.map(({ width, height }, at) =>
      record(0x24, isYuy2 ? 5 : 7, at + 1, 0, le16(width), le16(height), zeros(12), interval, 1, interval),
    ),
    ...packetBytes.flatMap((bytes, at) => [
      record(4, 1, at + 1, 1, 14, 2, 0, 0),
      record(5, 0x81, 5, maxPacketSize(bytes), 1),
    ]),
  ].flat();
  return Uint8Array.from([
    ...record(1, le16(0x0200), 239, 2, 1, 64, le16(vendorId), le16(productId), zeros(5), 1),
    ...record(2, le16(body.length + 9), 2, 1, 0, 0x80, 250),
    ...body,
  ]);
}
