import type { Size } from '../../thermal/Frame';
import { viewOf } from '../viewOf';

export const VIDEO_CLASS = 14;

export interface VideoMode extends Size {
  readonly encoding: 'yuy2' | 'mjpeg';
  readonly interfaceNumber: number;
  readonly formatIndex: number;
  readonly frameIndex: number;
  /** The default time between frames, in 100 ns. */
  readonly interval: number;
}

/** An alternate setting that streams over an isochronous IN endpoint. */
export interface Alternate {
  readonly interfaceNumber: number;
  readonly alternate: number;
  readonly endpoint: number;
  readonly packetBytes: number;
}

export interface VideoFunction {
  readonly controlInterface: number;
  /** Binary-coded decimal: 0x0110 is UVC 1.10. */
  readonly uvcVersion: number;
  readonly modes: readonly VideoMode[];
  readonly alternates: readonly Alternate[];
}

interface Setting {
  readonly interfaceNumber: number;
  readonly alternate: number;
  readonly subclass: number;
  readonly records: Uint8Array[];
}

const TYPE = { configuration: 2, interface: 4, endpoint: 5, classSpecific: 0x24 };
const SUBCLASS = { control: 1, streaming: 2 };
const CONTROL_HEADER = 1;
const STREAMING = { rawFormat: 4, rawFrame: 5, mjpegFormat: 6, mjpegFrame: 7 };
const YUY2_FOURCC = 0x59555932;

/** The video interfaces of the first configuration, each with the records that follow it. */
function videoSettings(bytes: Uint8Array): Setting[] {
  const settings: Setting[] = [];
  let records: Uint8Array[] = [];
  let configurations = 0;
  for (let at = 0; bytes[at] >= 2 && at + bytes[at] <= bytes.length; at += bytes[at]) {
    const record = bytes.subarray(at, at + bytes[at]);
    if (record[1] === TYPE.configuration && ++configurations > 1) break;
    if (record[1] !== TYPE.interface) {
      records.push(record);
      continue;
    }
    records = [];
    if (record[5] === VIDEO_CLASS) {
      settings.push({ interfaceNumber: record[2], alternate: record[3], subclass: record[6], records });
    }
  }
  return settings;
}

function modesOf({ interfaceNumber, records }: Setting): VideoMode[] {
  const modes: VideoMode[] = [];
  let format: Pick<VideoMode, 'encoding' | 'formatIndex'> | null = null;
  for (const record of records.filter((each) => each[1] === TYPE.classSpecific && each.length >= 4)) {
    const view = viewOf(record);
    const [, , subtype, index] = record;
    if (subtype === STREAMING.mjpegFormat) {
      format = { encoding: 'mjpeg', formatIndex: index };
    } else if (subtype === STREAMING.rawFormat) {
      const isYuy2 = record.length >= 9 && view.getUint32(5) === YUY2_FOURCC;
      format = isYuy2 ? { encoding: 'yuy2', formatIndex: index } : null;
    } else if (format && record.length >= 25) {
      if (subtype !== (format.encoding === 'yuy2' ? STREAMING.rawFrame : STREAMING.mjpegFrame)) continue;
      modes.push({
        ...format,
        interfaceNumber,
        frameIndex: index,
        width: view.getUint16(5, true),
        height: view.getUint16(7, true),
        interval: view.getUint32(21, true),
      });
    }
  }
  return modes;
}

function alternatesOf({ interfaceNumber, alternate, records }: Setting): Alternate[] {
  return records
    .filter((record) => record[1] === TYPE.endpoint && record.length >= 6)
    .filter(([, , address, attributes]) => (address & 0x80) !== 0 && (attributes & 3) === 1)
    .map((record) => {
      // Bits 11 and 12 count the extra transactions in a microframe.
      const size = viewOf(record).getUint16(4, true);
      const packetBytes = (size & 0x7ff) * (1 + ((size >> 11) & 3));
      return { interfaceNumber, alternate, endpoint: record[2], packetBytes };
    })
    .filter(({ packetBytes }) => packetBytes > 0);
}

/** Null for a device that is no UVC camera. A damaged record ends the list; it never throws. */
export function parseDescriptors(bytes: Uint8Array): VideoFunction | null {
  const settings = videoSettings(bytes);
  const control = settings.find(({ subclass }) => subclass === SUBCLASS.control);
  const header = control?.records.find(
    (record) => record[1] === TYPE.classSpecific && record[2] === CONTROL_HEADER && record.length >= 5,
  );
  if (!control || !header) return null;
  const streaming = settings.filter(({ subclass }) => subclass === SUBCLASS.streaming);
  return {
    controlInterface: control.interfaceNumber,
    uvcVersion: viewOf(header).getUint16(3, true),
    modes: streaming.flatMap(modesOf),
    alternates: streaming.flatMap(alternatesOf),
  };
}
