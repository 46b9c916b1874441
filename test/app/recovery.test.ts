import { capturePhoto, listCaptures, readCentre, withEmissivity } from './support/actions';
import { restartApp, startApp } from './support/startApp';

async function overwriteRecord(app, { id }, text) {
  await app.records.set(`captures/${id}`, text);
  await app.files.write(`captures/${id}/record.json`, Buffer.from(text));
}

test('a wiped key-value store is rebuilt from the files, including edits', async () => {
  const app = await startApp();
  const photo = await capturePhoto(app);
  const edited = await app.album.editCapture(photo.id, { ...withEmissivity(photo, 0.5), tags: ['Roof'] });
  app.records.valuesByKey.clear();

  expect(listCaptures(await restartApp(app))).toEqual([edited]);
  expect([...app.records.valuesByKey.keys()]).toEqual([`captures/${photo.id}`]);
});

test('a corrupt index entry is restored from record.json', async () => {
  const app = await startApp();
  const photo = await capturePhoto(app);
  await app.records.set(`captures/${photo.id}`, '{"version":1,');
  expect(listCaptures(await restartApp(app))).toEqual([photo]);
});

describe.each([
  { problem: 'damaged', text: '{"version":1,"kind":"photo"}' },
  { problem: 'damaged', text: 'null' },
  { problem: 'newer', text: '{"version":2}' },
])('the record $text', ({ problem, text }) => {
  test(`is reported as ${problem} while the other captures open`, async () => {
    const app = await startApp();
    const unreadablePhoto = await capturePhoto(app);
    const intactPhoto = await capturePhoto(app);
    await overwriteRecord(app, unreadablePhoto, text);

    const restarted = await restartApp(app);

    expect(restarted.album.getState()).toMatchObject({
      captures: [intactPhoto],
      unreadable: [{ id: unreadablePhoto.id, problem }],
    });
  });

  test('keeps its files unchanged', async () => {
    const app = await startApp();
    await overwriteRecord(app, await capturePhoto(app), text);
    const expectedFiles = new Map(app.files.chunksByPath);
    await restartApp(app);
    expect(app.files.chunksByPath).toEqual(expectedFiles);
  });
});

test('a corrupt raw file gives an error instead of a reading', async () => {
  const app = await startApp();
  const photo = await capturePhoto(app);
  await app.files.write(`captures/${photo.id}/frames.bin`, new Uint8Array(5000).fill(7));
  await expect(readCentre(app, photo)).rejects.toMatchObject({ code: 'capture/damaged' });
});
