import type { Layer, Surface } from './Layer';

/**
 * Paints the layers, back to front, at each crossing of `xs` and `ys`. The first layer must cover everything.
 * It goes down one x after another, which is the order of the rows of a sensor that lies on its side.
 */
export function paintGrid(
  layers: readonly Layer[],
  xs: readonly number[],
  ys: readonly number[],
  take: (surface: Readonly<Surface>, index: number) => void,
): void {
  const surface: Surface = { tempC: 0, riseK: 0, emissivity: 1, glintK: 0, red: 0, green: 0, blue: 0 };
  let index = 0;
  for (const x of xs) {
    const crossed = layers.filter(({ left, right }) => x >= left && x <= right);
    for (const y of ys) {
      for (let i = 0; i < crossed.length; i++) {
        if (y >= crossed[i].top && y <= crossed[i].bottom) crossed[i].paint(surface, x, y);
      }
      take(surface, index++);
    }
  }
}
