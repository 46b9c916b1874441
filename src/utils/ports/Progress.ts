/** The progress callback (`fraction` from 0 to 1) and cancellation signal of a long task. */
export interface Progress {
  readonly report: (fraction: number) => void;
  readonly signal: AbortSignal;
}

/** Reports `fraction`, yields to the event loop, and throws if `signal` is aborted. */
export async function reportProgress({ report, signal }: Progress, fraction: number): Promise<void> {
  report(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new Error(`Task aborted at fraction ${fraction}`);
}
