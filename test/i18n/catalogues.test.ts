import { catalogue } from '../../src/utils/i18n/catalogue';

/** Returns `path:placeholder` for each placeholder. Skips the plural forms other than `_other`. */
function listPlaceholders(value, path = '') {
  if (/_(one|few|many)$/.test(path)) return [];
  if (typeof value === 'string') return (value.match(/{{\w+}}/g) ?? []).map((name) => `${path}:${name}`);
  return Object.entries(value).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

test.each(['pl', 'de', 'es'])('every %s string has the placeholders of its English source', (language) => {
  expect(new Set(listPlaceholders(catalogue(language)))).toEqual(new Set(listPlaceholders(catalogue('en'))));
});
