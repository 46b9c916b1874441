import { PNG } from 'pngjs';
import { frameOf, rawOf } from '../support/frames';
import { expect, test } from './support/fixtures';

/** A vertical edge at 1/4 of the width, with one transition pixel. */
const EDGE_FRAME = frameOf((x) => rawOf(30 + 10 * Math.sign(x - 16)), { width: 64, height: 48 });

/** Returns the largest brightness step between adjacent screenshot pixels across the edge. */
async function measureEdgeGradient(app) {
  const { width, height, data } = PNG.sync.read(await app.getThermalImage().screenshot());
  const readBrightness = (x) => data[4 * (Math.round(height * 0.7) * width + x)];
  let maxGradient = 0;
  for (let x = Math.round(width * 0.2); x < width * 0.3; x++) {
    maxGradient = Math.max(maxGradient, readBrightness(x + 1) - readBrightness(x));
  }
  return maxGradient;
}

test('check 11: without a visible camera, 4× is sharper and the fusion options are hidden', async ({
  app,
}) => {
  await app.openFrame(EDGE_FRAME);
  await app.selectToolOption('Palette', 'White hot');
  const baselineGradient = await measureEdgeGradient(app);
  expect(baselineGradient).toBeGreaterThan(0);

  await app.clickButtons('Image');
  await app.getOption('4×').click();
  await expect(app.getOption('Fusion')).toHaveCount(0);
  await expect(app.getOption('Picture-in-picture')).toHaveCount(0);
  await app.closeSheet();

  await expect.poll(() => measureEdgeGradient(app)).toBeGreaterThan(1.2 * baselineGradient);
});

test('selecting Fusion on a dual-lens camera aligns the images', async ({ app, page }) => {
  await app.openWithManualClock('camera=dual');
  await app.clickButtons('Image');
  await app.getOption('Fusion').click();
  await expect(page.getByText('The pictures are aligned.')).toBeVisible();
});
