type Cleanup = () => Promise<void>;

/** Ties waits and open resources to one connection, so that ending it at any step leaves nothing behind. */
export interface Lifetime {
  readonly ended: boolean;
  throwIfEnded(): void;
  /** Rejects as soon as the lifetime ends. */
  wait(ms: number): Promise<void>;
  /** Registers a clean-up. If the lifetime has ended already, it runs now and this rejects. */
  defer(cleanup: Cleanup): Promise<void>;
  /** Runs the clean-ups, newest first. It needs no timer, since timers stop in the background. */
  end(): Promise<void>;
}

const endedError = (): Error => new Error('The connection has ended');

/** A clean-up fails when the device is gone, and those after it must still run. */
async function runAll(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups) await cleanup().catch(() => undefined);
}

export function createLifetime(): Lifetime {
  const cleanups: Cleanup[] = [];
  const interrupts = new Set<() => void>();
  let ended = false;
  let released: Promise<void> | undefined;

  function throwIfEnded(): void {
    if (ended) throw endedError();
  }

  return {
    get ended() {
      return ended;
    },
    throwIfEnded,
    wait: (ms) =>
      new Promise((resolve, reject) => {
        throwIfEnded();
        const timer = setTimeout(() => {
          interrupts.delete(interrupt);
          resolve();
        }, ms);
        function interrupt(): void {
          clearTimeout(timer);
          reject(endedError());
        }
        interrupts.add(interrupt);
      }),
    async defer(cleanup) {
      if (ended) await runAll([cleanup]);
      throwIfEnded();
      cleanups.unshift(cleanup);
    },
    end() {
      ended = true;
      interrupts.forEach((interrupt) => interrupt());
      released ??= runAll(cleanups);
      return released;
    },
  };
}
