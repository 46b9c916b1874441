import { validateDraft } from '../../src/utils/formats/report/validateDraft';
import { capturePhoto, saveReport } from './support/actions';
import { flushPromises, restartApp, startApp } from './support/startApp';

const getErrors = (app, id) =>
  validateDraft(app.reportDrafts.getForm(id), app.settings.getState().format).errors;
const listItemIds = (app, id) => app.reportDrafts.getForm(id).items.map(({ captureId }) => captureId);
const createIds = (count) => Array.from({ length: count }, (_, index) => `capture-${index}`);

test('a new report has today’s date, a title and the last inspector', async () => {
  const app = await startApp();
  const previousId = app.reportDrafts.beginDraft(['a']);
  app.reportDrafts.updateDraft(previousId, { inspector: 'A. Kowalska', client: 'Nowak' });
  await app.reportDrafts.saveDraft(previousId);

  const form = app.reportDrafts.getForm(app.reportDrafts.beginDraft(['b']));

  expect(form).toMatchObject({
    title: 'Thermal inspection',
    date: '4 Mar 2027',
    inspector: 'A. Kowalska',
    client: '',
  });
});

test('a draft survives a restart', async () => {
  const app = await startApp();
  const id = app.reportDrafts.beginDraft(['a']);
  app.reportDrafts.setComment(id, 'a', 'Loose terminal');
  const { reportDrafts } = await restartApp(app);
  expect(reportDrafts.getForm(reportDrafts.getUnsavedReportId()).items).toEqual([
    { captureId: 'a', comment: 'Loose terminal' },
  ]);
});

test('a draft’s date stays valid after a language change', async () => {
  const app = await startApp();
  app.clock.nowMs = new Date(2027, 0, 8).getTime();
  const id = app.reportDrafts.beginDraft(['a']);
  app.settings.updateSettings({ language: 'pl' });
  await app.reportDrafts.saveDraft(id);
  expect(app.reports.getReport(id).date).toBe('2027-01-08');
});

test.each([
  { itemCount: 0, expectedSaved: false },
  { itemCount: 1, expectedSaved: true },
  { itemCount: 50, expectedSaved: true },
  { itemCount: 51, expectedSaved: false },
])('saving $itemCount items resolves to $expectedSaved', async ({ itemCount, expectedSaved }) => {
  const { reportDrafts } = await startApp();
  expect(await reportDrafts.saveDraft(reportDrafts.beginDraft(createIds(itemCount)))).toBe(expectedSaved);
});

test('a blank title is an error', async () => {
  const app = await startApp();
  const id = app.reportDrafts.beginDraft(['a']);
  app.reportDrafts.updateDraft(id, { title: '  ' });
  expect(getErrors(app, id)).toEqual({ title: 'Give the report a title.' });
});

test('an ambiguous date is an error that names both interpretations', async () => {
  const app = await startApp();
  const id = app.reportDrafts.beginDraft(['a']);
  app.reportDrafts.updateDraft(id, { date: '01/02/2027' });
  expect(getErrors(app, id).date).toContain('1 Feb 2027 or 2 Jan 2027');
});

test('items can be reordered', async () => {
  const app = await startApp();
  const id = app.reportDrafts.beginDraft(['a', 'b', 'c']);
  app.reportDrafts.moveItem(id, 2, 1);
  expect(listItemIds(app, id)).toEqual(['a', 'c', 'b']);
});

test('adding captures to an existing report skips duplicates', async () => {
  const app = await startApp();
  const savedId = await saveReport(app, [{ id: 'a' }, { id: 'b' }]);
  app.reportDrafts.transferItems(app.reportDrafts.beginDraft(['b', 'c']), savedId);
  expect(listItemIds(app, savedId)).toEqual(['a', 'b', 'c']);
});

test('a failed save keeps the draft', async () => {
  const app = await startApp();
  const id = app.reportDrafts.beginDraft(['a']);
  app.reportDrafts.updateDraft(id, { client: 'Nowak' });
  await flushPromises();
  app.faults.failWrites(() => true);
  expect(await app.reportDrafts.saveDraft(id)).toBe(false);
  expect((await restartApp(app)).reportDrafts.getForm(id).client).toBe('Nowak');
});

test('deleting a capture removes it from a draft', async () => {
  const app = await startApp();
  const photo = await capturePhoto(app);
  const id = app.reportDrafts.beginDraft([photo.id, 'b']);
  await app.album.remove(photo.id);
  expect(listItemIds(app, id)).toEqual(['b']);
});
