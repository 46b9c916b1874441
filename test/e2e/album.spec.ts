import { frameOf } from '../support/frames';
import { expect, test } from './support/fixtures';

const GRADIENT_FRAME = frameOf((x, y) => 19000 + 7 * x + 3 * y, { width: 192, height: 256 });

test.beforeEach(async ({ app }) => {
  await app.openFrame(GRADIENT_FRAME);
});

test('check 4: a photo keeps its region temperatures after a palette change in the Editor', async ({
  app,
}) => {
  await app.addRegion('Box', [0.2, 0.2, 0.6, 0.5]);
  const liveStatistics = await app.readRegion('B1');
  await app.takePhoto();

  await app.openNewestCapture();
  await app.selectToolOption('Palette', 'Rainbow');
  await app.clickButtons('Save');
  await app.getByTestId('capture').first().click();

  expect(await app.readRegion('B1')).toEqual(liveStatistics);
  await app.clickButtons('Palette');
  await expect(app.getOption('Rainbow')).toBeChecked();
});

test('a photo shows the digits of Live View after a restart without a camera', async ({ app }) => {
  const liveReadouts = await app.readReadouts();
  await app.takePhoto();
  await app.openApp('camera=none');
  await app.openNewestCapture();
  expect(await app.readReadouts()).toEqual(liveReadouts);
});

test('leaving the Editor with unsaved changes requires confirmation', async ({ app }) => {
  await app.takePhoto();
  await app.openNewestCapture();
  await app.setCondition('Emissivity', '0.8');
  await app.clickButtons('Back', 'Keep editing');
  await expect(app.getButton(/^Conditions/)).toContainText('0.80');
  await app.clickButtons('Back', 'Discard');
  await expect(app.getHeading('Album')).toBeVisible();
});

test('unplugging the camera keeps the Editor open', async ({ app }) => {
  await app.takePhoto();
  await app.openNewestCapture();
  await app.setCondition('Emissivity', '0.8');
  await app.callCamera('unplug');
  await app.clickButtons('Save as copy');
  await expect(app.getByTestId('capture')).toHaveCount(2);
});

test('the tag filter shows only captures with that tag', async ({ app, page }) => {
  await app.clickButtons('Take photo', 'Take photo', 'Album');
  await expect(app.getByTestId('capture')).toHaveCount(2);
  await app.clickButtons(/^Actions/);
  await page.getByRole('menuitem', { name: 'Note and tags' }).click();
  await app.getField('Tags, separated by commas').fill(' Roof , roof');
  await app.clickButtons('Close', 'Tag');
  await app.getOption('Roof').click();
  await expect(app.getByTestId('capture')).toHaveCount(1);
});

test('deleting a selection requires confirmation', async ({ app, page }) => {
  await app.takePhoto();
  await app.clickButtons('Album', 'Select', 'Select all', 'Delete', 'Cancel');
  await expect(app.getByTestId('capture')).toHaveCount(1);
  await app.clickButtons('Delete', 'Delete');
  await expect(page.getByText('No captures yet')).toBeVisible();
});
