import type { Pixel } from './Frame';
import type { Reading } from './Reading';
import type { Tally } from './tally';
import type { Thermometer } from './Thermometer';

export interface PixelReading extends Pixel {
  readonly reading: Reading;
}

export interface Statistics {
  /** Among equal pixels, the first in row order. */
  readonly min: PixelReading;
  readonly max: PixelReading;
  /** Out of range as soon as one pixel is: an average of the rest would hide the worst fault. */
  readonly avg: Reading;
  /** Population standard deviation; null when `avg` is out of range. */
  readonly stdDevK: number | null;
  readonly pixels: number;
  readonly outOfRangePixels: number;
}

/** Averages corrected pixels. Correcting the average raw value instead would be off by over a degree. */
export function statisticsOf(tally: Tally, thermometer: Thermometer, width: number): Statistics {
  const { counts, values, firstIndexes } = tally;
  const { firstRaw, lastRaw } = thermometer;
  let lowest = 0;
  let highest = 0;
  let pixels = 0;
  let outOfRangePixels = 0;
  for (let i = 0; i < values.length; i++) {
    const raw = values[i];
    if (raw < values[lowest]) lowest = i;
    if (raw > values[highest]) highest = i;
    if (raw < firstRaw || raw > lastRaw) outOfRangePixels += counts[raw];
    pixels += counts[raw];
  }

  const [min, max] = [lowest, highest].map((i) => ({
    x: firstIndexes[i] % width,
    y: Math.floor(firstIndexes[i] / width),
    reading: thermometer.read(values[i]),
  }));
  if (outOfRangePixels > 0) {
    const avg = max.reading.kind === 'outOfRange' ? max.reading : min.reading;
    return { min, max, avg, stdDevK: null, pixels, outOfRangePixels };
  }

  // Sums are taken above the minimum, so that a flat region has a deviation of exactly 0.
  const table = thermometer.table(values[lowest], values[highest]);
  const minC = table[values[lowest] - firstRaw];
  let sum = 0;
  let sumOfSquares = 0;
  for (let i = 0; i < values.length; i++) {
    const raw = values[i];
    const above = table[raw - firstRaw] - minC;
    const weighted = above * counts[raw];
    sum += weighted;
    sumOfSquares += weighted * above;
  }
  const mean = sum / pixels;
  const stdDevK = Math.sqrt(Math.max(0, sumOfSquares / pixels - mean * mean));
  return { min, max, avg: { kind: 'temperature', celsius: minC + mean }, stdDevK, pixels, outOfRangePixels };
}
