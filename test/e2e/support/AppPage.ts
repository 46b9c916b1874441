import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

export const TEMPERATURE_PATTERN = /^−?\d+[.,]\d\s°[CF]$/;

export const parseTemperature = (text) => parseFloat(text.replace('−', '-').replace(',', '.'));

/** The page object for the app and its stand-in camera. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  async openApp(query = '') {
    await this.page.goto(`/?panel=hidden&${query}`);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Opens Live View on a stream that stays live but advances only 1 ms per frame, except in `emitFrames`. */
  async openWithManualClock(query = '') {
    await this.openLiveView(query);
    await this.callCamera('stopTimer');
    await this.page.evaluate(() => setInterval(() => window.standIn.emitFrames(1, 1), 200));
  }

  async openLiveView(query = '') {
    await this.openApp(query);
    await this.waitForReadings();
  }

  /** Opens Live View on a camera that repeats one frame dump. `fileName` encodes the frame size. */
  async openFrameDump(fileName, buffer) {
    await this.openApp('camera=none');
    const file = { name: fileName, mimeType: 'application/octet-stream', buffer };
    await this.page.getByTestId('stand-in-file').setInputFiles(file);
    await this.waitForReadings();
  }

  openFrame({ width, height, raw }) {
    return this.openFrameDump(`frame.${width}x${height}.bin`, Buffer.from(raw.buffer));
  }

  waitForReadings() {
    return expect(this.getByTestId('reading-centre')).toHaveText(TEMPERATURE_PATTERN);
  }

  callCamera(method, ...args) {
    return this.page.evaluate(([name, values]) => window.standIn[name](...values), [method, args]);
  }

  emitFrames(frameCount, intervalMs = 40) {
    return this.callCamera('emitFrames', frameCount, intervalMs);
  }

  /** Ignores the screens below the top of the navigation stack. */
  getByTestId(testId) {
    return this.page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getOption(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getToast() {
    return this.page.locator('#root').getByRole('status');
  }

  getThermalImage() {
    return this.getByTestId('thermal-image');
  }

  async clickButtons(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  /** The dev entry point maps Escape to Android's Back button. */
  closeSheet() {
    return this.page.keyboard.press('Escape');
  }

  async submitField(name, text) {
    await this.getField(name).fill(text);
    await this.getField(name).press('Enter');
  }

  async setCondition(name, text) {
    await this.clickButtons(/^Conditions/);
    await this.submitField(name, text);
    await this.closeSheet();
  }

  async selectToolOption(toolName, optionName) {
    await this.clickButtons(toolName);
    await this.getOption(optionName).click();
    await this.closeSheet();
  }

  /** Coordinates are fractions of the thermal image's width and height. */
  async dragOnImage([startX, startY, endX = startX, endY = startY]) {
    const { x, y, width, height } = await this.getThermalImage().boundingBox();
    await this.page.mouse.move(x + startX * width, y + startY * height);
    await this.page.mouse.down();
    await this.page.mouse.move(x + endX * width, y + endY * height, { steps: 3 });
    await this.page.mouse.up();
  }

  async addRegion(shapeName, coordinates) {
    await this.clickButtons('Measure', new RegExp(`^${shapeName} \\d/\\d$`));
    await this.dragOnImage(coordinates);
  }

  /** Returns the centre, minimum and maximum readouts as text. */
  async readReadouts() {
    await this.waitForReadings();
    return Promise.all(
      ['centre', 'min', 'max'].map((name) => this.getByTestId(`reading-${name}`).textContent()),
    );
  }

  /** Returns the text of a region's row in the statistics table. */
  async readRegion(regionId) {
    await this.clickButtons('Measure');
    const readCell = (name) => this.getByTestId(`${regionId}-${name}`).textContent();
    const row = { min: await readCell('min'), max: await readCell('max'), avg: await readCell('avg') };
    await this.closeSheet();
    return row;
  }

  async takePhoto() {
    await this.clickButtons('Take photo');
    await expect(this.getToast()).toHaveText('Photo saved');
  }

  async openNewestCapture() {
    await this.clickButtons('Album');
    await this.getByTestId('capture').first().click();
  }

  /** Clicks a button that shares a file, which the dev entry point turns into a download. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 90_000 }),
      this.clickButtons(buttonName),
    ]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, bytes: readFileSync(path) };
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }
}
