import {
  capturePhoto,
  listCaptures,
  readCentre,
  readText,
  saveReport,
  withEmissivity,
} from './support/actions';
import { HOT_RAW } from './support/FakeCamera';
import { restartApp, startApp } from './support/startApp';

const INITIAL_READINGS = ['51.6 °C'];

const OPERATIONS = [
  {
    name: 'capture',
    runOperation: (app) => capturePhoto(app, { raw: HOT_RAW }),
    finalReadings: ['103.7 °C', '51.6 °C'],
  },
  {
    name: 'edit',
    runOperation: (app, photo) => app.album.editCapture(photo.id, withEmissivity(photo, 0.5)),
    finalReadings: ['74.6 °C'],
  },
  {
    name: 'copy',
    runOperation: (app, photo) => app.album.saveCopy(photo.id, withEmissivity(photo, 0.5)),
    finalReadings: ['51.6 °C', '74.6 °C'],
  },
  { name: 'delete', runOperation: (app, photo) => app.album.remove(photo.id), finalReadings: [] },
];

const FAILURE_MODES = [
  { mode: 'only write n fails', shouldFail: (index, failedIndex) => index === failedIndex },
  { mode: 'all writes from n fail', shouldFail: (index, failedIndex) => index >= failedIndex },
];

/** Returns the sorted centre readings. Throws if a capture's raw file or preview is incomplete. */
async function readAlbum(app) {
  const readings = [];
  for (const capture of listCaptures(app)) {
    JSON.parse(await readText(app, `captures/${capture.id}/preview-${capture.revision}.jpg`));
    readings.push(await readCentre(app, capture));
  }
  return readings.sort();
}

/** Runs the operation once per write that it makes, failing that write and restarting the app. */
async function runWithEachFailure(runOperation, shouldFail) {
  const outcomes = [];
  for (let failedIndex = 0; ; failedIndex++) {
    const app = await startApp();
    const photo = await capturePhoto(app);
    const reportId = await saveReport(app, [photo]);
    app.faults.failWrites((index) => shouldFail(index, failedIndex));
    await runOperation(app, photo).catch(app.notices.showError);
    const failureWasInjected = app.faults.writeCount > failedIndex;
    outcomes.push({ reportId, displayedReadings: await readAlbum(app), restarted: await restartApp(app) });
    if (!failureWasInjected) return outcomes;
  }
}

describe.each(FAILURE_MODES)('when $mode, for every n', ({ shouldFail }) => {
  test.each(OPERATIONS)(
    '$name is applied completely or not at all',
    async ({ runOperation, finalReadings }) => {
      const outcomes = await runWithEachFailure(runOperation, shouldFail);
      expect(outcomes.length).toBeGreaterThan(4);
      for (const { restarted } of outcomes) {
        expect([INITIAL_READINGS, finalReadings]).toContainEqual(await readAlbum(restarted));
        expect(restarted.album.getState().unreadable).toEqual([]);
        expect(await restarted.files.list('captures')).toHaveLength(listCaptures(restarted).length);
      }
    },
  );

  test.each(OPERATIONS)(
    '$name survives a restart once it is displayed',
    async ({ runOperation, finalReadings }) => {
      const outcomes = await runWithEachFailure(runOperation, shouldFail);
      const displayed = outcomes.filter(
        ({ displayedReadings }) => displayedReadings.join() === finalReadings.join(),
      );
      expect(displayed).not.toEqual([]);
      for (const { restarted } of displayed) expect(await readAlbum(restarted)).toEqual(finalReadings);
    },
  );

  test.each(OPERATIONS)(
    '$name is still consistent after the index is wiped',
    async ({ runOperation, finalReadings }) => {
      for (const { restarted } of await runWithEachFailure(runOperation, shouldFail)) {
        restarted.records.valuesByKey.clear();
        expect([INITIAL_READINGS, finalReadings]).toContainEqual(
          await readAlbum(await restartApp(restarted)),
        );
      }
    },
  );

  test('a report contains a capture exactly if the capture still exists', async () => {
    const deletePhoto = (app, photo) => app.album.remove(photo.id);
    for (const { restarted, reportId } of await runWithEachFailure(deletePhoto, shouldFail)) {
      expect(restarted.reports.getReport(reportId).items).toHaveLength(listCaptures(restarted).length);
    }
  });
});
