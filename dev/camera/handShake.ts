/** The picture never strays further than this, in sensor pixels along either axis. */
export const MOST_SHAKE_PX = 1.5;

/** Sensor pixel p sees what a steady camera would see at p + shake. */
export function handShake(elapsedMs: number): { x: number; y: number } {
  const wave = (periodMs: number): number => Math.sin((2 * Math.PI * elapsedMs) / periodMs);
  return {
    x: MOST_SHAKE_PX * (0.62 * wave(7300) + 0.3 * wave(2900) + 0.05 * wave(610)),
    y: MOST_SHAKE_PX * (0.62 * wave(9700) + 0.3 * wave(3700) + 0.05 * wave(770)),
  };
}
