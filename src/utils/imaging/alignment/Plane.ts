import type { Size } from '../../thermal/Frame';
import { eachRow, type Steps } from './Steps';

export interface RgbaImage extends Size {
  readonly rgba: Uint8Array;
}

/** One number a pixel, row-major, in any unit. */
export interface Plane extends Size {
  readonly values: Float32Array | Uint16Array;
}

export function* brightnessOf({ rgba, width, height }: RgbaImage): Steps<Plane> {
  const values = new Float32Array(width * height);
  yield* eachRow(0, height, (y) => {
    for (let i = y * width, end = i + width; i < end; i++) {
      values[i] = 0.299 * rgba[4 * i] + 0.587 * rgba[4 * i + 1] + 0.114 * rgba[4 * i + 2];
    }
  });
  return { width, height, values };
}

export function* halved({ values: full, width: stride, height: fullHeight }: Plane): Steps<Plane> {
  const [width, height] = [stride >> 1, fullHeight >> 1];
  const values = new Float32Array(width * height);
  yield* eachRow(0, height, (y) => {
    for (let x = 0, i = 2 * y * stride; x < width; x++, i += 2) {
      values[y * width + x] = (full[i] + full[i + 1] + full[i + stride] + full[i + stride + 1]) / 4;
    }
  });
  return { width, height, values };
}
