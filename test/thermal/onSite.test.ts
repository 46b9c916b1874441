import fc from 'fast-check';
import { apparentAverage, solveEmissivity, temperatureUnderTape } from '../../src/utils/thermal/onSite';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { CALIBRATION, DEFAULTS, frameOf, regionOf } from '../support/frames';
import { slowReading } from '../support/slowModel';
import { anyConditions } from './arbitraries';

const at = (celsius) => ({ kind: 'temperature', celsius });
const apparent = (raw) => at(raw / 64 - 273.15);

test('raw 20682 with a true 65 °C gives ε 0.63', () => {
  expect(solveEmissivity(apparent(20682), at(65), DEFAULTS)).toEqual({ emissivity: 0.63 });
});

test('solving undoes the slow model under any conditions, whatever ε was set', () => {
  fc.assert(
    fc.property(anyConditions, fc.integer({ min: 16300, max: 27000 }), (conditions, raw) => {
      const trueC = slowReading(raw, CALIBRATION, conditions);
      fc.pre(Math.abs(trueC - conditions.reflectedTempC) > 10);
      const solution = solveEmissivity(apparent(raw), at(trueC), { ...conditions, emissivity: 0.95 });
      expect(solution).toEqual({ emissivity: conditions.emissivity });
    }),
    { seed: 4 },
  );
});

test.each([
  ['lowContrast', at(28), at(29.9)],
  ['tooHigh', at(50), at(45)],
  ['tooLow', at(23), at(90)],
  ['tooLow', at(15), at(60)],
  ['outOfRange', { kind: 'outOfRange', side: 'above', cause: 'camera' }, at(200)],
])('it refuses with %s (%#)', (refusal, looks, truth) => {
  expect(solveEmissivity(looks, truth, DEFAULTS)).toEqual({ refusal });
});

describe("whatever the picture's and the region's emissivity", () => {
  const conditions = { ...DEFAULTS, emissivity: 0.4, distanceM: 20 };
  const scene = [
    frameOf(20682),
    createThermometer(CALIBRATION, conditions),
    regionOf('B1', [0, 0, 9, 9], { emissivity: 0.7 }),
  ];

  test('foil is read at ε 1 with no air', () => {
    expect(apparentAverage(...scene).celsius).toBeCloseTo(50.00625, 6);
  });

  test('tape is read at ε 0.96', () => {
    const expected = slowReading(20682, CALIBRATION, { ...conditions, emissivity: 0.96 });
    expect(temperatureUnderTape(...scene).celsius).toBeCloseTo(expected, 2);
  });
});
