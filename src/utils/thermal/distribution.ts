/** How temperature is spread inside one region. */
import type { RawImage } from './Frame';
import type { RegionStatistics, Span } from './measure';
import { celsiusOf } from './Reading';
import { linePixels, regionRuns } from './Region';

/** °C of each pixel from the line's first end to its second; null where out of range. */
export function profileOf(
  { raw, width }: RawImage,
  { region, thermometer }: RegionStatistics,
): (number | null)[] {
  return linePixels(region).map(({ x, y }) => celsiusOf(thermometer.read(raw[y * width + x])));
}

export interface Histogram extends Span {
  /** Pixels in each of equally wide bins from `minC` to `maxC`. */
  readonly counts: readonly number[];
}

/** Of the region's in-range pixels; null when it has none. */
export function histogramOf(
  { raw, width }: RawImage,
  statistics: RegionStatistics,
  bins: number,
): Histogram | null {
  const { region, thermometer, min, max, pixels, outOfRangePixels } = statistics;
  if (outOfRangePixels === pixels) return null;
  const { table, firstRaw, lastRaw } = thermometer;
  const minC = table[Math.max(firstRaw, raw[min.y * width + min.x])];
  const maxC = table[Math.min(lastRaw, raw[max.y * width + max.x])];
  // A hair under `bins`, so that the maximum falls into the last bin.
  const binsPerK = maxC > minC ? (bins - 1e-9) / (maxC - minC) : 0;

  const counts = new Array<number>(bins).fill(0);
  const runs = regionRuns(region, width);
  for (let run = 0; run < runs.length; run += 2) {
    for (let index = runs[run], end = runs[run + 1]; index < end; index++) {
      const value = raw[index];
      if (value >= firstRaw && value <= lastRaw) counts[((table[value] - minC) * binsPerK) | 0]++;
    }
  }
  return { minC, maxC, counts };
}
