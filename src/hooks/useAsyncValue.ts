import { useEffect, useState } from 'react';

export type AsyncState<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly value: Value }
  | { readonly status: 'failed'; readonly error: unknown; readonly retry: () => void };

/** Calls `load` on mount and whenever it changes. `signal` aborts on unmount or reload. */
export function useAsyncValue<Value>(load: (signal: AbortSignal) => Promise<Value>): AsyncState<Value> {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ load: unknown; attempt: number; state: AsyncState<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    const setResult = (state: AsyncState<Value>): void => {
      if (!controller.signal.aborted) setOutcome({ load, attempt, state });
    };
    load(controller.signal).then(
      (value) => setResult({ status: 'ready', value }),
      (error: unknown) => setResult({ status: 'failed', error, retry: () => setAttempt(attempt + 1) }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  return outcome?.load === load && outcome.attempt === attempt ? outcome.state : { status: 'loading' };
}
