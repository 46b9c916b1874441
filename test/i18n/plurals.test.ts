const builtInPluralRules = Intl.PluralRules;

let createFormatter;

// Hermes has no Intl.PluralRules, so remove it before the formatter module loads.
beforeAll(() => {
  delete Intl.PluralRules;
  ({ createFormatter } = jest.requireActual('../../src/utils/i18n/Formatter'));
});

afterAll(() => {
  Intl.PluralRules = builtInPluralRules;
});

test.each([
  [1, '1 ujęcie'],
  [2, '2 ujęcia'],
  [5, '5 ujęć'],
  [12, '12 ujęć'],
  [22, '22 ujęcia'],
])('the Polish plural for %i is "%s" without a built-in Intl.PluralRules', (count, expected) => {
  expect(createFormatter('pl', 'C').t('reports.captures', { count })).toBe(expected);
});
