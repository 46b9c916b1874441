import { centreOf, type Pixel, type RawImage } from './Frame';
import { boundsOf, linePixels, type Region } from './Region';
import { statisticsOf, type PixelReading, type Statistics } from './Statistics';
import { withTally, type Runs, type Tally } from './tally';
import type { Thermometer } from './Thermometer';

export interface RegionStatistics extends Statistics {
  readonly region: Region;
  /** The picture's thermometer, or one with the region's own emissivity. */
  readonly thermometer: Thermometer;
}

export interface Span {
  readonly minC: number;
  readonly maxC: number;
}

export interface Measurement {
  readonly centre: PixelReading;
  readonly frame: Statistics;
  /** In the order given. */
  readonly regions: readonly RegionStatistics[];
  /** Holds all in-range pixels but a few outliers at each end; null when no pixel is in range. */
  readonly bulk: Span | null;
}

const OUTLIER_SHARE = 0.001;

function runsOf(region: Region, width: number): Runs {
  const runs: number[] = [];
  if (region.type === 'line') {
    const indexes = linePixels(region).map(({ x, y }) => y * width + x);
    for (const index of indexes.sort((a, b) => a - b)) runs.push(index, index + 1);
  } else {
    const { left, top, right, bottom } = boundsOf(region);
    for (let y = top; y <= bottom; y++) runs.push(y * width + left, y * width + right + 1);
  }
  return runs;
}

function rawOf(image: RawImage, { x, y }: Pixel): number {
  return image.raw[y * image.width + x];
}

function bulkOf(
  image: RawImage,
  { counts }: Tally,
  frame: Statistics,
  thermometer: Thermometer,
): Span | null {
  const inRange = frame.pixels - frame.outOfRangePixels;
  if (inRange === 0) return null;
  const { firstRaw, lastRaw } = thermometer;
  const outliers = Math.floor(inRange * OUTLIER_SHARE);
  let low = Math.max(firstRaw, rawOf(image, frame.min));
  let high = Math.min(lastRaw, rawOf(image, frame.max));
  for (let seen = counts[low]; seen <= outliers;) seen += counts[++low];
  for (let seen = counts[high]; seen <= outliers;) seen += counts[--high];
  const table = thermometer.table(low, high);
  return { minC: table[low - firstRaw], maxC: table[high - firstRaw] };
}

/** The region must lie inside the image. */
export function measureRegion(image: RawImage, picture: Thermometer, region: Region): RegionStatistics {
  const thermometer = region.emissivity === null ? picture : picture.withEmissivity(region.emissivity);
  return withTally(image.raw, runsOf(region, image.width), (tally) => ({
    ...statisticsOf(tally, thermometer, image.width),
    region,
    thermometer,
  }));
}

/** The only source of temperatures: for Live View, the Editor, playback, Excel and PDF alike. */
export function measure(image: RawImage, thermometer: Thermometer, regions: readonly Region[]): Measurement {
  const centre = centreOf(image);
  return {
    centre: { ...centre, reading: thermometer.read(rawOf(image, centre)) },
    regions: regions.map((region) => measureRegion(image, thermometer, region)),
    ...withTally(image.raw, [0, image.raw.length], (tally) => {
      const frame = statisticsOf(tally, thermometer, image.width);
      return { frame, bulk: bulkOf(image, tally, frame, thermometer) };
    }),
  };
}
