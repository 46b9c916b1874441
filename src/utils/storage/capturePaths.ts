import type { Capture } from '../formats/Capture';

export const CAPTURES_DIRECTORY = 'captures';

/** Immutable after the capture ends. */
export const DATA_FILES = ['frames', 'samples', 'visible', 'visible-index'] as const;
export type DataFile = (typeof DATA_FILES)[number];

export function getDataPath(id: string, file: DataFile): string {
  return `${CAPTURES_DIRECTORY}/${id}/${file}.bin`;
}

/** The name includes `revision`, so an edit never overwrites the current preview or hits a stale cache. */
export function getPreviewPath({ id, revision }: Capture): string {
  return `${CAPTURES_DIRECTORY}/${id}/preview-${revision}.jpg`;
}
