const { exp, floor, imul } = Math;

/** A repeatable number from −1 to 1 for each pair of integers. */
export function hash(i: number, j: number): number {
  let bits = imul(i, 0x27d4eb2d) ^ imul(j + 0x3c6ef372, 0x165667b1);
  bits = imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) / 0x80000000;
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** Eases from 0 to 1 as `value` goes from `from` to `to`. */
export function ramp(value: number, from: number, to: number): number {
  const share = (value - from) / (to - from);
  return share <= 0 ? 0 : share >= 1 ? 1 : share * share * (3 - 2 * share);
}

/** Falls from 1 at distance 0 to 1/e at `reach`, as heat does along a conductor. */
export const fade = (distance: number, reach: number): number => exp(-distance / reach);

/** Like `fade`, with a round top. */
export const bell = (distance: number, reach: number): number => fade(distance * distance, reach * reach);

/** Smooth blotches from −1 to 1, about `size` across. */
export function mottle(x: number, y: number, size: number): number {
  const i = floor(x / size);
  const j = floor(y / size);
  const across = ramp(x / size, i, i + 1);
  const above = mix(hash(i, j), hash(i + 1, j), across);
  const below = mix(hash(i, j + 1), hash(i + 1, j + 1), across);
  return mix(above, below, ramp(y / size, j, j + 1));
}

/** Flat, sharp-edged cells from −1 to 1, about `size` across. */
export function facets(x: number, y: number, size: number): number {
  let nearest = 9;
  let value = 0;
  for (let j = floor(y / size) - 1; j <= y / size + 1; j++) {
    for (let i = floor(x / size) - 1; i <= x / size + 1; i++) {
      const dx = i + (1 + hash(i, j)) / 2 - x / size;
      const dy = j + (1 + hash(j, i)) / 2 - y / size;
      if (dx * dx + dy * dy < nearest) {
        nearest = dx * dx + dy * dy;
        value = hash(i + 99, j);
      }
    }
  }
  return value;
}
