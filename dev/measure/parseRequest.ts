import { parseArgs } from 'node:util';
import { parseNumber } from '../../src/utils/i18n/parseNumber';
import {
  CONDITION_LIMITS,
  DEFAULT_CONDITIONS,
  type Conditions,
  type Limits,
} from '../../src/utils/thermal/Conditions';
import type { Calibration, Size } from '../../src/utils/thermal/Frame';
import { REGION_TYPES, type Region } from '../../src/utils/thermal/Region';
import { fitsOn } from '../../src/utils/thermal/regionEdits';
import { UNITS, ZERO_CELSIUS_K, type Unit } from '../../src/utils/thermal/units';

export interface Request {
  readonly file: string;
  readonly size: Size;
  readonly offset: number;
  readonly calibration: Calibration;
  readonly conditions: Conditions;
  readonly unit: Unit;
  readonly regions: readonly Region[];
}

const USAGE =
  'Usage: npm run -s measure -- FILE --size=WxH [--offset=BYTES] [--range=MIN,MAX] [--emissivity=] [--distance=] ' +
  '[--reflected=] [--air=] [--humidity=] [--unit=C|F] [--region=spot:X,Y|line:X0,Y0,X1,Y1|box:X0,Y0,X1,Y1]';

function numberOption(name: string, text: string, limits: Limits, unitSymbol?: string): number {
  const parsed = parseNumber(text, limits, unitSymbol);
  if ('value' in parsed) return parsed.value;
  if (parsed.problem === 'ambiguous') throw new Error(`--${name}: "${text}" could be thousands or decimals.`);
  throw new Error(`--${name} takes a number from ${limits.min} to ${limits.max}, not "${text}".`);
}

function sizeOption(text: string): Size {
  const match = /^\s*([1-9]\d{0,3})\s*[x×]\s*([1-9]\d{0,3})\s*$/i.exec(text);
  if (!match) throw new Error(`--size takes WxH, each from 1 to 9999, such as 256x192, not "${text}".`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

function rangeOption(text: string): Calibration {
  const ends = text
    .split(',')
    .map((end) => numberOption('range', end, { min: -ZERO_CELSIUS_K, max: 5000 }, '°C'));
  const [minC, maxC] = ends;
  if (ends.length !== 2 || minC >= maxC) {
    throw new Error(`--range takes MIN,MAX in °C, lower first and with decimal points, not "${text}".`);
  }
  return { scale: 64, minC, maxC };
}

function regionOption(text: string, size: Size): Region {
  const [, typeName, list = ''] =
    /^\s*(\w+)\s*:(\s*-?\d+\s*(?:,\s*-?\d+\s*)*)$/.exec(text.toLowerCase()) ?? [];
  const type = REGION_TYPES.find((known) => known === typeName);
  const numbers = list.split(',').map(Number);
  if (!type || numbers.length !== (type === 'spot' ? 2 : 4)) {
    throw new Error(
      `--region takes spot:X,Y, line:X0,Y0,X1,Y1 or box:X0,Y0,X1,Y1 in whole pixels, not "${text}".`,
    );
  }
  const [x0, y0, x1 = x0, y1 = y0] = numbers;
  const region = { id: text, type, from: { x: x0, y: y0 }, to: { x: x1, y: y1 }, name: '', emissivity: null };
  if (!fitsOn(region, size)) {
    throw new Error(
      `--region=${text} lies outside the frame, whose last pixel is ${size.width - 1},${size.height - 1}.`,
    );
  }
  return region;
}

export function parseRequest(args: string[]): Request {
  const text = { type: 'string' } as const;
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      size: text,
      offset: { ...text, default: '0' },
      range: { ...text, default: '-20,150' },
      emissivity: text,
      distance: text,
      reflected: text,
      air: text,
      humidity: text,
      unit: { ...text, default: 'C' },
      region: { ...text, multiple: true, default: [] },
    },
  });
  if (positionals.length !== 1) throw new Error(`Name one file. ${USAGE}`);
  if (values.size === undefined) throw new Error('--size=WxH is required, such as --size=256x192.');
  if (!/^\s*\d{1,15}\s*$/.test(values.offset)) {
    throw new Error(`--offset takes a whole number of bytes, not "${values.offset}".`);
  }
  const unit = UNITS.find((known) => known === values.unit.replace('°', '').trim().toUpperCase());
  if (!unit) throw new Error(`--unit takes C or F, not "${values.unit}".`);

  const limits = { ...CONDITION_LIMITS, distanceM: { ...CONDITION_LIMITS.distanceM, min: 0 } };
  const condition = (
    name: Exclude<keyof typeof values, 'region'>,
    key: keyof Conditions,
    symbol?: string,
  ): number => {
    const given = values[name];
    return given === undefined ? DEFAULT_CONDITIONS[key] : numberOption(name, given, limits[key], symbol);
  };
  const size = sizeOption(values.size);
  return {
    file: positionals[0],
    size,
    offset: Number(values.offset),
    calibration: rangeOption(values.range),
    conditions: {
      emissivity: condition('emissivity', 'emissivity'),
      distanceM: condition('distance', 'distanceM', 'm'),
      reflectedTempC: condition('reflected', 'reflectedTempC', '°C'),
      airTempC: condition('air', 'airTempC', '°C'),
      humidityPct: condition('humidity', 'humidityPct', '%'),
    },
    unit,
    regions: values.region.map((region) => regionOption(region, size)),
  };
}
