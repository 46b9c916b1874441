import { takePhoto } from '../../../src/store/takePhoto';
import { readWorkbook } from '../../support/readWorkbook';
import { flushPromises } from './startApp';

const normalizeSpaces = (text) => text.replaceAll('\u00a0', ' ');

export const listCaptures = (app) => app.album.getState().captures;

export function getToastText(app) {
  const { toast } = app.notices.getState();
  return toast && normalizeSpaces(toast.formatMessage(app.settings.getState().format));
}

export function formatCentre(app, scene) {
  return normalizeSpaces(app.settings.getState().format.reading(scene.measurement.centre.reading));
}

export async function readCentre(app, capture) {
  return formatCentre(app, await app.album.readScene(capture));
}

export async function readText(app, path) {
  return Buffer.from(await app.files.read(path)).toString();
}

export async function readSharedWorkbook(app) {
  return readWorkbook(await app.files.read(app.sharedPaths.at(-1)));
}

/** Emits one frame, presses the shutter and returns the newest capture. */
export async function capturePhoto(app, frameOptions) {
  app.camera.emitFrames(1, frameOptions);
  await takePhoto(app);
  return listCaptures(app)[0];
}

/** The recording's first frame is the one emitted here. */
export async function startRecording(app, kind = 'video') {
  app.camera.emitFrames(1);
  await app.recording.start(kind);
  await flushPromises();
}

export async function stopRecording(app) {
  await app.recording.stop();
  return listCaptures(app)[0];
}

export function withEmissivity(capture, emissivity) {
  const { setup, look, span, note, tags } = capture;
  return { setup: { ...setup, conditions: { ...setup.conditions, emissivity } }, look, span, note, tags };
}

/** Answers every confirmation dialog with `confirmed`. Returns a live list of the dialogs' titles. */
export function answerDialogs(app, confirmed) {
  const titles = [];
  app.notices.subscribe(({ confirmation }) => {
    if (!confirmation) return;
    titles.push(confirmation.title);
    confirmation.answer(confirmed);
  });
  return titles;
}

export async function saveReport(app, captures) {
  const reportId = app.reportDrafts.beginDraft(captures.map(({ id }) => id));
  await app.reportDrafts.saveDraft(reportId);
  return reportId;
}
