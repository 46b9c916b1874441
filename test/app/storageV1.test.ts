// Every release must open test/fixtures/storage-v1. Never regenerate it; add a directory for a new version.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { decode } from 'jpeg-js';
import { checkOutdated } from '../../src/utils/formats/report/Report';
import { createInstallRepository } from '../../src/utils/storage/InstallRepository';
import { listCaptures, readCentre } from './support/actions';
import { createEnvironment, startApp } from './support/startApp';

const FIXTURE_DIRECTORY = 'test/fixtures/storage-v1';

let app;

beforeEach(async () => {
  const environment = createEnvironment();
  for (const relativePath of readdirSync(FIXTURE_DIRECTORY, { recursive: true })) {
    const path = join(FIXTURE_DIRECTORY, relativePath);
    if (statSync(path).isFile())
      await environment.files.write(relativePath.replaceAll(sep, '/'), readFileSync(path));
  }
  app = await startApp({ environment });
});

test('every capture is listed', () => {
  expect(listCaptures(app).map(({ kind }) => kind)).toEqual(['log', 'video', 'photo', 'photo']);
});

test('the edited photo keeps its emissivity, note and tags', async () => {
  const photo = listCaptures(app)[2];
  expect(photo).toMatchObject({ note: 'Zażółć gęślą jaźń', tags: ['Roof'] });
  expect(await readCentre(app, photo)).toBe('74.6 °C');
});

test('the dual-lens photo keeps its visible frame', async () => {
  const { visible } = await app.album.readScene(listCaptures(app)[3]);
  expect(decode(visible.jpeg)).toMatchObject({ width: 640, height: 480 });
});

test.each(['video', 'log'])('the %s keeps its samples', async (kind) => {
  const [curve] = await app.album.readCurves(listCaptures(app).find((capture) => capture.kind === kind));
  expect(curve.samples.map(({ avgC }) => avgC.toFixed(1))).toEqual(['103.7', '103.7', '103.7']);
});

test('the report is still uploaded and up to date', () => {
  const [report] = app.reports.getState().reports;
  expect(report).toMatchObject({ client: 'Nowak Bakery', uploadState: 'uploaded' });
  expect(checkOutdated(report, app.album.findCapture)).toEqual({ pdf: false, upload: false });
});

test('the draft keeps its unsaved change', () => {
  expect(app.reportDrafts.getState().drafts).toMatchObject([{ site: 'Mill Lane 4' }]);
});

test('the settings are loaded', () => {
  expect(app.settings.getState()).toMatchObject({ palette: 'lava', deleteAfterUpload: true });
});

test('an install record is loaded', async () => {
  const install = { version: 1, id: '00000000-0000-8000-8000-000000000000', secret: '0'.repeat(64) };
  await app.files.write(`install/${install.id}/record.json`, Buffer.from(JSON.stringify(install)));
  expect(await createInstallRepository(app).find()).toEqual(install);
});
