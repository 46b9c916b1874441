import { Mutex } from 'async-mutex';
import { format as formatDate } from 'date-fns/format';
import { findUniqueFileName, createExportPath } from '../utils/export/exportPaths';
import { writeMp4 } from '../utils/export/writeMp4';
import { writeZip, type FileContent } from '../utils/export/writeZip';
import type { Capture } from '../utils/formats/Capture';
import { buildCurveSheets } from '../utils/formats/workbook/buildCurveSheets';
import type { Metadata } from '../utils/formats/workbook/buildMetadataSheet';
import { buildPixelSheets } from '../utils/formats/workbook/buildPixelSheets';
import { encodeWorkbook, type Sheet } from '../utils/formats/workbook/Workbook';
import type { PictureMaker } from '../utils/imaging/PictureMaker';
import type { Scene } from '../utils/imaging/Scene';
import { pictureSize } from '../utils/imaging/viewport';
import { reportProgress, type Progress } from '../utils/ports/Progress';
import type { Services } from '../utils/ports/Services';
import { CAPTURES_DIRECTORY } from '../utils/storage/capturePaths';
import type { Curve } from '../utils/thermal/Curve';
import type { Size } from '../utils/thermal/Frame';
import type { AlbumStore } from './album';
import type { NoticesStore } from './notices';
import type { RecordingStore } from './recording';
import type { SettingsStore } from './settings';

/** Exports files in the current language and unit. `share*` methods display progress and errors. */
export interface Exporter {
  /** Shares a photo as JPEG, a video as MP4 and a log as XLSX; multiple captures as one ZIP. */
  shareCaptures(captures: readonly Capture[]): Promise<void>;
  sharePicture(photo: Capture, scene: Scene): Promise<void>;
  sharePixels(photo: Capture, scene: Scene): Promise<void>;
  shareCurves(metadata: Metadata, curves: readonly Curve[]): Promise<void>;
  /** Encodes the MP4 on first use and caches it. */
  getMp4Uri(video: Capture, progress: Progress): Promise<string>;
}

const MIME_TYPES = {
  jpg: 'image/jpeg',
  mp4: 'video/mp4',
  zip: 'application/zip',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const PICTURE_LONG_EDGE = 1280;

interface ExportFile {
  readonly baseName: string;
  readonly extension: keyof typeof MIME_TYPES;
  readonly content: FileContent;
}

interface Dependencies {
  readonly album: AlbumStore;
  readonly notices: NoticesStore;
  readonly recording: RecordingStore;
  readonly settings: SettingsStore;
  readonly pictures: PictureMaker;
}

const getCaptureBaseName = ({ createdAt }: Capture): string =>
  `thermal_${formatDate(createdAt, 'yyyyMMdd_HHmmss')}`;

export function createExporter(
  services: Services,
  { album, notices, recording, settings, pictures }: Dependencies,
): Exporter {
  const { files, phone, sharing } = services;
  const encoderMutex = new Mutex();
  const getCurrentBaseName = (): string => `thermal_${formatDate(phone.now(), 'yyyyMMdd_HHmm')}`;

  function exportWorkbook(sheets: Sheet[]): ExportFile {
    return { baseName: getCurrentBaseName(), extension: 'xlsx', content: encodeWorkbook(sheets) };
  }

  function exportPicture(photo: Capture, scene: Scene): ExportFile {
    const content = pictures.jpeg(scene, settings.getState().format, pictureSize(scene, PICTURE_LONG_EDGE));
    return { baseName: getCaptureBaseName(photo), extension: 'jpg', content };
  }

  function ensureMp4(video: Capture, progress: Progress): Promise<string> {
    const { format } = settings.getState();
    const path = `${CAPTURES_DIRECTORY}/${video.id}/${getCaptureBaseName(video)}_${format.language}_${format.unit}.mp4`;
    return encoderMutex.runExclusive(async () => {
      if ((await files.size(path)) === null) {
        const reader = await album.openReader(video);
        const drawScene = (scene: Scene, size: Size): Uint8Array => pictures.rgba(scene, format, size);
        const releaseWakeLock = phone.keepAwake();
        await writeMp4({ ...services, video, reader, drawScene }, path, progress).finally(releaseWakeLock);
      }
      return path;
    });
  }

  async function exportCapture(capture: Capture, progress: Progress): Promise<ExportFile> {
    if (capture.kind === 'photo') return exportPicture(capture, await album.readScene(capture));
    if (capture.kind === 'video')
      return {
        baseName: getCaptureBaseName(capture),
        extension: 'mp4',
        content: await ensureMp4(capture, progress),
      };
    return exportWorkbook(
      buildCurveSheets(capture, await album.readCurves(capture), settings.getState().format),
    );
  }

  async function exportZip(captures: readonly Capture[], { report, signal }: Progress): Promise<ExportFile> {
    const baseName = getCurrentBaseName();
    const path = await createExportPath(files, phone.now(), baseName, 'zip');
    const names = new Set<string>();
    await writeZip(files, path, async (add) => {
      for (const [index, capture] of captures.entries()) {
        const progress: Progress = {
          signal,
          report: (fraction) => report((index + fraction) / captures.length),
        };
        await reportProgress(progress, 0);
        const file = await exportCapture(capture, progress);
        const name = findUniqueFileName(file.baseName, file.extension, names);
        names.add(name);
        await add(name, file.content);
      }
    });
    return { baseName, extension: 'zip', content: path };
  }

  async function exportAndShare(
    exportFile: (progress: Progress) => ExportFile | Promise<ExportFile>,
  ): Promise<void> {
    async function writeAndShare(progress: Progress): Promise<void> {
      const { baseName, extension, content } = await exportFile(progress);
      await reportProgress(progress, 1);
      const path =
        typeof content === 'string'
          ? content
          : await createExportPath(files, phone.now(), baseName, extension);
      if (typeof content !== 'string') await files.write(path, content);
      // Not awaited: the promise resolves only when the user returns from the target app.
      sharing.share(path, MIME_TYPES[extension]).catch(notices.showError);
    }
    if (!(await recording.confirmStop())) return;
    await notices.runTask(settings.getState().format.t('album.preparing'), writeAndShare, {
      cancellable: true,
    });
  }

  return {
    shareCaptures: (captures) =>
      exportAndShare((progress) =>
        captures.length === 1 ? exportCapture(captures[0], progress) : exportZip(captures, progress),
      ),
    sharePicture: (photo, scene) => exportAndShare(() => exportPicture(photo, scene)),
    sharePixels: (photo, scene) =>
      exportAndShare(() => exportWorkbook(buildPixelSheets(photo, scene, settings.getState().format))),
    shareCurves: (metadata, curves) =>
      exportAndShare(() => exportWorkbook(buildCurveSheets(metadata, curves, settings.getState().format))),
    getMp4Uri: async (video, progress) => files.uri(await ensureMp4(video, progress)),
  };
}
