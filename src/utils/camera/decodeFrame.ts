import type { Size } from '../thermal/Frame';
import type { Model } from './models';

/** A frame on the wire: the camera's grey picture, any info rows, then the temperatures. */
export function wireSize({ sensor, infoRows }: Model): Size {
  return { width: sensor.width, height: sensor.height * 2 + infoRows };
}

export function wireBytes(model: Model): number {
  const { width, height } = wireSize(model);
  return width * height * 2;
}

/**
 * Copies the raw values into a buffer of their own; null unless the frame is exactly whole. The wire is
 * little-endian, as every Android processor is, so no byte is touched in JavaScript.
 */
export function decodeFrame(model: Model, bytes: Uint8Array): Uint16Array | null {
  if (bytes.length !== wireBytes(model)) return null;
  const raw = new Uint16Array(model.sensor.width * model.sensor.height);
  new Uint8Array(raw.buffer).set(bytes.subarray(bytes.length - raw.byteLength));
  return raw;
}
