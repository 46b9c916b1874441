import { execFileSync } from 'node:child_process';
import which from 'which';
import { readWorkbook } from '../support/readWorkbook';
import { parseTemperature } from './support/AppPage';
import { expect, test } from './support/fixtures';

/** Records at 5 fps, which keeps the files small. */
async function recordSeconds(app, startButton, seconds) {
  await app.clickButtons(startButton);
  await app.getButton('Stop').waitFor();
  await app.emitFrames(seconds * 5, 200);
}

async function openPlayback(app, page) {
  await app.clickButtons('Stop', 'Album', /^Actions: Video/);
  await page.getByRole('menuitem', { name: 'Analyse' }).click();
}

test('check 5: unplugging at 15 s saves a 15 s video and shows a toast', async ({ app }) => {
  await app.openWithManualClock();
  await recordSeconds(app, 'Record', 15);
  await app.callCamera('unplug');
  await app.emitFrames(25, 200);

  await expect(app.getToast()).toHaveText('The camera was disconnected. Video saved (0:15).');
  await expect(app.getHeading('No device')).toBeVisible();
  await app.clickButtons('Album');
  await expect(app.getByTestId('capture')).toHaveText('Video 0:15');
});

test('check 6: 60 s with a box give 60 curve points and a sheet of 60 rows', async ({ app, page }) => {
  await app.openWithManualClock();
  await app.addRegion('Box', [0.4, 0.4, 0.6, 0.6]);
  await app.clickButtons('Curve');
  await app.callCamera('stopTimer');
  const initialCount = Number((await page.getByText(/^Time · /).textContent()).match(/\d+/));
  await app.emitFrames(60 - initialCount, 1000);
  await expect(page.getByText('Time · 60 samples')).toBeVisible();

  const { name, bytes } = await app.downloadFile('Export to Excel');
  const [header, ...rows] = (await readWorkbook(bytes)).B1;
  expect(name).toMatch(/^thermal_\d{8}_\d{4}\.xlsx$/);
  expect(header).toEqual(['Time (s)', 'Min (°C)', 'Max (°C)', 'Avg (°C)']);
  expect(rows).toHaveLength(60);
});

test('check 7: scrubbing to 10 s moves the frame and the curve cursor together', async ({ app, page }) => {
  await app.openWithManualClock();
  await recordSeconds(app, 'Record', 20);
  await openPlayback(app, page);

  // A click lands on the slider's centre.
  await page.getByRole('slider', { name: 'Position' }).click();

  await expect(app.getByTestId('frame-time')).toHaveText('0:10');
  await expect(app.getByTestId('curve-cursor')).toHaveText('0:10');
  await expect(app.getByTestId('reading-max')).toHaveText(await app.getByTestId('curve-max').textContent());
});

test('a frame saved from playback opens in the Editor with the same digits', async ({ app, page }) => {
  await app.openWithManualClock();
  await recordSeconds(app, 'Record', 3);
  await openPlayback(app, page);
  await app.clickButtons('One second on');
  await expect(app.getByTestId('frame-time')).toHaveText('0:01');
  const playbackReadouts = await app.readReadouts();

  await app.clickButtons('Save frame as photo', 'Back', /^Photo,/);

  expect(await app.readReadouts()).toEqual(playbackReadouts);
});

test('a log exports the digits that playback shows', async ({ app }) => {
  await app.openWithManualClock('scene=floor');
  await app.clickButtons('Curve');
  await recordSeconds(app, 'Start log', 12);
  await app.clickButtons('Stop');
  await expect(app.getHeading('Log 0:12')).toBeVisible();
  await expect(app.getByTestId('curve-cursor')).toHaveText('0:00');
  const displayed = await Promise.all(
    ['min', 'max', 'avg'].map((name) => app.getByTestId(`curve-${name}`).textContent()),
  );

  const workbook = await readWorkbook((await app.downloadFile('Export to Excel')).bytes);

  expect(workbook['Whole picture'][1]).toEqual([0, ...displayed.map(parseTemperature)]);
});

test('the curve readings turn to dashes when the stream stalls', async ({ app }) => {
  await app.openLiveView();
  await app.clickButtons('Curve');
  await expect(app.getByTestId('curve-max')).toContainText('°C');
  await app.callCamera('stall');
  await expect(app.getByTestId('curve-max')).toHaveText('– –');
});

test('a recording can be stopped from the Album', async ({ app }) => {
  await app.openWithManualClock();
  await recordSeconds(app, 'Record', 2);
  await app.clickButtons('Album', 'Stop');
  await expect(app.getByTestId('capture')).toHaveText('Video 0:02');
});

test('a video is shared as an H.264 MP4 of the recorded duration', async ({ app, page }) => {
  test.skip(!which.sync('ffprobe', { nothrow: true }), 'ffprobe is not on PATH');
  await app.openWithManualClock();
  await recordSeconds(app, 'Record', 4);
  await app.clickButtons('Stop');
  await app.openNewestCapture();
  await expect(page.locator('video')).toBeVisible({ timeout: 60_000 });

  const { path } = await app.downloadFile('Share');

  const { streams, format } = JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_streams', '-show_format', path]),
  );
  expect(streams).toMatchObject([{ codec_name: 'h264', width: 480, height: 640 }]);
  expect(Math.abs(format.duration - 4)).toBeLessThan(0.25);
});
