import type { Span } from '../thermal/measure';

/** A narrower automatic span would paint sensor noise in full colour. */
const NARROWEST_K = 2;
/** How long the span takes to cover two thirds of a change. */
const SETTLING_MS = 400;
/** Smaller changes than this share of the span are noise, and move nothing. */
const DEAD_BAND = 0.02;

export function automaticSpan({ minC, maxC }: Span): Span {
  const margin = Math.max(0, NARROWEST_K - (maxC - minC)) / 2;
  return { minC: minC - margin, maxC: maxC + margin };
}

/** Moves `current` towards `target`, so that colours neither flicker nor jump. */
export function easedSpan(current: Span, target: Span, elapsedMs: number): Span {
  const toMin = target.minC - current.minC;
  const toMax = target.maxC - current.maxC;
  if (Math.max(Math.abs(toMin), Math.abs(toMax)) < DEAD_BAND * (current.maxC - current.minC)) return current;
  const share = 1 - Math.exp(-Math.abs(elapsedMs) / SETTLING_MS);
  return { minC: current.minC + share * toMin, maxC: current.maxC + share * toMax };
}

/** Sets `span[end]` to `celsius`. Moves the opposite limit too if the span would otherwise be empty. */
export function setSpanLimit(span: Span, end: keyof Span, celsius: number): Span {
  const moved = { ...span, [end]: celsius };
  if (moved.maxC - moved.minC > 0.05) return moved;
  return end === 'minC'
    ? { minC: celsius, maxC: celsius + NARROWEST_K }
    : { minC: celsius - NARROWEST_K, maxC: celsius };
}
