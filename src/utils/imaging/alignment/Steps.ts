/** Long work that pauses every fraction of a millisecond. */
export type Steps<Result> = Generator<void, Result, void>;

/** A frame comes every 40 ms, and needs the thread for part of that. */
const SLICE_MS = 4;
const ROWS_A_STEP = 4;

export function* eachRow(from: number, until: number, work: (y: number) => void): Steps<void> {
  for (let y = from; y < until; y++) {
    work(y);
    if (y % ROWS_A_STEP === 0) yield;
  }
}

/** Does the work a few milliseconds at a time, letting frames and touches through in between. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const start = Date.now();
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() - start < SLICE_MS);
  }
}
