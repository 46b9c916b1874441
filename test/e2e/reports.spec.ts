import { readPdf } from '../reports/readPdf';
import { frameOf } from '../support/frames';
import { expect, test } from './support/fixtures';

async function openReportBuilder(app) {
  await app.takePhoto();
  await app.clickButtons('Album', 'Select', 'Select all', 'Report');
}

test.beforeEach(async ({ app }) => {
  await app.openFrame(frameOf(20682));
});

test('check 8: Save is disabled without items, and 2 captures give a 3-page PDF', async ({ app, page }) => {
  await app.clickButtons('Take photo', 'Take photo', 'Album');
  await expect(app.getByTestId('capture')).toHaveCount(2);
  await app.clickButtons('Back', 'Menu', 'Reports', 'New report');
  await expect(app.getButton('Save')).toBeDisabled();

  await app.clickButtons('Add captures');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await app.clickButtons('Add 2 captures', 'Save');
  await expect(app.getHeading('Reports')).toBeVisible();

  expect(await readPdf((await app.downloadFile('Share')).bytes)).toHaveLength(3);
});

test('check 9: an offline upload stays local, and a retry online copies a working link', async ({
  app,
  page,
  context,
  request,
}) => {
  await openReportBuilder(app);
  const pdf = await app.downloadFile('Share');

  await context.setOffline(true);
  await app.clickButtons('Upload');
  await expect(app.getToast()).toContainText('You are offline.');
  await expect(page.getByText('On this phone')).toBeVisible();

  await context.setOffline(false);
  await app.clickButtons('Upload');
  await expect(app.getHeading('Upload this report?')).toBeVisible();
  await app.clickButtons('Upload');
  await expect(app.getToast()).toContainText('Link copied.');
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();

  const response = await request.get(await app.readClipboard());
  expect((await response.body()).equals(pdf.bytes)).toBe(true);
});

test('markup and Polish letters in a comment print as typed', async ({ app }) => {
  const comment = '<b>L1 & L2</b> Zażółć gęślą jaźń';
  await openReportBuilder(app);
  await app.getField('Comment on item 1').fill(comment);
  const [, itemPage] = await readPdf((await app.downloadFile('Share')).bytes);
  expect(itemPage.text).toContain(comment);
});

test('a draft survives leaving the Report Builder', async ({ app }) => {
  await openReportBuilder(app);
  await app.getField('Client').fill('Nowak Bakery');
  await app.clickButtons('Back', 'Back', 'Menu', 'Reports', 'Continue draft');
  await expect(app.getField('Client')).toHaveValue('Nowak Bakery');
});
