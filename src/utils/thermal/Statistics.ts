import { clamp } from './clamp';
import type { Pixel, RawImage } from './Frame';
import type { Reading } from './Reading';
import { totalsOf, type Runs } from './Totals';
import type { Thermometer } from './Thermometer';

export interface PixelReading extends Pixel {
  readonly reading: Reading;
}

export interface Statistics {
  /** Among equal pixels, the first in row order. */
  readonly min: PixelReading;
  readonly max: PixelReading;
  /** Out of range as soon as one pixel is: an average of the rest would hide the worst fault. */
  readonly avg: Reading;
  /** Population standard deviation; null when `avg` is out of range. */
  readonly stdDevK: number | null;
  readonly pixels: number;
  readonly outOfRangePixels: number;
}

/** Averages corrected pixels. Correcting the average raw value instead would be off by over a degree. */
export function statisticsOf({ raw, width }: RawImage, runs: Runs, thermometer: Thermometer): Statistics {
  const { minIndex, maxIndex, pixels, outOfRangePixels, sum, sumOfSquares } = totalsOf(
    raw,
    runs,
    thermometer,
  );
  const readingAt = (index: number): PixelReading => ({
    x: index % width,
    y: Math.floor(index / width),
    reading: thermometer.read(raw[index]),
  });
  const min = readingAt(minIndex);
  const max = readingAt(maxIndex);
  if (min.reading.kind === 'outOfRange' || max.reading.kind === 'outOfRange') {
    const avg = max.reading.kind === 'outOfRange' ? max.reading : min.reading;
    return { min, max, avg, stdDevK: null, pixels, outOfRangePixels };
  }

  // Both limits hold in exact arithmetic; they keep rounding from giving a flat region a deviation.
  const mean = clamp(sum / pixels, min.reading.celsius, max.reading.celsius);
  const widthK = max.reading.celsius - min.reading.celsius;
  const stdDevK = Math.sqrt(clamp(sumOfSquares / pixels - mean * mean, 0, widthK * widthK));
  return { min, max, avg: { kind: 'temperature', celsius: mean }, stdDevK, pixels, outOfRangePixels };
}
