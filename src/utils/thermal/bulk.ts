import type { RawImage } from './Frame';
import type { Thermometer } from './Thermometer';

/** A prime, so that the sample does not fall into columns. */
const STRIDE = 23;
const OUTLIER_SHARE = 0.001;

/** Puts `value` into a rising list and drops the list's last. */
function keepLowest(lowest: number[], value: number): number {
  let at = lowest.length - 1;
  for (; at > 0 && lowest[at - 1] > value; at--) lowest[at] = lowest[at - 1];
  lowest[at] = value;
  return lowest[lowest.length - 1];
}

/**
 * The raw values between which nearly all in-range pixels lie, so that a blinking pixel recolours nothing.
 * It sets colours only, so a sample of the pixels is enough. Null when too few are in range.
 */
export function bulkRawRange({ raw }: RawImage, { firstRaw, lastRaw }: Thermometer): [number, number] | null {
  const kept = Math.max(2, Math.ceil((raw.length / STRIDE) * OUTLIER_SHARE));
  const lowest = new Array<number>(kept).fill(Infinity);
  const highestNegated = new Array<number>(kept).fill(Infinity);
  let low = Infinity;
  let high = -Infinity;
  for (let index = 0, end = raw.length; index < end; index += STRIDE) {
    const value = raw[index];
    if ((value >= low && value <= high) || value < firstRaw || value > lastRaw) continue;
    if (value < low) low = keepLowest(lowest, value);
    if (value > high) high = -keepLowest(highestNegated, -value);
  }
  return low <= high ? [low, high] : null;
}
