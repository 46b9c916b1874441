/** Measures a frame dump again with the app's own `measure` and formatter, and prints JSON. */
import { openSync, readSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import type { RawImage } from '../../src/utils/thermal/Frame';
import { measure } from '../../src/utils/thermal/measure';
import { rawFromBytes } from '../../src/utils/thermal/rawFromBytes';
import { celsiusOf, type Reading } from '../../src/utils/thermal/Reading';
import type { PixelReading, Statistics } from '../../src/utils/thermal/Statistics';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { uncertaintyOf } from '../../src/utils/thermal/uncertainty';
import { parseRequest, type Request } from './parseRequest';

function readImage({ file, size, offset }: Request): RawImage {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file ${file}.`);
  const length = size.width * size.height * 2;
  if (stats.size < offset + length) {
    const frame = `a ${size.width}x${size.height} frame at offset ${offset}`;
    throw new Error(
      `${file} is too short: it has ${stats.size} bytes, and ${frame} needs ${offset + length}.`,
    );
  }
  const bytes = new Uint8Array(length);
  readSync(openSync(path, 'r'), bytes, 0, length, offset);
  return { ...size, raw: rawFromBytes(bytes) };
}

function measured(request: Request): object {
  const { calibration, conditions, regions, unit } = request;
  const format = createFormatter('en', unit);
  const measurement = measure(readImage(request), createThermometer(calibration, conditions), regions);

  const described = (reading: Reading): object => ({
    celsius: celsiusOf(reading),
    text: format.reading(reading),
    uncertainty: uncertaintyOf(reading, conditions)?.totalK ?? null,
  });
  const located = ({ reading, x, y }: PixelReading): object => ({ ...described(reading), x, y });
  const summary = ({ min, max, avg, stdDevK, pixels }: Statistics): object => ({
    min: located(min),
    max: located(max),
    avg: described(avg),
    stdDev: stdDevK,
    pixels,
  });
  return {
    centre: described(measurement.centre.reading),
    frame: summary(measurement.frame),
    regions: measurement.regions.map(summary),
  };
}

try {
  console.log(JSON.stringify(measured(parseRequest(process.argv.slice(2))), null, 2));
} catch (error) {
  console.error(`measure: ${(error as Error).message.replace(/\s+/g, ' ')}`);
  process.exitCode = 2;
}
