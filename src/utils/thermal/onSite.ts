/** Finding the conditions on site, with foil, tape or a contact thermometer. */
import { CONDITION_LIMITS, isWithin } from './Conditions';
import type { RawImage } from './Frame';
import { measureRegion } from './measure';
import { opticalPath, surfaceRadiance } from './opticalPath';
import { radiance } from './radiance';
import { celsiusOf } from './Reading';
import type { Region } from './Region';
import { createThermometer, type Thermometer } from './Thermometer';
import { roundTo } from './units';

export const TAPE_EMISSIVITY = 0.96;
/** Nearer to the reflected temperature than this, every emissivity looks alike. */
export const LEAST_CONTRAST_K = 10;

/** A region's average at ε 1 and with no air; null when out of range. */
function measureApparentAverage(
  image: RawImage,
  { calibration, conditions }: Thermometer,
  region: Region,
): number | null {
  const uncorrected = createThermometer(calibration, { ...conditions, emissivity: 1, distanceM: 0 });
  return celsiusOf(measureRegion(image, uncorrected, { ...region, emissivity: null }).avg);
}

/** The reflected temperature in °C, to the tenth that is shown; null when the foil gives no usable value. */
export function measureReflectedTemperature(
  image: RawImage,
  thermometer: Thermometer,
  foil: Region,
): number | null {
  const celsius = measureApparentAverage(image, thermometer, foil);
  return celsius !== null && isWithin(celsius, CONDITION_LIMITS.reflectedTempC) ? roundTo(celsius, 1) : null;
}

/** From a contact thermometer, or from a region on a patch of vinyl tape. */
export type TrueTemperature = { readonly contactC: number } | { readonly tape: Region };

export type EmissivitySolution =
  { readonly emissivity: number } | { readonly refusal: 'outOfRange' | 'lowContrast' | 'tooLow' | 'tooHigh' };

/** The emissivity, to two decimals, at which a region reads its true temperature. */
export function findEmissivity(
  image: RawImage,
  thermometer: Thermometer,
  surface: Region,
  trueTemperature: TrueTemperature,
): EmissivitySolution {
  const { conditions } = thermometer;
  const apparentC = measureApparentAverage(image, thermometer, surface);
  const trueC =
    'tape' in trueTemperature
      ? celsiusOf(
          measureRegion(image, thermometer, { ...trueTemperature.tape, emissivity: TAPE_EMISSIVITY }).avg,
        )
      : trueTemperature.contactC;
  if (apparentC === null || trueC === null) return { refusal: 'outOfRange' };
  if (roundTo(Math.abs(trueC - conditions.reflectedTempC), 3) < LEAST_CONTRAST_K)
    return { refusal: 'lowContrast' };

  const leavingSurface = surfaceRadiance(opticalPath({ ...conditions, emissivity: 1 }), apparentC);
  const reflected = radiance(conditions.reflectedTempC);
  const emissivity = roundTo((leavingSurface - reflected) / (radiance(trueC) - reflected), 2);
  if (isWithin(emissivity, CONDITION_LIMITS.emissivity)) return { emissivity };
  return { refusal: emissivity > 1 ? 'tooHigh' : 'tooLow' };
}
