import { formatDeletionWarning } from '../../src/store/reports/formatDeletionWarning';
import { checkOutdated } from '../../src/utils/formats/report/Report';
import {
  answerDialogs,
  capturePhoto,
  getToastText,
  listCaptures,
  readText,
  saveReport,
  withEmissivity,
} from './support/actions';
import { flushPromises, restartApp, startApp } from './support/startApp';

const WEEK_MS = 7 * 86_400_000;

let app;
let photo;
let reportId;

const getReport = () => app.reports.findReport(reportId);
const runAction = (action) => app.reportJobs.runAction(action, reportId);
const editPhoto = () => app.album.editCapture(photo.id, withEmissivity(photo, 0.5));
const readUploadedText = () => [...app.server.pdfs.values()].map((bytes) => Buffer.from(bytes)).join();
const listLocalPdfs = () => app.files.listRecursively('reports').filter((path) => path.endsWith('.pdf'));

beforeEach(async () => {
  app = await startApp();
  photo = await capturePhoto(app);
  reportId = await saveReport(app, [photo]);
});

test('editing a capture marks its report’s PDF as outdated', async () => {
  await runAction('print');
  expect(checkOutdated(getReport(), app.album.findCapture).pdf).toBe(false);
  await editPhoto();
  expect(checkOutdated(getReport(), app.album.findCapture).pdf).toBe(true);
});

test('tagging a capture keeps its report’s PDF current', async () => {
  await runAction('print');
  await app.album.editCapture(photo.id, { tags: ['Roof'] });
  expect(checkOutdated(getReport(), app.album.findCapture).pdf).toBe(false);
});

test('the deletion warning for a capture counts an unsaved draft', () => {
  app.reportDrafts.beginDraft([photo.id]);
  expect(formatDeletionWarning(app, [photo.id])).toContain('removed from 2 reports');
});

test('sharing an outdated report prints it again first', async () => {
  await runAction('print');
  await editPhoto();
  await runAction('share');
  expect(await readText(app, app.sharedPaths[0])).toContain('74.6');
});

test('a title with path characters gives a safe file name', async () => {
  app.reportDrafts.updateDraft(reportId, { title: '../Łódź: 50% #2?' });
  await app.reportDrafts.saveDraft(reportId);
  await runAction('share');
  expect(app.sharedPaths).toEqual([`reports/${reportId}/pdf/Łódź_50_2_2027-03-04.pdf`]);
});

test('an unreadable capture is reported by its item number', async () => {
  await app.files.remove(`captures/${photo.id}/frames.bin`);
  await runAction('share');
  expect(getToastText(app)).toContain('Item 1 cannot be read.');
});

test('deleting a capture deletes the local PDF that contains it', async () => {
  await runAction('print');
  await app.album.remove(photo.id);
  expect(listLocalPdfs()).toEqual([]);
});

test('declining the first upload sends nothing', async () => {
  answerDialogs(app, false);
  await runAction('upload');
  expect(app.server.calls).toEqual([]);
});

test('a build without a server URL says so', async () => {
  app = await restartApp(app, { reportService: null });
  await runAction('upload');
  expect(getToastText(app)).toContain('has no report server');
});

