import { OUT_OF_RANGE_ENTRY, type Thermometer } from './Thermometer';

/** Pairs of pixel indexes, start included and end excluded, in row order. None is empty. */
export type Runs = readonly number[];

export interface Totals {
  readonly minIndex: number;
  readonly maxIndex: number;
  readonly pixels: number;
  readonly outOfRangePixels: number;
  /** Of corrected °C. Both sums are meaningless when a pixel is out of range. */
  readonly sum: number;
  readonly sumOfSquares: number;
}

interface Sweep {
  readonly thermometer: Thermometer;
  minRaw: number;
  minIndex: number;
  maxRaw: number;
  maxIndex: number;
  sum: number;
  sumOfSquares: number;
}

function updateExtremes(sweep: Sweep, value: number, index: number): void {
  // An entry that is not filled yet is 0.
  if (sweep.thermometer.table[value] === 0) sweep.thermometer.cover(value);
  if (value < sweep.minRaw) {
    sweep.minRaw = value;
    sweep.minIndex = index;
  }
  if (value > sweep.maxRaw) {
    sweep.maxRaw = value;
    sweep.maxIndex = index;
  }
}

function addPixel(sweep: Sweep, value: number, index: number): void {
  if (value < sweep.minRaw || value > sweep.maxRaw) updateExtremes(sweep, value, index);
  const celsius = sweep.thermometer.table[value];
  sweep.sum += celsius;
  sweep.sumOfSquares += celsius * celsius;
}

/**
 * The hot loop. Typed-array reads dominate on Hermes, so it reads two little-endian pixels at once. Hermes
 * also copies every mutable local per iteration, twice in a `for`: keep the locals few and the `do`.
 */
function addPixelPairs(sweep: Sweep, pairs: Int32Array, startPair: number, endPair: number): void {
  const { table } = sweep.thermometer;
  let { minRaw, maxRaw, sum, sumOfSquares } = sweep;
  let pairIndex = startPair;
  do {
    const pair = pairs[pairIndex];
    const first = pair & 0xffff;
    const second = pair >>> 16;
    if (first < minRaw || first > maxRaw || second < minRaw || second > maxRaw) {
      updateExtremes(sweep, first, 2 * pairIndex);
      updateExtremes(sweep, second, 2 * pairIndex + 1);
      minRaw = sweep.minRaw;
      maxRaw = sweep.maxRaw;
    }
    const firstC = table[first];
    const secondC = table[second];
    sum += firstC + secondC;
    sumOfSquares += firstC * firstC + secondC * secondC;
  } while (++pairIndex < endPair);
  sweep.sum = sum;
  sweep.sumOfSquares = sumOfSquares;
}

/** The one pass over the pixels. */
export function totalsOf(raw: Uint16Array, runs: Runs, thermometer: Thermometer): Totals {
  const sweep = {
    thermometer,
    minRaw: Infinity,
    minIndex: 0,
    maxRaw: -1,
    maxIndex: 0,
    sum: 0,
    sumOfSquares: 0,
  };
  const pairs = new Int32Array(raw.buffer, raw.byteOffset, raw.length >> 1);
  let pixels = 0;
  for (let run = 0; run < runs.length; run += 2) {
    const start = runs[run];
    const end = runs[run + 1];
    const startPair = (start + 1) >> 1;
    const endPair = end >> 1;
    if (start < 2 * startPair) addPixel(sweep, raw[start], start);
    if (startPair < endPair) addPixelPairs(sweep, pairs, startPair, endPair);
    if (end > 2 * endPair) addPixel(sweep, raw[end - 1], end - 1);
    pixels += end - start;
  }
  const { minIndex, maxIndex, sum, sumOfSquares } = sweep;
  const outOfRangePixels = Math.floor(sum / OUT_OF_RANGE_ENTRY + 0.5);
  return { minIndex, maxIndex, pixels, outOfRangePixels, sum, sumOfSquares };
}
