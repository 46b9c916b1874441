/**
 * Black-body radiance over the 8–14 µm band, in W/(m²·sr): Planck's law, tabulated every 0.25 K and
 * interpolated linearly in both directions, which is good to 0.0005 °C. It assumes a sensor that is equally
 * sensitive across the band.
 */
import type { Limits } from './Conditions';
import { ZERO_CELSIUS_K } from './units';

/** The surface temperatures that the model covers, in °C. */
export const MODEL_RANGE: Limits = { min: -60, max: 1000 };

const STEP_K = 0.25;
const SEGMENTS = (MODEL_RANGE.max - MODEL_RANGE.min) / STEP_K;
/** 2hc², in W·µm⁴/(m²·sr). */
const FIRST_RADIATION_CONSTANT = 1.191042972e8;
/** hc/k, in µm·K. */
const SECOND_RADIATION_CONSTANT = 14387.76877;

/** ∫ t³/(eᵗ − 1) dt from x to infinity, summed until its terms stop mattering. */
function planckTail(x: number): number {
  const decay = Math.exp(-x);
  let sum = 0;
  for (let n = 1, power = decay; power > decay * 1e-11; n++, power *= decay) {
    sum += (power * (x * x * x + (3 * x * x + (6 * x + 6 / n) / n) / n)) / n;
  }
  return sum;
}

const TABLE = Float64Array.from({ length: SEGMENTS + 1 }, (_, index) => {
  const t = (MODEL_RANGE.min + index * STEP_K + ZERO_CELSIUS_K) / SECOND_RADIATION_CONSTANT;
  return FIRST_RADIATION_CONSTANT * t ** 4 * (planckTail(1 / (14 * t)) - planckTail(1 / (8 * t)));
});

/** Neighbouring raw values mostly fall in one segment, so the last one found is tried first. */
let lastSegment = 0;

function segmentHolding(value: number): number {
  if (TABLE[lastSegment] <= value && value < TABLE[lastSegment + 1]) return lastSegment;
  let low = 0;
  let high = SEGMENTS;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (TABLE[middle] <= value) low = middle;
    else high = middle;
  }
  lastSegment = low;
  return low;
}

export function radiance(celsius: number): number {
  const steps = (celsius - MODEL_RANGE.min) / STEP_K;
  const segment = steps < 0 ? 0 : steps < SEGMENTS ? steps | 0 : SEGMENTS - 1;
  return TABLE[segment] + (steps - segment) * (TABLE[segment + 1] - TABLE[segment]);
}

/** dL/dT, per kelvin. */
export function radianceSlope(celsius: number): number {
  return (radiance(celsius + STEP_K / 2) - radiance(celsius - STEP_K / 2)) / STEP_K;
}

/** The inverse of `radiance`. */
export function celsiusAtRadiance(value: number): number {
  const segment = segmentHolding(value);
  const along = (value - TABLE[segment]) / (TABLE[segment + 1] - TABLE[segment]);
  return MODEL_RANGE.min + (segment + along) * STEP_K;
}