describe('with every dialog confirmed', () => {
  let dialogTitles;

  beforeEach(() => {
    dialogTitles = answerDialogs(app, true);
  });

  test('an upload copies the share link', async () => {
    await runAction('upload');
    const installIdPattern = '[\\da-f]{8}-[\\da-f]{4}-8[\\da-f]{3}-[89ab][\\da-f]{3}-[\\da-f]{12}';
    expect(app.phone.clipboardText).toMatch(
      new RegExp(`^https://stand-in.local/r/${installIdPattern}_${reportId}$`),
    );
  });

  test('only the first upload asks for consent', async () => {
    await runAction('upload');
    await runAction('upload');
    expect(dialogTitles).toEqual(['Upload this report?']);
  });

  test('a double tap uploads once', async () => {
    await Promise.all([runAction('upload'), runAction('upload')]);
    expect(app.server.calls).toEqual(['upload', 'link']);
  });

  test.each([
    { mode: 'offline', expectedState: 'local', expectedMessage: 'You are offline.' },
    { mode: 'fail', expectedState: 'failed', expectedMessage: 'The server is unavailable' },
    { mode: 'timeOut', expectedState: 'failed', expectedMessage: 'did not respond for 30 seconds' },
  ])(
    'server mode $mode leaves the report $expectedState',
    async ({ mode, expectedState, expectedMessage }) => {
      app.server.mode = mode;
      await runAction('upload');
      expect(getReport().uploadState).toBe(expectedState);
      expect(getToastText(app)).toContain(expectedMessage);
    },
  );

  test('a failed upload can be retried', async () => {
    app.server.mode = 'fail';
    await runAction('upload');
    app.server.mode = 'work';
    await runAction('upload');
    expect(getReport().uploadState).toBe('uploaded');
  });

  test('a kill during an upload leaves the report failed', async () => {
    app.server.mode = 'hang';
    runAction('upload');
    while (app.server.calls.length === 0) await flushPromises();
    app = await restartApp(app);
    expect(getReport().uploadState).toBe('failed');
  });

  test.each([
    { ageMs: WEEK_MS - 1, expectedCalls: ['upload', 'link'] },
    { ageMs: WEEK_MS, expectedCalls: ['upload', 'link', 'link'] },
  ])(
    'copying a link that is $ageMs ms old makes the calls $expectedCalls',
    async ({ ageMs, expectedCalls }) => {
      await runAction('upload');
      app.clock.nowMs += ageMs;
      await runAction('copyLink');
      expect(app.server.calls).toEqual(expectedCalls);
    },
  );

  test('copying the link of an outdated upload asks, then uploads the current version', async () => {
    await runAction('upload');
    await editPhoto();
    await runAction('copyLink');
    expect(dialogTitles.at(-1)).toBe('The uploaded copy is out of date');
    expect(readUploadedText()).toContain('74.6');
  });

  test('the deletion warning for a capture mentions the uploaded copy', async () => {
    await runAction('upload');
    expect(formatDeletionWarning(app, [photo.id])).toMatch(/removed from 1 report\. An uploaded copy/);
  });

  test('deleting a report removes an upload whose response was lost', async () => {
    app.server.mode = 'loseReply';
    await runAction('upload');
    expect(app.server.pdfs.size).toBe(1);
    app.server.mode = 'work';
    await runAction('delete');
    expect(app.server.pdfs.size).toBe(0);
  });

  test('a failed remote delete keeps the report listed', async () => {
    await runAction('upload');
    app.server.mode = 'fail';
    await runAction('delete');
    expect(getReport()).toBeDefined();
    expect(getToastText(app)).toContain('The report was not deleted.');
  });

  test('a report that was never uploaded is deleted offline', async () => {
    app.server.mode = 'offline';
    await runAction('delete');
    expect(getReport()).toBeUndefined();
  });

  test('an upload can be deleted after the key-value store was wiped', async () => {
    await runAction('upload');
    app.records.valuesByKey.clear();
    app = await restartApp(app);
    answerDialogs(app, true);
    await runAction('delete');
    expect(app.server.pdfs.size).toBe(0);
  });

  describe('with "Delete local copy after upload"', () => {
    beforeEach(async () => {
      app.settings.updateSettings({ deleteAfterUpload: true });
      await runAction('upload');
    });

    test('only the PDF is removed', () => {
      expect(listLocalPdfs()).toEqual([]);
      expect(listCaptures(app)).toEqual([photo]);
      expect(getReport().items).toHaveLength(1);
    });

    test('Open rebuilds the PDF offline', async () => {
      app.server.mode = 'offline';
      await runAction('open');
      expect(await readText(app, app.openedPaths[0])).toContain('51.6');
    });
  });
});
