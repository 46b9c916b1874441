import { bisectRight } from 'd3-array';
import { decodeRows } from '../formats/numberRows';
import type { Files } from '../ports/Files';
import type { VisibleFrame } from '../thermal/Frame';
import { getDataPath } from './capturePaths';
import { readOptionalFile } from './readOptionalFile';

/** Timestamp, offset and length. */
const COLUMN_COUNT = 3;

/**
 * Returns a reader for the visible frame at a timestamp. It returns the same object for repeated reads of one
 * frame, so the JPEG is decoded once.
 */
export async function openVisibleFrames(
  files: Files,
  id: string,
): Promise<(tsMs: number) => Promise<VisibleFrame | null>> {
  const rows = decodeRows(await readOptionalFile(files, getDataPath(id, 'visible-index')), COLUMN_COUNT);
  const timestamps = rows.filter((_, index) => index % COLUMN_COUNT === 0);
  let cachedFrame: VisibleFrame | null = null;

  return async (targetTsMs) => {
    if (timestamps.length === 0) return null;
    const [tsMs, offset, length] = rows.subarray(
      Math.max(0, bisectRight(timestamps, targetTsMs) - 1) * COLUMN_COUNT,
    );
    if (cachedFrame?.tsMs !== tsMs) {
      cachedFrame = { tsMs, jpeg: await files.readRange(getDataPath(id, 'visible'), offset, length) };
    }
    return cachedFrame;
  };
}
