import type { CaptureHeader } from '../formats/Capture';
import {
  FRAME_HEADER_BYTES,
  decodeFrame,
  getFrameLength,
  decodeHeader,
  decodeHeaderLength,
  PREAMBLE_BYTES,
  decodeTimestamp,
} from '../formats/rawFile';
import { AppError } from '../ports/AppError';
import type { Files } from '../ports/Files';
import { clamp } from '../thermal/clamp';
import type { Frame, VisibleFrame } from '../thermal/Frame';
import { getDataPath } from './capturePaths';
import { openVisibleFrames } from './openVisibleFrames';

export interface StoredFrame {
  readonly frame: Frame;
  readonly visible: VisibleFrame | null;
  /** Relative to the capture's first frame. */
  readonly elapsedMs: number;
}

export interface CaptureReader {
  readonly header: CaptureHeader;
  /** Excludes a truncated last frame. */
  readonly frameCount: number;
  readonly durationMs: number;
  readFrame(index: number): Promise<StoredFrame>;
  /** Returns the index of the last frame at or before `elapsedMs`. */
  findFrameIndex(elapsedMs: number): Promise<number>;
}

/** Throws `capture/empty` if the file has no complete frame. */
export async function openCaptureReader(files: Files, id: string): Promise<CaptureReader> {
  const path = getDataPath(id, 'frames');
  const size = (await files.size(path)) ?? 0;
  if (size < PREAMBLE_BYTES) throw new AppError('capture/empty');
  const framesOffset = PREAMBLE_BYTES + decodeHeaderLength(await files.readRange(path, 0, PREAMBLE_BYTES));
  if (size < framesOffset) throw new AppError('capture/empty');
  const header = decodeHeader(await files.readRange(path, PREAMBLE_BYTES, framesOffset - PREAMBLE_BYTES));
  const frameLength = getFrameLength(header.device);
  let lastIndex = Math.floor((size - framesOffset) / frameLength) - 1;
  if (lastIndex < 0) throw new AppError('capture/empty');

  const readTimestamp = async (index: number): Promise<number> =>
    decodeTimestamp(await files.readRange(path, framesOffset + index * frameLength, FRAME_HEADER_BYTES));
  const firstTsMs = await readTimestamp(0);
  const readElapsedMs = async (index: number): Promise<number> => (await readTimestamp(index)) - firstTsMs;
  // Power loss can leave zero-filled blocks at the end of the file.
  while (lastIndex > 0 && (await readTimestamp(lastIndex)) === 0) lastIndex--;
  const durationMs = await readElapsedMs(lastIndex);
  const readVisibleFrame = await openVisibleFrames(files, id);

  return {
    header,
    frameCount: lastIndex + 1,
    durationMs,

    async readFrame(index) {
      const frame = decodeFrame(
        await files.readRange(path, framesOffset + index * frameLength, frameLength),
        header.device,
      );
      return { frame, visible: await readVisibleFrame(frame.tsMs), elapsedMs: frame.tsMs - firstTsMs };
    },

    /** Interpolation search, with bisection as a fallback. Near-uniform timestamps need about two reads. */
    async findFrameIndex(elapsedMs) {
      if (elapsedMs >= durationMs) return lastIndex;
      let low = { index: 0, ms: 0 };
      let high = { index: lastIndex, ms: durationMs };
      for (let probeCount = 0; high.index - low.index > 1; probeCount++) {
        const fraction = probeCount < 6 ? (elapsedMs - low.ms) / (high.ms - low.ms) : 0.5;
        const index = clamp(
          low.index + Math.floor(fraction * (high.index - low.index)),
          low.index + 1,
          high.index - 1,
        );
        const probe = { index, ms: await readElapsedMs(index) };
        if (probe.ms <= elapsedMs) low = probe;
        else high = probe;
      }
      return low.index;
    },
  };
}
