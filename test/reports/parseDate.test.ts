import fc from 'fast-check';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import { parseDate } from '../../src/utils/i18n/parseDate';

test.each([
  ['en', ' 2027-03-04 '],
  ['en', '2027/3/4'],
  ['en', '20270304'],
  ['en', '4.3.2027'],
  ['en', '4 Mar 2027'],
  ['en', 'March 4th, 2027'],
  ['en', '04-MAR-27'],
  ['en', '4 marca 2027'],
  ['pl', '4 marca 2027 r.'],
  ['pl', '04-03-2027'],
  ['de', '4. März 2027'],
  ['de', '4.3.27'],
  ['es', '4/3/2027'],
  ['es', '4 de marzo de 2027'],
])('in %s, "%s" is 4 March 2027', (language, text) => {
  expect(parseDate(text, language)).toEqual({ kind: 'date', date: new Date(2027, 2, 4) });
});

test.each([
  ['13/3/2027', new Date(2027, 2, 13)],
  ['3/13/2027', new Date(2027, 2, 13)],
  ['3/3/2027', new Date(2027, 2, 3)],
])('in English, %s has only one meaning', (text, date) => {
  expect(parseDate(text, 'en')).toEqual({ kind: 'date', date });
});

test.each([
  ['en', '04/03/2027', new Date(2027, 2, 4), new Date(2027, 3, 3)],
  ['pl', '26-03-27', new Date(2027, 2, 26), new Date(2026, 2, 27)],
])('in %s, %s is not guessed at: both meanings are given', (language, text, first, second) => {
  expect(parseDate(text, language)).toEqual({ kind: 'ambiguous', first, second });
});

test.each(['29.2.2027', '31 April 2027', '2027-13-01', '0.1.2027'])('%s is not in the calendar', (text) => {
  expect(parseDate(text, 'en')).toEqual({ kind: 'impossible' });
});

test.each(['', 'soon', '4 March', '4 ma 2027', '4.3.202', '4.3.2027 10:30', '4 Mar Apr'])(
  '"%s" is unreadable',
  (text) => {
    expect(parseDate(text, 'en')).toEqual({ kind: 'unreadable' });
  },
);

test('a date as the app writes it reads back, even after a change of language', () => {
  const language = fc.constantFrom(...LANGUAGES);
  const readsBack = fc.property(fc.nat(3000), language, language, (day, written, read) => {
    const date = new Date(2024, 0, day);
    expect(parseDate(createFormatter(written, 'C').date(date), read)).toEqual({ kind: 'date', date });
  });
  fc.assert(readsBack, { seed: 1, numRuns: 600 });
});
