import { readPdf } from '../reports/readPdf';
import { readWorkbook } from '../support/readWorkbook';
import { parseTemperature } from './support/AppPage';
import { expect, test } from './support/fixtures';

test('a fuse board inspection shows the same digits on screen, in the Editor, in Excel and in the linked PDF', async ({
  app,
  page,
  request,
}) => {
  await app.openWithManualClock();
  await app.addRegion('Box', [0.5, 0.1, 0.7, 0.3]);
  await app.setCondition('Emissivity', '0.9');
  await app.setCondition('Reflected temperature (°C)', '30');
  await app.callCamera('stopTimer');
  // One task in the page, so the frame cannot become stale between reading the screen and the shutter.
  const liveText = await page.evaluate(async () => {
    window.standIn.emitFrames(1, 1000);
    await Promise.resolve();
    document.querySelector('[aria-label="Take photo"]').click();
    return document.querySelector('[data-testid="region-summary"]').textContent;
  });
  const [min, avg, max] = liveText.match(/\d+\.\d\s°C/g);

  await app.openNewestCapture();
  expect(await app.readRegion('B1')).toEqual({ min, avg, max });

  await app.clickButtons('Share');
  const workbook = await readWorkbook((await app.downloadFile(/^Export to Excel/)).bytes);
  expect(workbook.Metadata.map((row) => row.slice(0, 4))).toContainEqual([
    'B1',
    ...[min, max, avg].map(parseTemperature),
  ]);
  expect(Math.max(...workbook.Temperatures.flat())).toBe(parseTemperature(max));

  await app.clickButtons('Close', 'Back', 'Select', 'Select all', 'Report', 'Upload');
  await expect(app.getHeading('Upload this report?')).toBeVisible();
  await app.clickButtons('Upload');
  await expect(app.getToast()).toContainText('Link copied.');
  const response = await request.get(await app.readClipboard());
  const [, itemPage] = await readPdf(await response.body());
  const printedRow = itemPage.text
    .slice(itemPage.text.indexOf('B1'))
    .match(/\d+\.\d °C/g)
    .slice(0, 3);
  expect(printedRow.map(parseTemperature)).toEqual([min, avg, max].map(parseTemperature));
});

test('field fault: the app phones home', async ({ app, page, baseURL }) => {
  const requests = [];
  page.on('request', (request) => {
    const { protocol, origin, pathname } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== baseURL) requests.push(`${request.method()} ${pathname}`);
  });

  await app.openWithManualClock();
  await app.takePhoto();
  await app.clickButtons('Album', 'Select', 'Select all', 'Report');
  await app.downloadFile('Share');

  // The dev print service stands in for expo-print, which runs on the phone.
  expect(requests).toEqual(['POST /pdf']);
});
