import { CAPTURE_FORMAT, type Capture, type CaptureEdits, type CaptureHeader } from '../formats/Capture';
import { decodeCurves } from '../formats/sampleFile';
import type { Look } from '../imaging/Look';
import type { Scene } from '../imaging/Scene';
import { asAppError } from '../ports/AppError';
import type { Services } from '../ports/Services';
import type { Curve } from '../thermal/Curve';
import { CAPTURES_DIRECTORY, DATA_FILES, getDataPath, getPreviewPath } from './capturePaths';
import { openCaptureReader, type CaptureReader } from './CaptureReader';
import { createCaptureWriter, type CaptureWriter } from './CaptureWriter';
import { readFirstScene } from './readFirstScene';
import { createMirroredRecords, type UnreadableRecord } from './MirroredRecords';
import { readOptionalFile } from './readOptionalFile';

/** Writes data files before the record, so every listed capture is complete. */
export interface CaptureRepository {
  /** Also recovers directories that have a complete frame but no record. */
  load(): Promise<{ captures: Capture[]; recoveredCount: number; unreadable: UnreadableRecord[] }>;
  /** Close the writer, then call `finishCapture` to create the record. */
  beginCapture(header: CaptureHeader): { id: string; writer: CaptureWriter };
  /** `finalLook` replaces the display settings that the capture started with. */
  finishCapture(id: string, finalLook?: Look): Promise<Capture>;
  editCapture(capture: Capture, edits: Partial<CaptureEdits>): Promise<Capture>;
  /** The copy gets byte-identical duplicates of the data files. */
  copyPhoto(photo: Capture, edits: CaptureEdits): Promise<Capture>;
  remove(id: string): Promise<void>;
  openReader(capture: Capture): Promise<CaptureReader>;
  /** Measures the first frame with the record's settings. */
  readScene(capture: Capture): Promise<Scene>;
  readCurves(capture: Capture): Promise<Curve[]>;
  getPreviewUri(capture: Capture): Promise<string>;
}

interface Dependencies extends Pick<Services, 'files' | 'records'> {
  readonly newId: () => string;
  readonly drawPreview: (scene: Scene) => Uint8Array;
  readonly onRemove?: (id: string) => Promise<void>;
}

/** Builds a record from the raw file alone. Used for photos, recordings and crash recovery. */
function createRecord(id: string, { header, durationMs }: CaptureReader): Capture {
  return { ...header, id, revision: 1, durationMs, note: '', tags: [] };
}

function serializeImageSettings({ setup, look, span }: Capture): string {
  return JSON.stringify([setup, look, span]);
}

export function createCaptureRepository(dependencies: Dependencies): CaptureRepository {
  const { files, records, newId, drawPreview, onRemove } = dependencies;
  const captureRecords = createMirroredRecords({
    files,
    records,
    name: CAPTURES_DIRECTORY,
    format: CAPTURE_FORMAT,
    onRemove,
  });
  /** Captures started by this process. `load` must not recover them while they are being written. */
  const activeIds = new Set<string>();
  const openReader = ({ id }: Pick<Capture, 'id'>): Promise<CaptureReader> => openCaptureReader(files, id);

  async function commitCapture(capture: Capture, reader: CaptureReader): Promise<Capture> {
    await files.write(getPreviewPath(capture), drawPreview(await readFirstScene(capture, reader)));
    await captureRecords.save(capture);
    return capture;
  }

  async function recoverCapture(id: string): Promise<Capture> {
    const reader = await openReader({ id });
    const capture = createRecord(id, reader);
    // On a full disk, list it without a stored record so that it can be opened or deleted.
    return commitCapture(capture, reader).catch(() => capture);
  }

  return {
    openReader,
    remove: captureRecords.remove,

    async load() {
      const { values, unreadable, orphanIds } = await captureRecords.load();
      const recovered: Capture[] = [];
      for (const id of orphanIds.filter((orphanId) => !activeIds.has(orphanId))) {
        try {
          recovered.push(await recoverCapture(id));
        } catch (error) {
          const { code } = asAppError(error);
          const record: UnreadableRecord = { id, problem: code === 'capture/newer' ? 'newer' : 'damaged' };
          if (code === 'capture/empty') {
            await files.remove(`${CAPTURES_DIRECTORY}/${id}`).catch(() => unreadable.push(record));
          } else {
            unreadable.push(record);
          }
        }
      }
      return { captures: [...values, ...recovered], recoveredCount: recovered.length, unreadable };
    },

    beginCapture(header) {
      const id = newId();
      activeIds.add(id);
      return { id, writer: createCaptureWriter(files, id, header) };
    },

    async finishCapture(id, finalLook) {
      const reader = await openReader({ id });
      const capture = createRecord(id, reader);
      const look = finalLook ?? capture.look;
      return commitCapture({ ...capture, look, span: look.lockedSpan ?? capture.span }, reader);
    },

    async editCapture(capture, edits) {
      const edited = { ...capture, ...edits };
      if (serializeImageSettings(edited) === serializeImageSettings(capture)) {
        await captureRecords.save(edited);
        return edited;
      }
      edited.revision += 1;
      await commitCapture(edited, await openReader(capture));
      // The edit is committed. If removal fails, the old preview is deleted with its capture.
      await files.remove(getPreviewPath(capture)).catch(() => {});
      return edited;
    },

    copyPhoto(photo, edits) {
      const id = newId();
      // Recovery would rebuild an interrupted copy from the raw header, without `edits`.
      return captureRecords.createAtomically(id, async () => {
        for (const file of DATA_FILES) {
          const bytes = await readOptionalFile(files, getDataPath(photo.id, file));
          if (bytes.length > 0) await files.write(getDataPath(id, file), bytes);
        }
        return commitCapture({ ...photo, ...edits, id, revision: 1 }, await openReader({ id }));
      });
    },

    readScene: async (capture) => readFirstScene(capture, await openReader(capture)),

    async readCurves({ id, setup, durationMs }) {
      const curves = decodeCurves(await readOptionalFile(files, getDataPath(id, 'samples')), setup.regions);
      // After a crash, samples can extend past the last complete frame or end in zero-filled rows.
      return curves.map(({ region, samples }) => ({
        region,
        samples: samples.filter(({ second }, index) => second >= index && second * 1000 <= durationMs),
      }));
    },

    getPreviewUri: (capture) => files.uri(getPreviewPath(capture)),
  };
}
