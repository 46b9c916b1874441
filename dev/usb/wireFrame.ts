/** The camera's grey picture, any info rows, then the temperatures, low byte first. */
export function wireFrame(raw: Uint16Array, width: number, infoRows: number): Uint8Array {
  const pictureBytes = raw.length * 2;
  const offset = pictureBytes + infoRows * width * 2;
  const bytes = new Uint8Array(offset + pictureBytes);
  for (let at = pictureBytes; at < offset; at += 2) bytes[at] = 0xff;
  for (let pixel = 0; pixel < raw.length; pixel++) {
    bytes[pixel * 2] = raw[pixel] >> 4;
    bytes[pixel * 2 + 1] = 0x80;
    bytes[offset + pixel * 2] = raw[pixel];
    bytes[offset + pixel * 2 + 1] = raw[pixel] >> 8;
  }
  return bytes;
}
