import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { printPdf } from '../../dev/print/printPdf';
import { startPrintService } from '../../dev/print/startPrintService';
import { reportHtml } from '../../src/utils/formats/report/reportHtml';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { readPdf } from '../reports/readPdf';
import { fullestReport } from '../reports/sampleReport';
import { freePorts } from '../server/support/freePorts';

const FIVE_MM = 14;
/** No phone's font is this much wider than the one at hand. */
const WIDER_FONT = '<style>* { letter-spacing: 0.06em }</style>';

for (const [count, language, name, filler, style = ''] of [
  [50, 'pl', 'Polish words', 'Zażółć gęślą jaźń '],
  [50, 'en', 'one endless word', 'W'],
  [50, 'de', 'words that each waste half a line', `${'W'.repeat(33)} `],
  [50, 'es', 'wide letters in a wider font', 'W', WIDER_FONT],
  [16, 'de', 'wide words', `${'W'.repeat(15)} `],
  [5, 'es', 'wide words', `${'W'.repeat(15)} `],
]) {
  test(`${count} items with 8 regions and the longest texts, of ${name}, fill ${count + 1} A4 pages`, async () => {
    const report = fullestReport(filler, count);
    const pages = await readPdf(await printPdf(reportHtml(report, createFormatter(language, 'F')) + style));
    expect(pages).toHaveLength(count + 1);
    for (const [i, { width, height, margin, text }] of pages.entries()) {
      expect(Math.hypot(width - 595, height - 842)).toBeLessThan(2);
      expect(margin).toBeGreaterThan(FIVE_MM);
      const longest = i === 0 ? report.client : report.items[i - 1].comment;
      expect(text.replace(/\s/g, '')).toContain(longest.replace(/\s/g, ''));
    }
  });
}

test('the dev printer runs no script and fetches nothing', async () => {
  let requests = 0;
  const server = createServer((_, response) => response.end(`${requests++}`)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  const html = `<p>as sent</p><img src="${url}"><link rel="stylesheet" href="${url}">
    <script>document.body.textContent = 'changed'</script>`;
  const [page] = await readPdf(await printPdf(html));
  server.close();
  expect([page.text.trim(), requests]).toEqual(['as sent', 0]);
});

test('the print service serves only the dev app, and says so when it has no Chromium', async () => {
  const [port] = await freePorts(1);
  const service = await startPrintService({ port, appPort: 4000 });
  const print = (origin) =>
    fetch(`http://localhost:${port}/pdf`, { method: 'POST', headers: { origin }, body: 'Hi' });
  const originalChromiumPath = process.env.CHROMIUM_PATH ?? '';
  try {
    expect((await print('http://localhost:4000')).status).toBe(200);
    expect((await print('http://localhost:4001')).status).toBe(403);
    expect((await print('null')).status).toBe(403);
    process.env.CHROMIUM_PATH = 'no-such-browser';
    expect((await (await print('http://localhost:4000')).json()).message).toContain('needs Chromium');
  } finally {
    process.env.CHROMIUM_PATH = originalChromiumPath;
    await service.close();
  }
});
