import type { Conditions } from './Conditions';
import type { Calibration } from './Frame';
import { apparentCelsius, opticalPath, surfaceRadiance } from './opticalPath';
import { celsiusAtRadiance, MODEL_RANGE } from './radiance';
import type { Reading } from './Reading';
import { ZERO_CELSIUS_K } from './units';

/** Turns raw values into surface temperatures, for one camera and one set of conditions. */
export interface Thermometer {
  readonly calibration: Calibration;
  readonly conditions: Conditions;
  /** The raw values from `firstRaw` to `lastRaw` have a temperature; all others are out of range. */
  readonly firstRaw: number;
  readonly lastRaw: number;
  read(raw: number): Reading;
  /** °C by raw value, valid between the lowest and the highest value given to `cover` so far. */
  readonly table: Float64Array;
  /** Extends the table to a raw value. */
  readonly cover: (raw: number) => void;
  /** The fractional raw value that a surface at this temperature gives, in range or not. */
  rawAt(celsius: number): number;
  /** The same conditions with another emissivity. Repeated calls share one table. */
  withEmissivity(emissivity: number): Thermometer;
}

/** Dwarfs any frame's sum of temperatures, so summing table entries also counts the pixels out of range. */
export const OUT_OF_RANGE_ENTRY = 2 ** 50;
/** Keeps a limit that falls exactly on a raw value inside the range. */
const SLACK = 1e-7;
/** Enough for every region, and a bound while a slider sweeps through values. */
const MOST_VARIANTS = 24;

export function createThermometer(calibration: Calibration, conditions: Conditions): Thermometer {
  const path = opticalPath(conditions);
  const rawOfApparent = (celsius: number): number => (celsius + ZERO_CELSIUS_K) * calibration.scale;
  const rawAt = (celsius: number): number => rawOfApparent(apparentCelsius(path, celsius));
  const radianceAt = (raw: number): number => surfaceRadiance(path, raw / calibration.scale - ZERO_CELSIUS_K);

  const cameraFirst = Math.ceil(rawOfApparent(calibration.minC) - SLACK);
  const cameraLast = Math.floor(rawOfApparent(calibration.maxC) + SLACK);
  const firstRaw = Math.max(cameraFirst, Math.ceil(rawAt(MODEL_RANGE.min) - SLACK));
  const lastRaw = Math.min(cameraLast, Math.floor(rawAt(MODEL_RANGE.max) + SLACK));

  // A scene uses a small part of the range, so the table grows on demand and new conditions cost little.
  const table = new Float64Array(0x10000);
  let filledLow = Infinity;
  let filledHigh = -Infinity;
  const variants = new Map<number, Thermometer>();

  const entryAt = (raw: number): number =>
    raw < firstRaw || raw > lastRaw ? OUT_OF_RANGE_ENTRY : celsiusAtRadiance(radianceAt(raw));

  function cover(raw: number): void {
    if (filledLow > filledHigh) [filledLow, filledHigh] = [raw, raw - 1];
    while (filledLow > raw) table[--filledLow] = entryAt(filledLow);
    while (filledHigh < raw) table[++filledHigh] = entryAt(filledHigh);
  }

  function read(raw: number): Reading {
    if (raw < cameraFirst) return { kind: 'outOfRange', side: 'below', cause: 'camera' };
    if (raw > cameraLast) return { kind: 'outOfRange', side: 'above', cause: 'camera' };
    if (raw > lastRaw) return { kind: 'outOfRange', side: 'above', cause: 'model' };
    if (raw < firstRaw) {
      return { kind: 'outOfRange', side: 'below', cause: radianceAt(raw) <= 0 ? 'reflection' : 'model' };
    }
    cover(raw);
    return { kind: 'temperature', celsius: table[raw] };
  }

  function withEmissivity(emissivity: number): Thermometer {
    if (emissivity === conditions.emissivity) return thermometer;
    let variant = variants.get(emissivity);
    if (!variant) {
      if (variants.size === MOST_VARIANTS) variants.clear();
      variant = createThermometer(calibration, { ...conditions, emissivity });
      variants.set(emissivity, variant);
    }
    return variant;
  }

  const thermometer = {
    calibration,
    conditions,
    firstRaw,
    lastRaw,
    read,
    table,
    cover,
    rawAt,
    withEmissivity,
  };
  return thermometer;
}

function haveEqualFields<Fields extends object>(a: Fields, b: Fields): boolean {
  return a === b || (Object.keys(a) as (keyof Fields)[]).every((key) => a[key] === b[key]);
}

/** Returns `previous`, with its filled table, if `calibration` and `conditions` are unchanged. */
export function reuseOrCreateThermometer(
  calibration: Calibration,
  conditions: Conditions,
  previous?: Thermometer,
): Thermometer {
  const isReusable =
    previous &&
    haveEqualFields(previous.calibration, calibration) &&
    haveEqualFields(previous.conditions, conditions);
  return isReusable ? previous : createThermometer(calibration, conditions);
}
