import { FRAME_INTERVAL_MS } from './sensor';

/** Like a camera's queue: a short delay is made up, and a longer one loses frames. */
const MOST_FRAMES_BEHIND = 3;

/** Ticks 25 times a second without drifting, and returns the function that stops it. */
export function startFrameTimer(tick: (lostMs: number) => void): () => void {
  let dueMs = performance.now() + FRAME_INTERVAL_MS;
  let timeout = setTimeout(fire, FRAME_INTERVAL_MS);

  function fire(): void {
    const behind = Math.floor((performance.now() - dueMs) / FRAME_INTERVAL_MS);
    const lostMs = behind > MOST_FRAMES_BEHIND ? behind * FRAME_INTERVAL_MS : 0;
    dueMs += lostMs + FRAME_INTERVAL_MS;
    timeout = setTimeout(fire, Math.max(0, dueMs - performance.now()));
    tick(lostMs);
  }
  return () => clearTimeout(timeout);
}
