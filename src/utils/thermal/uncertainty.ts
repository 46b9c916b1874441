/** How far a reading can be trusted: an estimate from assumed limits, not a 95 % interval. */
import type { Conditions } from './Conditions';
import { apparentCelsius, opticalPath } from './opticalPath';
import { radiance, radianceSlope } from './radiance';
import type { Reading } from './Reading';

/** The cameras' usual rating: whichever of the two is larger. */
export const CAMERA_ACCURACY = { kelvin: 2, share: 0.02 } as const;
const REFLECTED_DOUBT_K = 2;

export const UNCERTAINTY_CAUSES = ['camera', 'emissivity', 'reflection'] as const;
export type UncertaintyCause = (typeof UNCERTAINTY_CAUSES)[number];

export interface Uncertainty {
  /** The root sum of squares of the terms. */
  readonly totalK: number;
  readonly termsK: Record<UncertaintyCause, number>;
  readonly largest: UncertaintyCause;
}

/** `conditions` are those the reading was taken with: its thermometer's. Null when it is out of range. */
export function uncertaintyOf(reading: Reading, conditions: Conditions): Uncertainty | null {
  if (reading.kind === 'outOfRange') return null;
  const { emissivity, reflectedTempC } = conditions;
  const path = opticalPath(conditions);
  const apparentC = apparentCelsius(path, reading.celsius);
  const slope = radianceSlope(reading.celsius);
  const cameraDoubtK = Math.max(CAMERA_ACCURACY.kelvin, CAMERA_ACCURACY.share * Math.abs(apparentC));
  const emissivityDoubt = emissivity >= 0.9 ? 0.02 : 0.05;
  const contrast = Math.abs(radiance(reading.celsius) - radiance(reflectedTempC));

  const termsK = {
    camera: (radianceSlope(apparentC) / (path.gain * slope)) * cameraDoubtK,
    emissivity: (contrast / (emissivity * slope)) * emissivityDoubt,
    reflection:
      (((1 - emissivity) * radianceSlope(reflectedTempC)) / (emissivity * slope)) * REFLECTED_DOUBT_K,
  };
  return {
    totalK: Math.hypot(termsK.camera, termsK.emissivity, termsK.reflection),
    termsK,
    largest: UNCERTAINTY_CAUSES.reduce((best, cause) => (termsK[cause] > termsK[best] ? cause : best)),
  };
}
