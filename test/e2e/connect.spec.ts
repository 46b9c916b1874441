import { TEMPERATURE_PATTERN } from './support/AppPage';
import { expect, test } from './support/fixtures';

test('check 1: a fresh install without a camera shows "No device" and an empty Album', async ({
  app,
  page,
}) => {
  await app.openApp('camera=none');
  await expect(app.getHeading('No device')).toBeVisible();
  await app.clickButtons('Album');
  await expect(page.getByText('No captures yet')).toBeVisible();
  await app.clickButtons('Connect');
  await expect(app.getHeading('No device')).toBeVisible();
});

// `npm run bench -- app` measures the 3 s limit of this check.
test('check 2: plugging in opens Live View with centre, minimum and maximum to one decimal', async ({
  app,
}) => {
  await app.openApp('camera=none');
  await app.callCamera('plug');
  for (const name of ['centre', 'min', 'max']) {
    await expect(app.getByTestId(`reading-${name}`)).toHaveText(TEMPERATURE_PATTERN);
  }
});

test('Retry connects after a denied permission', async ({ app }) => {
  await app.openApp('camera=denied');
  await expect(app.getHeading('Permission denied')).toBeVisible();
  await app.clickButtons('Retry');
  await app.waitForReadings();
});

test('an unknown USB device is shown as unsupported, with its ID', async ({ app, page }) => {
  await app.openApp('camera=unknown');
  await expect(app.getHeading('Unsupported device')).toBeVisible();
  await expect(page.getByText('1234:abcd')).toBeVisible();
});

test('field fault: connected but black', async ({ app, page }) => {
  await app.openLiveView();
  await app.callCamera('stall');
  await expect(page.getByText('No picture from the camera')).toBeVisible();
  await expect(app.getByTestId('reading-centre')).toHaveText('– –');
  await expect(app.getButton('Retry')).toBeVisible();
});

for (const [model, expectedStatus] of [
  ['p2pro', 'Camera settings verified'],
  ['masterP3', 'Camera settings unverified'],
]) {
  test(`the USB driver streams from a simulated ${model} and reports "${expectedStatus}"`, async ({
    app,
    page,
  }) => {
    await app.openLiveView(`camera=${model}`);
    await app.clickButtons('Menu', 'Camera');
    await expect(page.getByText(expectedStatus)).toBeVisible();
  });
}
