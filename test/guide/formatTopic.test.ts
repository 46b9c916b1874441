import { formatTopic } from '../../src/utils/guide/formatTopic';
import * as guide from '../../src/utils/i18n/catalogues/guide';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import { MATERIALS } from '../../src/utils/thermal/materials';

const NAMES = Object.keys(guide.en.topics);
const wordsOf = (topic) => Object.values(topic).flat().join('\n');
const shown = (name, language, unit) =>
  wordsOf(formatTopic(name, createFormatter(language, unit))).replaceAll('\u00a0', ' ');
const controlsIn = (topic) => (wordsOf(topic).match(/(?<=\$t\()[\w.]+/g) ?? []).sort();

test.each(LANGUAGES)(
  'in %s, the Guide names controls that exist, and leaves no blank unfilled',
  (language) => {
    const { t } = createFormatter(language, 'C');
    for (const name of NAMES) {
      const controls = controlsIn(guide[language].topics[name]);
      const text = shown(name, language, 'C');
      expect(controls).toEqual(controlsIn(guide.en.topics[name]));
      expect(controls.filter((key) => t(key) === key)).toEqual([]);
      expect(text).not.toMatch(/[{}$]|undefined|\w\.\w{3}/);
    }
  },
);

test('a control with a blank of its own is named in full', () => {
  expect(shown('foil', 'en', 'C')).toContain('“Foil in B1”');
});

test('limits follow the unit and the decimal mark, and a difference gains no 32', () => {
  expect(shown('trust', 'en', 'C')).toContain('±2.0 °C or 2 %');
  expect(shown('trust', 'de', 'F')).toContain('±3,6 °F oder 2 %');
  expect(shown('range', 'en', 'F')).toContain('from −4 °F to 302 °F');
  expect(shown('find', 'pl', 'F')).toContain('o 18 °F');
});

test('glass has the emissivity that the list of materials gives it', () => {
  const { emissivity } = MATERIALS.building.find(({ id }) => id === 'glassUncoated');
  expect(shown('glass', 'en', 'C')).toContain(`ε ${emissivity} `);
});
