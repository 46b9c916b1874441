import { parseNumber } from '../../src/utils/i18n/parseNumber';

const EMISSIVITY = { min: 0.1, max: 1 };
const DEGREES = { min: -76, max: 1832 };

describe('field fault: typed numbers', () => {
  test.each(['0,95', ' .95 ', '0.95', '0, 95', '+0.950'])('%j is 0.95', (text) => {
    expect(parseNumber(text, EMISSIVITY)).toEqual({ value: 0.95 });
  });

  test.each(['−5', '-5', '– 5', '-5,', '-5 °F', '-5f', '-5°'])('%j is −5', (text) => {
    expect(parseNumber(text, DEGREES, '°F')).toEqual({ value: -5 });
  });

  test.each([
    ['95', 'outsideLimits'],
    ['0.09', 'outsideLimits'],
    ['abc', 'notANumber'],
    ['', 'notANumber'],
    [',', 'notANumber'],
  ])('%j is refused for ε', (text, problem) => expect(parseNumber(text, EMISSIVITY)).toEqual({ problem }));
});

test.each(['2 5', '1e2', '0x10', '1.2.3', '20 °C', '5-', 'Infinity'])('%j is not guessed at', (text) => {
  expect(parseNumber(text, DEGREES, '°F')).toEqual({ problem: 'notANumber' });
});

test('1,000 is ambiguous only where a thousand would be allowed', () => {
  expect(parseNumber('1,000', DEGREES)).toEqual({ problem: 'ambiguous' });
  expect(parseNumber('1,000', EMISSIVITY)).toEqual({ value: 1 });
  expect(parseNumber('1 000', DEGREES)).toEqual({ value: 1000 });
});
