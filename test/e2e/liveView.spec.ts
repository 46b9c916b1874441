import { SCENES } from '../../dev/camera/scenes';
import { frameOf } from '../support/frames';
import { parseTemperature } from './support/AppPage';
import { expect, test } from './support/fixtures';

// The expected readings of this frame are the worked examples in docs/measurement.md.
const UNIFORM_FRAME = frameOf(20682);

const getLandmarkBox = ({ from, to }) => [from.x, from.y, to.x, to.y];

/** The centre of sensor pixel (`x`, `y`) as fractions of an unrotated 256×192 image. */
const getPixelCentre = (x, y) => [(x + 0.5) / 256, (y + 0.5) / 192];

test('check 3: emissivity 0.50 changes the centre temperature according to the formula', async ({ app }) => {
  await app.openFrame(UNIFORM_FRAME);
  await expect(app.getByTestId('reading-centre')).toHaveText('51.6 °C');
  await app.setCondition('Emissivity', '0,50');
  await expect(app.getByTestId('reading-centre')).toHaveText('74.6 °C');
  await expect(app.getByTestId('uncertainty-centre')).toHaveText('±5.8');
});

test('an invalid emissivity shows the allowed range and keeps the reading', async ({ app, page }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.clickButtons(/^Conditions/);
  await app.submitField('Emissivity', '95');
  await expect(page.getByRole('alert')).toContainText('from 0.10 to 1.00');
  await expect(app.getByTestId('reading-centre')).toHaveText('51.6 °C');
});

test('closing a sheet commits the input that is being typed', async ({ app }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.clickButtons(/^Conditions/);
  await app.getField('Distance (m)').fill('50');
  await app.closeSheet();
  await expect(app.getByTestId('reading-centre')).toHaveText('52.7 °C');
});

test('unplugging discards the input that is being typed', async ({ app }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.clickButtons(/^Conditions/);
  await app.getField('Reflected temperature (°C)').fill('3');
  await app.callCamera('unplug');
  await expect(app.getHeading('No device')).toBeVisible();
  await app.callCamera('plug');
  await expect(app.getButton(/^Conditions/)).toContainText('refl. 20.0 °C');
});

test('switching off a region’s emissivity discards the input that is being typed', async ({ app, page }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.addRegion('Spot', [0.3, 0.3]);
  await app.getByTestId('region-summary').click();
  const overrideSwitch = page.getByRole('switch', { name: 'Own emissivity' });
  await overrideSwitch.click();
  await app.getField('Emissivity').fill('0.5');

  // A synthetic click does not blur the field, as on Android.
  await overrideSwitch.dispatchEvent('click');

  await app.closeSheet();
  expect(parseTemperature((await app.readRegion('S1')).avg)).toBe(51.6);
});

test('field fault: units mixed (reflected temperature entered in °F)', async ({ app }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.setCondition('Emissivity', '.5');
  await app.clickButtons('°C/°F');
  await app.setCondition('Reflected temperature (°F)', '104');
  await app.clickButtons('°C/°F');
  await expect(app.getButton(/^Conditions/)).toContainText('refl. 40.0 °C');
  await expect(app.getByTestId('reading-centre')).toHaveText('59.6 °C');
});

test('selecting a material sets its emissivity', async ({ app }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.clickButtons(/^Conditions/, 'Materials');
  await app.getField('Search materials').fill(' BRICK');
  await app.clickButtons(/^Brick/);
  await expect(app.getField('Emissivity')).toHaveValue('0.93');
});

test('tapping a readout names the largest cause of its uncertainty', async ({ app, page }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.setCondition('Emissivity', '0.5');
  await app.getByTestId('reading-centre').click();
  await expect(page.getByText('The largest cause is the emissivity.')).toBeVisible();
});

test('a nudge moves a spot by one sensor pixel', async ({ app }) => {
  await app.openFrame(frameOf((x) => (x === 101 ? 23882 : 20682)));
  await app.addRegion('Spot', getPixelCentre(100, 50));
  await expect(app.getByTestId('region-summary')).toContainText('51.6 °C');
  await app.clickButtons('Nudge', 'One pixel right', 'Done');
  await expect(app.getByTestId('region-summary')).toContainText('103.7 °C');
});

test('conditions and regions survive a reconnect', async ({ app }) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.setCondition('Emissivity', '0.5');
  await app.addRegion('Box', [0.2, 0.2, 0.5, 0.5]);
  await app.callCamera('unplug');
  await expect(app.getHeading('No device')).toBeVisible();
  await app.callCamera('plug');
  expect(parseTemperature((await app.readRegion('B1')).avg)).toBe(74.6);
});

test('foil and tape give the true temperature of a metal bar within 0.5 °C', async ({ app }) => {
  const { foil, tape, bar } = SCENES.fuseBoard.landmarks;
  await app.openWithManualClock();
  for (const landmark of [foil, tape, bar]) await app.addRegion('Box', getLandmarkBox(landmark));

  await app.clickButtons(/^Conditions/, 'Find emissivity', 'Foil in B1');
  await app.getOption('B3').click();
  await app.getOption('Tape in B2').click();
  await app.clickButtons('Apply to B3');

  const readError = async () => Math.abs(parseTemperature((await app.readRegion('B3')).avg) - bar.tempC);
  await expect.poll(readError).toBeLessThanOrEqual(0.5);
});

test('a solved emissivity cannot be applied while the contact temperature is being edited', async ({
  app,
}) => {
  await app.openFrame(UNIFORM_FRAME);
  await app.addRegion('Spot', [0.3, 0.3]);
  await app.clickButtons(/^Conditions/, 'Find emissivity');
  await app.submitField('Reflected temperature (°C)', '20');
  await app.submitField('Thermometer reading (°C)', '65');
  await expect(app.getByTestId('found-emissivity')).toHaveText('ε 0.63');

  await app.getField('Thermometer reading (°C)').fill('70');

  await expect(app.getButton('Apply to S1')).toBeHidden();
});
