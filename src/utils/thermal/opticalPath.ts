/**
 * The measurement equation. The camera sees the surface's own emission, its reflection of the surroundings
 * and the air's glow:
 *
 *     L(apparent) = τ·ε·L(surface) + τ·(1 − ε)·L(reflected) + (1 − τ)·L(air)
 */
import type { Conditions } from './Conditions';
import { celsiusAtRadiance, radiance } from './radiance';

/** The equation reduced to a line: L(apparent) = gain · L(surface) + background. */
export interface OpticalPath {
  readonly gain: number;
  readonly background: number;
}

/** FLIR's published atmosphere, applied once over the whole path. */
export function transmittance({ distanceM, airTempC: t, humidityPct }: Conditions): number {
  const water =
    (humidityPct / 100) * Math.exp(1.5587 + 0.06939 * t - 2.7816e-4 * t ** 2 + 6.8455e-7 * t ** 3);
  const through = (dry: number, wet: number): number =>
    Math.exp(-Math.sqrt(distanceM) * (dry - wet * Math.sqrt(water)));
  return 1.9 * through(0.006569, 0.002276) - 0.9 * through(0.01262, 0.00667);
}

export function opticalPath(conditions: Conditions): OpticalPath {
  const { emissivity, reflectedTempC, airTempC } = conditions;
  const tau = transmittance(conditions);
  return {
    gain: tau * emissivity,
    background: tau * (1 - emissivity) * radiance(reflectedTempC) + (1 - tau) * radiance(airTempC),
  };
}

/** How warm a surface looks to the camera. */
export function apparentCelsius({ gain, background }: OpticalPath, surfaceC: number): number {
  return celsiusAtRadiance(gain * radiance(surfaceC) + background);
}

/** The surface's black-body radiance. At or below 0, the conditions cannot explain what the camera saw. */
export function surfaceRadiance({ gain, background }: OpticalPath, apparentC: number): number {
  return (radiance(apparentC) - background) / gain;
}
