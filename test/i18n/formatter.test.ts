import { createFormatter } from '../../src/utils/i18n/Formatter';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { CALIBRATION, UNCORRECTED } from '../support/frames';

const celsius = createFormatter('en', 'C');
const fahrenheit = createFormatter('en', 'F');

/** Rounds a fraction of whole numbers to tenths, half away from zero, with no floating point to go wrong. */
function exactTenths(numerator, denominator) {
  const tenths = Math.floor((20 * Math.abs(numerator) + denominator) / (2 * denominator));
  return `${numerator < 0 && tenths > 0 ? '−' : ''}${Math.floor(tenths / 10)}.${tenths % 10}`;
}

test('every uncorrected raw value shows the exactly rounded digits in °C and °F, ties included', () => {
  const thermometer = createThermometer(CALIBRATION, UNCORRECTED);
  const wrong = [];
  for (let raw = 16202; raw <= 27081; raw++) {
    const sixteenHundredths = raw * 25 - 437040;
    const expected = [
      exactTenths(sixteenHundredths, 1600),
      exactTenths(sixteenHundredths * 9 + 256000, 8000),
    ];
    const shown = [celsius, fahrenheit].map((format) => format.degrees(thermometer.read(raw).celsius));
    if (shown.join() !== expected.join()) wrong.push({ raw, shown, expected });
  }
  expect(wrong).toEqual([]);
});

test.each([
  ['en', '−3.4\u00a0°C'],
  ['pl', '−3,4\u00a0°C'],
  ['de', '−3,4\u00a0°C'],
  ['es', '−3,4\u00a0°C'],
])('%s writes %s', (language, expected) => {
  expect(createFormatter(language, 'C').temperature(-3.44)).toBe(expected);
});

test('field fault: below zero wraps (digits)', () => {
  expect([16842, 17481].map((raw) => celsius.degrees(raw / 64 - 273.15))).toEqual(['−10.0', '0.0']);
});

test('field fault: a difference gains 32', () => {
  expect([fahrenheit.delta(10), fahrenheit.difference(10), fahrenheit.plusMinus(10)]).toEqual([
    '+18.0\u00a0°F',
    '18.0\u00a0°F',
    '±18.0',
  ]);
});

test('a ΔT that rounds to zero has no sign', () => {
  expect([0.04, -0.04, -0.05].map(celsius.delta)).toEqual(['0.0\u00a0°C', '0.0\u00a0°C', '−0.1\u00a0°C']);
});

test.each([
  ['en', '7 Jan 2027, 14:05'],
  ['pl', '7 sty 2027, 14:05'],
  ['de', '7. Jan. 2027, 14:05'],
  ['es', '7 ene 2027, 14:05'],
])('%s dates a capture %s', (language, expected) => {
  expect(createFormatter(language, 'C').dateTime(new Date(2027, 0, 7, 14, 5))).toBe(expected);
});

test('durations gain hours only when they need them', () => {
  expect([999, 65_000, 3_599_999, 3_845_000].map(celsius.duration)).toEqual([
    '0:00',
    '1:05',
    '59:59',
    '1:04:05',
  ]);
});
