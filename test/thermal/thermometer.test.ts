import fc from 'fast-check';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { opticalPath, surfaceRadiance, transmittance } from '../../src/utils/thermal/opticalPath';
import { celsiusAtRadiance, radiance } from '../../src/utils/thermal/radiance';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { uncertaintyOf } from '../../src/utils/thermal/uncertainty';
import { CALIBRATION, DEFAULTS, rawOf, UNCORRECTED } from '../support/frames';
import { readCsv } from '../support/readCsv';
import { slowReading } from '../support/slowModel';
import { anyConditions, expectReading } from './arbitraries';

const WIDE = { scale: 64, minC: -60, maxC: 551 };
const english = createFormatter('en', 'C');
const conditionsOf = ([, emissivity, distanceM, reflectedTempC, airTempC, humidityPct]) => ({
  emissivity,
  distanceM,
  reflectedTempC,
  airTempC,
  humidityPct,
});
const read = (raw, changes) => createThermometer(CALIBRATION, { ...DEFAULTS, ...changes }).read(raw);

test.each([
  [20, 49.37289],
  [100, 136.77834],
  [550, 1301.50493],
])('a black body at %d °C radiates %d W/(m²·sr)', (celsius, expected) => {
  expect(radiance(celsius)).toBeCloseTo(expected, 4);
});

test('all 400 exact solutions hold to 0.001 °C', () => {
  const rows = readCsv('vectors.csv');
  expect(rows).toHaveLength(400);
  for (const row of rows) {
    const [tau, expected] = row.slice(6);
    const reading = createThermometer(WIDE, conditionsOf(row)).read(row[0]);
    expect(transmittance(conditionsOf(row))).toBeCloseTo(tau, 7);
    if (expected === '' || expected < -60 || expected > 1000) expect(reading.kind).toBe('outOfRange');
    else expect(Math.abs(reading.celsius - expected)).toBeLessThan(0.001);
  }
});

test("FLIR's own 52 figures hold within their rounding", () => {
  const rows = readCsv('flir-figures.csv');
  expect(rows).toHaveLength(52);
  for (const row of rows) {
    const [expected, source] = row.slice(6);
    const tolerance = source.includes('window') ? 0.25 : source.endsWith('step0.001') ? 0.02 : 0.1;
    const exact = celsiusAtRadiance(surfaceRadiance(opticalPath(conditionsOf(row)), row[0]));
    const throughRaw = createThermometer(WIDE, conditionsOf(row)).read(rawOf(row[0])).celsius;
    expect(Math.abs(exact - expected)).toBeLessThan(tolerance);
    expect(Math.abs(throughRaw - expected)).toBeLessThan(tolerance + 0.015);
  }
});

test.each([
  [23882, {}, '103.7', '±2.5', 'camera'],
  [23882, { emissivity: 0.5 }, '155.4', '±10.4', 'emissivity'],
  [20682, {}, '51.6', '±2.2', 'camera'],
  [20682, { emissivity: 0.5 }, '74.6', '±5.8', 'emissivity'],
  [20682, { emissivity: 0.5, reflectedTempC: 40 }, '59.6', '±4.5', 'camera'],
  [20682, { distanceM: 50 }, '52.7', '±2.2', 'camera'],
  [18250, {}, '11.5', '±2.1', 'camera'],
])('raw %d with %j shows %s %s', (raw, changes, degrees, plusMinus, largest) => {
  const reading = read(raw, changes);
  const uncertainty = uncertaintyOf(reading, { ...DEFAULTS, ...changes });
  expect(english.reading(reading)).toBe(`${degrees}\u00a0°C`);
  expect(english.plusMinus(uncertainty.totalK)).toBe(plusMinus);
  expect(uncertainty.largest).toBe(largest);
});

test('any raw value under any conditions reads as the slow model says, in any order', () => {
  const raws = fc.array(fc.integer({ min: 13000, max: 54000 }), { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(
      anyConditions,
      fc.constantFrom(CALIBRATION, WIDE),
      raws,
      (conditions, calibration, values) => {
        const thermometer = createThermometer(calibration, conditions);
        for (const raw of values)
          expectReading(thermometer.read(raw), slowReading(raw, calibration, conditions));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('each of the 65,536 raw values is a temperature or out of range, and they never fall', () => {
  const rank = (reading) => reading.celsius ?? { below: -61, above: 1001 }[reading.side];
  fc.assert(
    fc.property(anyConditions, fc.constantFrom(CALIBRATION, WIDE), (conditions, calibration) => {
      const thermometer = createThermometer(calibration, conditions);
      const ranks = Array.from({ length: 65536 }, (_, raw) => rank(thermometer.read(raw)));
      expect([ranks[0], ranks[65535]]).toEqual([-61, 1001]);
      expect(ranks.findIndex((value, raw) => raw > 0 && !(value >= ranks[raw - 1]))).toBe(-1);
    }),
    { seed: 2, numRuns: 25 },
  );
});

test.each([
  [16201, 1, 'below', 'camera', CALIBRATION],
  [27082, 1, 'above', 'camera', CALIBRATION],
  [rawOf(14.5), 0.1, 'below', 'model', CALIBRATION],
  [rawOf(400), 0.1, 'above', 'model', WIDE],
])('raw %d at ε %d is %s the range of the %s', (raw, emissivity, side, cause, calibration) => {
  const reading = createThermometer(calibration, { ...DEFAULTS, emissivity }).read(raw);
  expect(reading).toEqual({ kind: 'outOfRange', side, cause });
});

test("the ends of the camera's range are still temperatures", () => {
  expect([16202, 27081].map((raw) => english.degrees(read(raw, UNCORRECTED).celsius))).toEqual([
    '−20.0',
    '150.0',
  ]);
});

test('field fault: no solution becomes NaN or 0 K', () => {
  const reading = read(17482, { emissivity: 0.1 });
  expect(reading).toEqual({ kind: 'outOfRange', side: 'below', cause: 'reflection' });
  expect(english.reading(reading)).toBe('Out of range');
  expect(uncertaintyOf(reading, DEFAULTS)).toBeNull();
});

test.each([
  { emissivity: 0.7 },
  { distanceM: 30 },
  { reflectedTempC: 30 },
  { airTempC: 35 },
  { humidityPct: 90 },
])('field fault: a setting that does nothing (%j)', (change) => {
  const before = { emissivity: 0.8, distanceM: 10 };
  expect(english.reading(read(23882, { ...before, ...change }))).not.toBe(
    english.reading(read(23882, before)),
  );
});
