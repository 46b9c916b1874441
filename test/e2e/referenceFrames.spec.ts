import { hasReferenceData, readManifest, readReference } from '../support/referenceData';
import { expect, test } from './support/fixtures';

const formatExpected = (celsius) =>
  celsius === null ? 'Out of range' : `${celsius.toFixed(1).replace('-', '−')} °C`;

test('the readouts of every real frame match its manifest', async ({ app }) => {
  test.skip(!hasReferenceData, 'REFERENCE_DATA is not set');
  for (const { file, expected } of readManifest('frames')) {
    const [centre, wholeFrame] = expected[0].regions;
    await app.openFrameDump(file, readReference(`frames/${file}`));
    await expect(app.getByTestId('reading-centre'), file).toHaveText(formatExpected(centre.avg));
    await expect(app.getByTestId('reading-min'), file).toHaveText(formatExpected(wholeFrame.min));
    await expect(app.getByTestId('reading-max'), file).toHaveText(formatExpected(wholeFrame.max));
  }
});
