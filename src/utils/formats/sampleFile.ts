/** Row layout: the second, then minimum, maximum and average in °C per curve. NaN means out of range. */
import { getCurveRegions, type Curve, type Sample } from '../thermal/Curve';
import type { Region } from '../thermal/Region';
import { decodeRows, encodeRow } from './numberRows';

/** Encodes one row. `samples` has one entry per curve, all for the same second. */
export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  const values = samples.flatMap(({ minC, maxC, avgC }) => [minC ?? NaN, maxC ?? NaN, avgC ?? NaN]);
  return encodeRow([samples[0].second, ...values]);
}

export function decodeCurves(bytes: Uint8Array, regions: readonly Region[]): Curve[] {
  const curveRegions = getCurveRegions(regions);
  const columnCount = 1 + 3 * curveRegions.length;
  const rows = decodeRows(bytes, columnCount);
  const getValue = (index: number): number | null => (Number.isNaN(rows[index]) ? null : rows[index]);
  return curveRegions.map((region, curveIndex) => ({
    region,
    samples: Array.from({ length: rows.length / columnCount }, (_, row) => {
      const offset = row * columnCount + 1 + 3 * curveIndex;
      return {
        second: rows[row * columnCount],
        minC: getValue(offset),
        maxC: getValue(offset + 1),
        avgC: getValue(offset + 2),
      };
    }),
  }));
}
