import { createFormatter } from '../../src/utils/i18n/Formatter';
import { searchMaterials } from '../../src/utils/i18n/searchMaterials';
import { MATERIALS, needsTape } from '../../src/utils/thermal/materials';
import { readCsv } from '../support/readCsv';

const found = (query, language) =>
  searchMaterials(query, createFormatter(language, 'C').t).flatMap(({ materials }) =>
    materials.map(({ id }) => id),
  );

test("the list holds the figures of the makers' tables", () => {
  const listed = Object.entries(MATERIALS).flatMap(([group, materials]) =>
    materials.map(({ emissivity, low, high }) => [group, emissivity, low, high]),
  );
  expect(listed).toEqual(
    readCsv('emissivity.csv').map(([group, , ...figures]) => [group, ...figures.slice(0, 3)]),
  );
});

test('five bright metals need tape', () => {
  expect(
    Object.values(MATERIALS)
      .flat()
      .filter(needsTape)
      .map(({ id }) => id),
  ).toEqual(['copperPolished', 'aluminiumFoil', 'brassPolished', 'steelPolished', 'chrome']);
});

test.each([
  [' POLISHED  copper ', 'en', ['copperPolished']],
  ['olow', 'pl', ['leadOxidised']],
  ['SZKŁO', 'pl', ['glassUncoated']],
  ['hormigon', 'es', ['concrete']],
  ['kryptonite', 'en', []],
])('searching for %j in %s ignores case, accents and word order', (query, language, expected) => {
  expect(found(query, language)).toEqual(expected);
});
