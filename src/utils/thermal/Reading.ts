export interface Temperature {
  readonly kind: 'temperature';
  /** Unrounded. */
  readonly celsius: number;
}

export interface OutOfRange {
  readonly kind: 'outOfRange';
  readonly side: 'below' | 'above';
  /**
   * `camera`: outside the range the device states. `reflection`: the reflection alone is more than the
   * camera saw. `model`: the corrected temperature is outside −60…1000 °C.
   */
  readonly cause: 'camera' | 'reflection' | 'model';
}

/** Never NaN and never clamped. */
export type Reading = Temperature | OutOfRange;

export function celsiusOf(reading: Reading): number | null {
  return reading.kind === 'temperature' ? reading.celsius : null;
}

/** `reading` minus `reference` in kelvin, or null when either is out of range. */
export function differenceK(reading: Reading, reference: Reading): number | null {
  if (reading.kind === 'outOfRange' || reference.kind === 'outOfRange') return null;
  return reading.celsius - reference.celsius;
}
