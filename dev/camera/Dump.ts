import type { RawImage, Size } from '../../src/utils/thermal/Frame';

/** Frames from a real camera: little-endian uint16, in 1/64 K. */
export interface Dump extends Size {
  readonly name: string;
  readonly frameCount: number;
  /** Starts again after the last frame. */
  nextFrame(): RawImage;
}

/** Takes the size from a name like `duct.192x256.bin`. What it throws is fit to show. */
export function readDump(name: string, bytes: Uint8Array): Dump {
  const size = /(?:^|\D)([1-9]\d*)x([1-9]\d*)\.\w+$/i.exec(name);
  if (!size) throw new Error(`${name} has no frame size in its name. Name it like duct.192x256.bin.`);
  const [width, rows] = [Number(size[1]), Number(size[2])];
  const frameBytes = width * rows * 2;
  const frameCount = bytes.length / frameBytes;
  if (frameCount < 1 || !Number.isInteger(frameCount)) {
    throw new Error(
      `${name} has ${bytes.length} bytes, but it needs one or more whole ${width}×${rows} frames of ${frameBytes} bytes.`,
    );
  }
  // A whole wire frame has a grey preview above its temperatures.
  const height = width === 256 && rows === 384 ? 192 : rows;
  let played = 0;

  function nextFrame(): RawImage {
    const end = ((played++ % frameCount) + 1) * frameBytes;
    const copy = new Uint8Array(bytes.subarray(end - width * height * 2, end));
    return { width, height, raw: new Uint16Array(copy.buffer) };
  }
  return { name, width, height, frameCount, nextFrame };
}
