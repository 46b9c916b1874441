/**
 * The append-only file of photos, videos and logs: a signature, the header length, a JSON header, then
 * fixed-size frames. There is no footer. All numbers are little-endian.
 */
import { strFromU8, strToU8 } from 'fflate';
import { viewOf } from '../camera/viewOf';
import { AppError } from '../ports/AppError';
import type { Frame, FrameStatus } from '../thermal/Frame';
import { rawFromBytes } from '../thermal/rawFromBytes';
import { HEADER_FORMAT, type CaptureDevice, type CaptureHeader } from './Capture';
import { parseRecord } from './RecordFormat';

const SIGNATURE = 'KVMK';
export const PREAMBLE_BYTES = 8;
export const FRAME_HEADER_BYTES = 24;
const MAX_HEADER_BYTES = 65_536;
/** The file stores the index into this array. */
const STATUSES: readonly FrameStatus[] = ['noData', 'live', 'calibrating', 'warmingUp'];

export function encodeHeader(header: CaptureHeader): Uint8Array {
  const bytes = strToU8(`${SIGNATURE}\0\0\0\0${JSON.stringify(header)}`);
  viewOf(bytes).setUint32(SIGNATURE.length, bytes.length - PREAMBLE_BYTES, true);
  return bytes;
}

export function decodeHeaderLength(preamble: Uint8Array): number {
  const length = viewOf(preamble).getUint32(SIGNATURE.length, true);
  const signature = strFromU8(preamble.subarray(0, SIGNATURE.length), true);
  if (signature !== SIGNATURE || length > MAX_HEADER_BYTES) throw new AppError('capture/damaged');
  return length;
}

export function decodeHeader(json: Uint8Array): CaptureHeader {
  const parsed = parseRecord(HEADER_FORMAT, strFromU8(json));
  if ('problem' in parsed) throw new AppError(`capture/${parsed.problem}`);
  return parsed.value;
}

export function getFrameLength({ sensorWidth, sensorHeight }: CaptureDevice): number {
  return FRAME_HEADER_BYTES + sensorWidth * sensorHeight * 2;
}

export function encodeFrame({ raw, tsMs, fpaTempC, frameNo, status }: Frame): Uint8Array {
  const bytes = new Uint8Array(FRAME_HEADER_BYTES + raw.byteLength);
  const view = viewOf(bytes);
  view.setFloat64(0, tsMs, true);
  view.setFloat64(8, fpaTempC ?? NaN, true);
  view.setUint32(16, frameNo, true);
  view.setUint32(20, STATUSES.indexOf(status), true);
  bytes.set(new Uint8Array(raw.buffer, raw.byteOffset, raw.byteLength), FRAME_HEADER_BYTES);
  return bytes;
}

export function decodeTimestamp(frameHeader: Uint8Array): number {
  return viewOf(frameHeader).getFloat64(0, true);
}

export function decodeFrame(bytes: Uint8Array, device: CaptureDevice): Frame {
  if (bytes.length !== getFrameLength(device)) throw new AppError('capture/damaged');
  const view = viewOf(bytes);
  const fpaTempC = view.getFloat64(8, true);
  return {
    width: device.sensorWidth,
    height: device.sensorHeight,
    calibration: device.calibration,
    raw: rawFromBytes(bytes.subarray(FRAME_HEADER_BYTES)),
    tsMs: decodeTimestamp(bytes),
    fpaTempC: Number.isNaN(fpaTempC) ? undefined : fpaTempC,
    frameNo: view.getUint32(16, true),
    status: STATUSES[view.getUint32(20, true)] ?? 'noData',
  };
}
