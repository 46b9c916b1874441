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

function noteExtreme(sweep: Sweep, value: number, index: number): void {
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

/**
 * The phone interprets this loop, so an ordinary pixel costs two comparisons, a look-up and two sums. Hermes
 * copies every changing local on each turn, and twice in a `for`: keep the locals few and the `do`.
 */
function sweepRun(sweep: Sweep, raw: Uint16Array, start: number, end: number): void {
  const { table } = sweep.thermometer;
  let { minRaw, maxRaw, sum, sumOfSquares } = sweep;
  let index = start;
  do {
    const value = raw[index];
    if (value < minRaw || value > maxRaw) {
      noteExtreme(sweep, value, index);
      minRaw = sweep.minRaw;
      maxRaw = sweep.maxRaw;
    }
    const celsius = table[value];
    sum += celsius;
    sumOfSquares += celsius * celsius;
  } while (++index < end);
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
  let pixels = 0;
  for (let run = 0; run < runs.length; run += 2) {
    sweepRun(sweep, raw, runs[run], runs[run + 1]);
    pixels += runs[run + 1] - runs[run];
  }
  const { minIndex, maxIndex, sum, sumOfSquares } = sweep;
  const outOfRangePixels = Math.floor(sum / OUT_OF_RANGE_ENTRY + 0.5);
  return { minIndex, maxIndex, pixels, outOfRangePixels, sum, sumOfSquares };
}
