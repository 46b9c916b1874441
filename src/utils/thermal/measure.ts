import { bulkRawRange } from './bulk';
import { centreOf, type RawImage } from './Frame';
import { regionRuns, type Region } from './Region';
import { statisticsOf, type PixelReading, type Statistics } from './Statistics';
import type { Runs } from './Totals';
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
  /** Holds all in-range pixels but a few outliers at each end; null when too few are in range. */
  readonly bulk: Span | null;
}

/** Regions rarely change between frames, and sorting a line's pixels costs more than measuring them. */
const knownRuns = new WeakMap<Region, { width: number; runs: Runs }>();

function runsOf(region: Region, width: number): Runs {
  const known = knownRuns.get(region);
  if (known?.width === width) return known.runs;
  const runs = regionRuns(region, width);
  knownRuns.set(region, { width, runs });
  return runs;
}

function bulkOf(image: RawImage, thermometer: Thermometer): Span | null {
  const range = bulkRawRange(image, thermometer);
  range?.forEach(thermometer.cover);
  return range && { minC: thermometer.table[range[0]], maxC: thermometer.table[range[1]] };
}

/** The region must lie inside the image. */
export function measureRegion(image: RawImage, picture: Thermometer, region: Region): RegionStatistics {
  const thermometer = region.emissivity === null ? picture : picture.withEmissivity(region.emissivity);
  return Object.assign(statisticsOf(image, runsOf(region, image.width), thermometer), {
    region,
    thermometer,
  });
}

/** The only source of temperatures: for Live View, the Editor, playback, Excel and PDF alike. */
export function measure(image: RawImage, thermometer: Thermometer, regions: readonly Region[]): Measurement {
  const { x, y } = centreOf(image);
  return {
    centre: { x, y, reading: thermometer.read(image.raw[y * image.width + x]) },
    frame: statisticsOf(image, [0, image.raw.length], thermometer),
    regions: regions.map((region) => measureRegion(image, thermometer, region)),
    bulk: bulkOf(image, thermometer),
  };
}
