import type { RawImage } from './Frame';
import { measure, measureRegion } from './measure';
import { celsiusOf } from './Reading';
import type { Region } from './Region';
import type { Thermometer } from './Thermometer';

/** Readings of the first live frame in `second`. Null means out of range. */
export interface Sample {
  readonly second: number;
  readonly minC: number | null;
  readonly maxC: number | null;
  readonly avgC: number | null;
}

/** `samples` ascend by `second`. A second without a live frame has no sample. */
export interface Curve {
  /** Null means the whole frame. */
  readonly region: Region | null;
  readonly samples: readonly Sample[];
}

/** Returns `regions`, or `[null]` for the whole frame if there are none. */
export function getCurveRegions(regions: readonly Region[]): readonly (Region | null)[] {
  return regions.length > 0 ? regions : [null];
}

/** Returns one sample per entry of `getCurveRegions(regions)`. */
export function measureSamples(
  image: RawImage,
  thermometer: Thermometer,
  regions: readonly Region[],
  second: number,
): Sample[] {
  const statistics =
    regions.length > 0
      ? regions.map((region) => measureRegion(image, thermometer, region))
      : [measure(image, thermometer, []).frame];
  return statistics.map(({ min, max, avg }) => ({
    second,
    minC: celsiusOf(min.reading),
    maxC: celsiusOf(max.reading),
    avgC: celsiusOf(avg),
  }));
}
