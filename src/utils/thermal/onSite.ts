/** Finding the conditions on site, with foil, tape or a contact thermometer. */
import { CONDITION_LIMITS, isWithin, type Conditions } from './Conditions';
import type { RawImage } from './Frame';
import { measureRegion } from './measure';
import { opticalPath, surfaceRadiance } from './opticalPath';
import { radiance } from './radiance';
import type { Reading } from './Reading';
import type { Region } from './Region';
import { createThermometer, type Thermometer } from './Thermometer';
import { roundTo } from './units';

export const TAPE_EMISSIVITY = 0.96;
/** Nearer to the reflected temperature than this, every emissivity looks alike. */
export const LEAST_CONTRAST_K = 10;

/** A region's average at ε 1 and with no air. On crumpled foil, that is the reflected temperature. */
export function apparentAverage(
  image: RawImage,
  { calibration, conditions }: Thermometer,
  region: Region,
): Reading {
  const uncorrected = createThermometer(calibration, { ...conditions, emissivity: 1, distanceM: 0 });
  return measureRegion(image, uncorrected, { ...region, emissivity: null }).avg;
}

/** The true temperature of a surface, from a region on a patch of vinyl tape. */
export function temperatureUnderTape(image: RawImage, thermometer: Thermometer, tape: Region): Reading {
  return measureRegion(image, thermometer, { ...tape, emissivity: TAPE_EMISSIVITY }).avg;
}

export type EmissivityRefusal = 'outOfRange' | 'lowContrast' | 'tooLow' | 'tooHigh';
export type EmissivitySolution = { readonly emissivity: number } | { readonly refusal: EmissivityRefusal };

/** The emissivity, to two decimals, at which a surface that looks `apparent` reads `truth`. */
export function solveEmissivity(
  apparent: Reading,
  truth: Reading,
  conditions: Conditions,
): EmissivitySolution {
  if (apparent.kind === 'outOfRange' || truth.kind === 'outOfRange') return { refusal: 'outOfRange' };
  const contrastK = roundTo(Math.abs(truth.celsius - conditions.reflectedTempC), 3);
  if (contrastK < LEAST_CONTRAST_K) return { refusal: 'lowContrast' };

  const leavingSurface = surfaceRadiance(opticalPath({ ...conditions, emissivity: 1 }), apparent.celsius);
  const reflected = radiance(conditions.reflectedTempC);
  const emissivity = roundTo((leavingSurface - reflected) / (radiance(truth.celsius) - reflected), 2);
  if (isWithin(emissivity, CONDITION_LIMITS.emissivity)) return { emissivity };
  return { refusal: emissivity > 1 ? 'tooHigh' : 'tooLow' };
}
