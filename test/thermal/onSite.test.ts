import fc from 'fast-check';
import { findEmissivity, measureReflectedTemperature } from '../../src/utils/thermal/onSite';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { CALIBRATION, DEFAULTS, frameOf, rawOf, regionOf } from '../support/frames';
import { slowReading } from '../support/slowModel';
import { anyConditions } from './arbitraries';

const [first, second] = [0, 1].map((x) => regionOf('S1', [x, 0], { emissivity: 0.7 }));
const seeing = (raws, conditions = DEFAULTS) => [
  frameOf((x) => raws[x], { width: raws.length, height: 1 }),
  createThermometer(CALIBRATION, conditions),
];

test('raw 20682 with a true 65 °C gives ε 0.63', () => {
  expect(findEmissivity(...seeing([20682]), first, { contactC: 65 })).toEqual({ emissivity: 0.63 });
});

test('solving undoes the slow model under any conditions, whatever ε was set', () => {
  fc.assert(
    fc.property(anyConditions, fc.integer({ min: 16300, max: 27000 }), (conditions, raw) => {
      const contactC = slowReading(raw, CALIBRATION, conditions);
      fc.pre(Math.abs(contactC - conditions.reflectedTempC) > 10);
      const solution = findEmissivity(...seeing([raw], { ...conditions, emissivity: 0.95 }), first, {
        contactC,
      });
      expect(solution).toEqual({ emissivity: conditions.emissivity });
    }),
    { seed: 4 },
  );
});

test('a surface that looks just like the tape has ε 0.96, whatever the regions were set to', () => {
  expect(findEmissivity(...seeing([20682, 20682]), first, { tape: second })).toEqual({ emissivity: 0.96 });
});

test.each([
  [28, 29.9, 'lowContrast'],
  [50, 45, 'tooHigh'],
  [23, 90, 'tooLow'],
  [15, 60, 'tooLow'],
  [160, 200, 'outOfRange'],
])('a surface that looks %d °C and is %d °C is refused as %s', (looks, contactC, refusal) => {
  expect(findEmissivity(...seeing([rawOf(looks)]), first, { contactC })).toEqual({ refusal });
});

test('foil is read at ε 1 with no air, and not at all when out of range', () => {
  const scene = seeing([20682, 100], { ...DEFAULTS, emissivity: 0.4, distanceM: 20 });
  expect([
    measureReflectedTemperature(...scene, first),
    measureReflectedTemperature(...scene, second),
  ]).toEqual([50, null]);
});
