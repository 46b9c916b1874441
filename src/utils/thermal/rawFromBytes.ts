/** Copies little-endian raw values into a buffer of their own; the bytes may start at an odd address. */
export function rawFromBytes(bytes: Uint8Array): Uint16Array {
  return new Uint16Array(new Uint8Array(bytes).buffer);
}
