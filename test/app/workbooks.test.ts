import { regionOf } from '../support/frames';
import { capturePhoto, readSharedWorkbook, startRecording, stopRecording } from './support/actions';
import { HOT_RAW, SATURATED_RAW, WARM_RAW } from './support/FakeCamera';
import { startApp } from './support/startApp';

const findMetadataRow = (workbook, label) => workbook.Metadata.find(([firstCell]) => firstCell === label);

async function exportRecording(app) {
  const recording = await stopRecording(app);
  await app.exporter.shareCurves(recording, await app.album.readCurves(recording));
  return readSharedWorkbook(app);
}

async function exportPixels(app, frameOptions) {
  const photo = await capturePhoto(app, frameOptions);
  await app.exporter.sharePixels(photo, await app.album.readScene(photo));
  return readSharedWorkbook(app);
}

test('a region sheet has numeric rows of time, minimum, maximum and average', async () => {
  const app = await startApp();
  app.instrument.putRegion(regionOf('S1', [1, 1], { emissivity: 0.5 }));
  await startRecording(app);
  app.camera.emitFrames(1, { raw: HOT_RAW, intervalMs: 1000 });
  expect((await exportRecording(app)).S1).toEqual([
    ['Time (s)', 'Min (°C)', 'Max (°C)', 'Avg (°C)'],
    [0, 74.6, 74.6, 74.6],
    [1, 155.4, 155.4, 155.4],
  ]);
});

test('a second without a sample has empty cells', async () => {
  const app = await startApp();
  await startRecording(app);
  app.camera.emitFrames(1, { intervalMs: 2000 });
  expect((await exportRecording(app))['Whole picture'][2]).toEqual([1, null, null, null]);
});

test('field fault: saturation shown as a number (Excel)', async () => {
  const app = await startApp();
  app.instrument.putRegion(regionOf('B1', [0, 0, 5, 5]));
  await startRecording(app);
  app.camera.emitFrames(1, {
    raw: (x, y) => (x === 1 && y === 1 ? SATURATED_RAW : WARM_RAW),
    intervalMs: 1000,
  });
  expect((await exportRecording(app)).B1[2]).toEqual([1, 51.6, 'Out of range', 'Out of range']);
});

test('field fault: no solution becomes NaN or 0 K (Excel)', async () => {
  const app = await startApp();
  app.instrument.setConditions({ emissivity: 0.1 });
  const { Temperatures } = await exportPixels(app, { raw: 17482 });
  expect(new Set(Temperatures.flat())).toEqual(new Set(['Out of range']));
});

describe('region names', () => {
  const NAMES = { B1: 'L1/L2', B2: '=1+1', B3: 'Box', S1: 'box', S2: `<a> & "b" [c]'`, S3: '_x0041_' };
  let workbook;

  beforeEach(async () => {
    const app = await startApp();
    for (const [id, name] of Object.entries(NAMES)) app.instrument.putRegion(regionOf(id, [1, 1], { name }));
    await startRecording(app);
    workbook = await exportRecording(app);
  });

  test('give valid and unique sheet names', () => {
    expect(Object.keys(workbook).slice(0, 5)).toEqual([
      'B1 L1_L2',
      'B2 =1+1',
      'B3 Box',
      'S1 box',
      'S2 <a> & "b" _c__',
    ]);
  });

  test('stay text in the metadata sheet', () => {
    for (const [id, name] of Object.entries(NAMES)) expect(findMetadataRow(workbook, id)[1]).toBe(name);
  });
});

test('the metadata sheet has the start time with its offset, the device and the conditions', async () => {
  const app = await startApp({ cameraInfo: { settingsVerified: false } });
  app.instrument.setConditions({ distanceM: 2.5, reflectedTempC: -5 });
  await startRecording(app);
  expect(Object.fromEntries((await exportRecording(app)).Metadata)).toMatchObject({
    'Start time': expect.stringMatching(/^2027-03-04T14:05:00\.000[+-]\d\d:\d\d$/),
    Unit: '°C',
    Model: 'Fake camera',
    Check: 'Camera settings unverified',
    Emissivity: 0.95,
    'Distance (m)': 2.5,
    'Reflected temperature (°C)': -5,
  });
});

test('a workbook uses the selected language and unit', async () => {
  const app = await startApp();
  app.settings.updateSettings({ language: 'pl', unit: 'F' });
  app.instrument.setConditions({ emissivity: 1, distanceM: 0 });
  await startRecording(app);
  expect((await exportRecording(app))['Cały obraz']).toEqual([
    ['Czas (s)', 'Min. (°F)', 'Maks. (°F)', 'Śr. (°F)'],
    [0, 122, 122, 122],
  ]);
});

test('two exports in one minute get different file names', async () => {
  const app = await startApp();
  await exportPixels(app);
  await exportPixels(app);
  expect(await app.files.list('exports/20270304')).toEqual([
    'thermal_20270304_1405.xlsx',
    'thermal_20270304_1405_2.xlsx',
  ]);
});

test('pixel cells follow the displayed orientation', async () => {
  const app = await startApp();
  app.instrument.setLook({ orientation: { rotation: 90, mirrored: false } });
  const { Temperatures } = await exportPixels(app, {
    raw: (x, y) => (x === 2 && y === 3 ? HOT_RAW : WARM_RAW),
  });
  const expected = Array.from({ length: 16 }, () => Array(12).fill(51.6));
  expected[2][8] = 103.7;
  expect(Temperatures).toEqual(expected);
});
