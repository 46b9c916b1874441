/**
 * Counts how often each raw value occurs. This is the only work done per pixel: everything after it runs
 * once per distinct value. The phone interprets JavaScript, so the loop is as short as it can be made.
 */
export interface Tally {
  /** Pixels by raw value. */
  readonly counts: Uint32Array;
  /** The raw values that occur, in no particular order. */
  readonly values: readonly number[];
  /** For each of `values`, the index of the first pixel that has it. */
  readonly firstIndexes: readonly number[];
}

/** Pairs of pixel indexes, start included and end excluded, in row order. */
export type Runs = readonly number[];

const sharedCounts = new Uint32Array(0x10000);

/** The tally is valid only inside `read`, which must not take another. */
export function withTally<Result>(raw: Uint16Array, runs: Runs, read: (tally: Tally) => Result): Result {
  const counts = sharedCounts;
  const values: number[] = [];
  const firstIndexes: number[] = [];
  for (let run = 0; run < runs.length; run += 2) {
    for (let index = runs[run], end = runs[run + 1]; index < end; index++) {
      if (counts[raw[index]]++ === 0) {
        values.push(raw[index]);
        firstIndexes.push(index);
      }
    }
  }
  try {
    return read({ counts, values, firstIndexes });
  } finally {
    for (let i = 0; i < values.length; i++) counts[values[i]] = 0;
  }
}
