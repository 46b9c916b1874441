export const UNITS = ['C', 'F'] as const;
export type Unit = (typeof UNITS)[number];

export const ZERO_CELSIUS_K = 273.15;

export function temperatureIn(unit: Unit, celsius: number): number {
  return unit === 'F' ? celsius * 1.8 + 32 : celsius;
}

export function celsiusFrom(unit: Unit, degrees: number): number {
  return unit === 'F' ? (degrees - 32) / 1.8 : degrees;
}

/** For differences, deviations and uncertainties, which scale without the 32. */
export function differenceIn(unit: Unit, kelvin: number): number {
  return unit === 'F' ? kelvin * 1.8 : kelvin;
}

/**
 * Rounds half away from zero, and never to −0. One uncorrected raw value in 32 is an exact tie that floating
 * point leaves a hair short, hence the 1e-6.
 */
export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const steps = Math.floor(Math.abs(value) * factor + 0.5 + 1e-6);
  return steps === 0 ? 0 : (Math.sign(value) * steps) / factor;
}

/** The number that every output shows for a temperature: converted first, then rounded once. */
export function shownTemperature(unit: Unit, celsius: number): number {
  return roundTo(temperatureIn(unit, celsius), 1);
}
