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
  /** °C at index `raw − firstRaw`, filled at least from `lowRaw` to `highRaw`. Both must be in range. */
  table(lowRaw: number, highRaw: number): Float64Array;
  /** The fractional raw value that a surface at this temperature gives, in range or not. */
  rawAt(celsius: number): number;
  /** The same conditions with another emissivity. Repeated calls share one table. */
  withEmissivity(emissivity: number): Thermometer;
}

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
  const lastRaw = Math.min(cameraLast, Math.floor(rawAt(MODEL_RANGE.max) + SLACK), 0xffff);

  // A scene uses a small part of the range, so the table grows on demand and new conditions cost little.
  const values = new Float64Array(Math.max(0, lastRaw - firstRaw + 1));
  let filled: { low: number; high: number } | null = null;
  const variants = new Map<number, Thermometer>();

  function fill(lowRaw: number, highRaw: number): void {
    for (let raw = lowRaw; raw <= highRaw; raw++) values[raw - firstRaw] = celsiusAtRadiance(radianceAt(raw));
  }

  function table(lowRaw: number, highRaw: number): Float64Array {
    filled ??= { low: lowRaw, high: lowRaw - 1 };
    if (lowRaw < filled.low) {
      fill(lowRaw, filled.low - 1);
      filled.low = lowRaw;
    }
    if (highRaw > filled.high) {
      fill(filled.high + 1, highRaw);
      filled.high = highRaw;
    }
    return values;
  }

  function read(raw: number): Reading {
    if (raw < cameraFirst) return { kind: 'outOfRange', side: 'below', cause: 'camera' };
    if (raw > cameraLast) return { kind: 'outOfRange', side: 'above', cause: 'camera' };
    if (raw > lastRaw) return { kind: 'outOfRange', side: 'above', cause: 'model' };
    if (raw < firstRaw) {
      return { kind: 'outOfRange', side: 'below', cause: radianceAt(raw) <= 0 ? 'reflection' : 'model' };
    }
    return { kind: 'temperature', celsius: table(raw, raw)[raw - firstRaw] };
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

  const thermometer = { calibration, conditions, firstRaw, lastRaw, read, table, rawAt, withEmissivity };
  return thermometer;
}
