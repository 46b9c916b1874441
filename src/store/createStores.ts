import { removeOldExports } from '../utils/export/exportPaths';
import type { PictureMaker } from '../utils/imaging/PictureMaker';
import { pictureSize } from '../utils/imaging/viewport';
import type { Phone } from '../utils/ports/Phone';
import type { Services } from '../utils/ports/Services';
import { createCaptureRepository } from '../utils/storage/CaptureRepository';
import { createAlbumStore, type AlbumStore } from './album';
import { createConnectionStore, type ConnectionStore } from './connection';
import { createExporter, type Exporter } from './exporter';
import { limitSuperResolution } from './limitSuperResolution';
import { createLiveStore, type LiveStore } from './live';
import { createLiveCurvesStore, type LiveCurvesStore } from './liveCurves';
import { createNoticesStore, type NoticesStore } from './notices';
import { createRecordingStore, type RecordingStore } from './recording';
import { createReportStores, type ReportStores } from './reports/createReportStores';
import { createSettingsStore, type SettingsStore } from './settings';
import { syncPreferences } from './syncPreferences';

export interface Stores extends ReportStores {
  readonly phone: Phone;
  readonly notices: NoticesStore;
  readonly settings: SettingsStore;
  readonly connection: ConnectionStore;
  readonly live: LiveStore;
  readonly liveCurves: LiveCurvesStore;
  readonly album: AlbumStore;
  readonly recording: RecordingStore;
  readonly exporter: Exporter;
}

const PREVIEW_LONG_EDGE = 720;

/** Resolves after settings and reports have loaded. The camera and the album start concurrently. */
export async function createStores(services: Services, pictures: PictureMaker): Promise<Stores> {
  const { phone } = services;
  const notices = createNoticesStore();
  const settings = createSettingsStore(services, notices);
  const connection = createConnectionStore(services);
  const live = createLiveStore(services, connection);
  syncPreferences(live.instrument, settings, connection);

  const { loadReports, removeCapture, ...reportStores } = createReportStores({
    services,
    settings,
    notices,
    pictures,
    findCapture: (id) => album.findCapture(id),
    confirmStopRecording: () => recording.confirmStop(),
    readScene: (capture) => album.readScene(capture),
  });
  const captures = createCaptureRepository({
    ...services,
    onRemove: removeCapture,
    newId: phone.newId,
    drawPreview: (scene) =>
      pictures.jpeg(scene, settings.getState().format, pictureSize(scene, PREVIEW_LONG_EDGE)),
  });
  const album: AlbumStore = createAlbumStore(captures, notices);
  const recording: RecordingStore = createRecordingStore(services, {
    album,
    connection,
    instrument: live.instrument,
    notices,
    settings,
  });
  limitSuperResolution(live.instrument, recording, notices);
  const liveCurves = createLiveCurvesStore(services, live.instrument, connection);
  const exporter = createExporter(services, { album, notices, recording, settings, pictures });

  await settings.load();
  void connection.connect();
  await loadReports();
  void album.load();
  removeOldExports(services.files, phone.now()).catch(notices.showError);
  return {
    phone,
    notices,
    settings,
    connection,
    live,
    liveCurves,
    album,
    recording,
    exporter,
    ...reportStores,
  };
}
