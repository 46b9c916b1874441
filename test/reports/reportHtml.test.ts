import fc from 'fast-check';
import { region } from '../../bench/eightRegions';
import { reportHtml } from '../../src/utils/formats/report/reportHtml';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { sampleItem, sampleReport } from './sampleReport';

function pagesOf(items, language = 'en', unit = 'C') {
  const html = reportHtml(sampleReport({ items }), createFormatter(language, unit));
  return html
    .split('<section>')
    .slice(1)
    .map((page) => page.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' '));
}

/** At the default conditions these raw values are 51.6 ±2.2 and 103.7 ±2.5; at ε 0.50, 74.6 and 155.4. */
const twoHalves = (x) => (x < 128 ? 20682 : 23882);
const [left, right] = [region('B1', 'box', 0, 0, 9, 9), region('B2', 'box', 200, 0, 209, 9)];
const UNCORRECTED = { emissivity: 1, distanceM: 0 };

test('the summary names the job, the camera, its accuracy and each item’s extremes', () => {
  const [summary] = pagesOf([sampleItem({ rawAt: twoHalves }), sampleItem({ rawAt: () => 18250 })]);
  expect(summary).toContain('Client Nowak Bakery Site Mill Lane 4 Inspector A. Kowalska Date 5 Mar 2027');
  expect(summary).toContain('Camera InfiRay P2 Pro, serial no. P2-0417 Accuracy');
  expect(summary).toContain('±2.0 °C or ±2 %');
  expect(summary).toContain(
    '1 4 Mar 2027, 14:05 51.6 °C ±2.2 103.7 °C ±2.5 2 4 Mar 2027, 14:05 11.5 °C ±2.1',
  );
  expect(summary).not.toMatch(/Unreliable|unverified/);
});

test('an item’s page has its conditions, regions and comment', () => {
  const item = sampleItem({
    rawAt: twoHalves,
    regions: [{ ...right, name: 'Fuse' }],
    comment: 'Loose',
    fromVideo: true,
  });
  const [, page] = pagesOf([item]);
  expect(page).toContain(
    'Emissivity ε 0.95 Distance 1.0 m Reflected temperature 20.0 °C Air temperature 20.0 °C Relative humidity 50 %',
  );
  expect(page).toContain('B2 Fuse 0.95 103.7 °C ±2.5 103.7 °C ±2.5 103.7 °C ±2.5 Comment Loose');
  expect(page).toContain('First frame of a recording');
});

test('field fault: a difference gains 32', () => {
  const rawAt = (x) => (x < 128 ? 20000 : 20640);
  const item = sampleItem({ rawAt, conditions: UNCORRECTED, regions: [left, right], referenceId: 'B1' });
  const [summary, page] = pagesOf([item], 'pl', 'F');
  expect(page).toMatch(/B1 .* Odniesienie B2 .* \+18,0 °F \+18,0 °F/);
  expect(summary).toContain('±3,6 °F');
});

test('field fault: saturation shown as a number', () => {
  const rawAt = (x, y) => (x === 5 && y === 5 ? 31562 : 19000);
  const item = sampleItem({ rawAt, conditions: UNCORRECTED, regions: [left, right], referenceId: 'B2' });
  const [summary, page] = pagesOf([item]);
  expect(page).toContain(
    'B1 Box 1.00 23.7 °C ±2.0 Out of range 1.0 % of pixels Out of range too high Out of range Out of range B2',
  );
  expect(page).toContain('Whole picture 1.00 23.7 °C ±2.0 Out of range &lt;0.1 % of pixels');
  expect(summary).toContain('23.7 °C ±2.0 Out of range');
  expect(summary + page).not.toContain('220');
});

test('field fault: no solution becomes NaN or 0 K', () => {
  const pages = pagesOf([sampleItem({ rawAt: () => 17482, conditions: { emissivity: 0.1 } })]);
  expect(pages[1]).toContain('Out of range too low Out of range 100.0 % of pixels Out of range too low');
  expect(pages.join()).not.toMatch(/NaN|273/);
});

test('readings under ε 0.60 are marked unreliable, and so is a ΔT against one', () => {
  const regions = [left, { ...right, emissivity: 0.5 }];
  const [, page] = pagesOf([sampleItem({ rawAt: twoHalves, regions, referenceId: 'B2' })]);
  expect(page).toContain('B2 Box 0.50* 155.4 °C* ±10.4');
  expect(page).toMatch(/B1 Box 0.95 (51.6 °C ±2.2 ){3}−103.\d °C\*/);
  expect(page).toContain('* Unreliable');
  expect(pagesOf([sampleItem({ conditions: { emissivity: 0.5 } })])[0]).toMatch(
    /74.6 °C\* ±5.8 \* Unreliable/,
  );
  expect(pagesOf([sampleItem({ conditions: { emissivity: 0.6 } })]).join()).not.toContain('*');
});

test('an unverified camera is noted on the summary and on its own items’ pages', () => {
  const camera = { model: 'P3', serial: null, settingsVerified: false };
  const pages = pagesOf([sampleItem(), sampleItem({ camera })]);
  expect(pages.map((page) => page.includes('camera settings unverified'))).toEqual([true, false, true]);
});

test('no text from a user or a camera changes the document’s tags', () => {
  const tagsWith = (text) => {
    const camera = { model: text, serial: text, settingsVerified: true };
    const items = [sampleItem({ camera, comment: text, regions: [{ ...left, name: text }] })];
    const report = sampleReport({ title: text, client: text, site: text, inspector: text, items });
    return reportHtml(report, createFormatter('en', 'C')).match(/<[^>]*>/g);
  };
  const unit = fc.constantFrom('<b>', '</title>', '<!--', '"', '&', '>', 'a', '{{serial}}', '$&');
  const sameTags = (text) => expect(tagsWith(text)).toEqual(tagsWith('plain'));
  fc.assert(fc.property(fc.string({ unit, minLength: 1 }), sameTags), { seed: 1, numRuns: 30 });
});
