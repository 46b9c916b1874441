import { Mutex } from 'async-mutex';
import type { CaptureHeader } from '../formats/Capture';
import { encodeRow } from '../formats/numberRows';
import { encodeFrame, encodeHeader } from '../formats/rawFile';
import { encodeSamples } from '../formats/sampleFile';
import { AppError, asAppError } from '../ports/AppError';
import type { Appender, Files } from '../ports/Files';
import type { Sample } from '../thermal/Curve';
import type { Frame, VisibleFrame } from '../thermal/Frame';
import { getDataPath, type DataFile } from './capturePaths';

/** Appends in call order and stops at the first error, so only the end of a file can be truncated. */
export interface CaptureWriter {
  addFrame(frame: Frame): void;
  addSamples(samples: readonly Sample[]): void;
  addVisibleFrame(frame: VisibleFrame): void;
  getWriteError(): AppError | null;
  /** Flushes pending writes. Never rejects; check `getWriteError` afterwards. */
  close(): Promise<void>;
}

/** About 20 s of video. Bounds memory use when storage is slower than the stream. */
const MAX_PENDING_BYTES = 50e6;

export function createCaptureWriter(files: Files, id: string, header: CaptureHeader): CaptureWriter {
  const appenders = new Map<DataFile, Appender>();
  const queue = new Mutex();
  let writeError: AppError | null = null;
  let writeFailed = false;
  let pendingBytes = 0;
  let visibleOffset = 0;

  function recordError(error: unknown): void {
    writeFailed = true;
    writeError ??= asAppError(error, 'storage/write-failed');
  }

  function enqueueAppend(file: DataFile, bytes: Uint8Array): void {
    if (pendingBytes > MAX_PENDING_BYTES) writeError ??= new AppError('storage/write-failed');
    if (writeError) return;
    pendingBytes += bytes.length;
    void queue.runExclusive(async () => {
      if (writeFailed) return;
      try {
        const appender = appenders.get(file) ?? (await files.openAppender(getDataPath(id, file)));
        appenders.set(file, appender);
        await appender.append(bytes);
        pendingBytes -= bytes.length;
      } catch (error) {
        recordError(error);
      }
    });
  }

  enqueueAppend('frames', encodeHeader(header));
  return {
    addFrame: (frame) => enqueueAppend('frames', encodeFrame(frame)),
    addSamples: (samples) => enqueueAppend('samples', encodeSamples(samples)),
    addVisibleFrame({ jpeg, tsMs }) {
      enqueueAppend('visible', jpeg);
      enqueueAppend('visible-index', encodeRow([tsMs, visibleOffset, jpeg.length]));
      visibleOffset += jpeg.length;
    },
    getWriteError: () => writeError,
    close: () =>
      queue.runExclusive(async () => {
        for (const appender of appenders.values()) await appender.close().catch(recordError);
      }),
  };
}
