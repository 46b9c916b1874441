import { catalogue } from '../../src/utils/i18n/catalogue';
import { frameOf } from '../support/frames';
import { expect, test } from './support/fixtures';

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);

const polishStrings = new Set(listStrings(catalogue('pl')));
const englishOnlyStrings = new Set(listStrings(catalogue('en')).filter((text) => !polishStrings.has(text)));

async function expectPolishScreen(page, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  const lines = (await page.locator('#root').innerText()).split('\n');
  expect(lines.filter((line) => englishOnlyStrings.has(line))).toEqual([]);
}

test('check 10: switching to Polish translates every screen, including the Guide', async ({ app, page }) => {
  await app.openWithManualClock('scene=wall');
  await app.clickButtons('Menu', 'Settings');
  await app.getOption('Polski').click();

  const steps = [
    { buttons: [], expectedText: 'Domyślna emisyjność' },
    { buttons: ['Wstecz', 'Zrób zdjęcie'], expectedText: 'Zapisano zdjęcie' },
    { buttons: ['Wykres'], expectedText: 'Analiza' },
    { buttons: ['Wstecz', 'Album'], expectedText: 'Zaznacz' },
    { buttons: [/^Zdjęcie,/], expectedText: 'Zapisz kopię' },
    { buttons: ['Wstecz', 'Wstecz', 'Menu', 'Kamera'], expectedText: 'Połączono' },
    { buttons: ['Raporty'], expectedText: 'Nie ma jeszcze raportów' },
    { buttons: ['Nowy raport'], expectedText: 'Wykonawca' },
    { buttons: ['Wstecz', 'Wstecz', 'Poradnik'], expectedText: 'Podłączanie' },
    { buttons: [/^Emisyjność/], expectedText: 'Własne ciepło czy odbicie?' },
  ];
  for (const { buttons, expectedText } of steps) {
    await app.clickButtons(...buttons);
    await expectPolishScreen(page, expectedText);
  }
});

test.describe('on a Polish system', () => {
  test.use({ locale: 'pl-PL' });

  test('readings use a decimal comma by default', async ({ app }) => {
    await app.openFrame(frameOf(18250));
    await expect(app.getByTestId('reading-centre')).toHaveText('11,5 °C');
  });
});
