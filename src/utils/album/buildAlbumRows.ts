import { groups } from 'd3-array';
import { startOfDay } from 'date-fns/startOfDay';
import type { Capture } from '../formats/Capture';

export type AlbumRow = { readonly key: string } & (
  { readonly day: Date } | { readonly captures: readonly Capture[] }
);

/** Returns one heading row per day, followed by rows of up to `columnCount` captures. */
export function buildAlbumRows(captures: readonly Capture[], columnCount: number): AlbumRow[] {
  const rows: AlbumRow[] = [];
  for (const [day, dayCaptures] of groups(captures, ({ createdAt }) => startOfDay(createdAt).getTime())) {
    rows.push({ key: String(day), day: new Date(day) });
    for (let startIndex = 0; startIndex < dayCaptures.length; startIndex += columnCount) {
      rows.push({
        key: dayCaptures[startIndex].id,
        captures: dayCaptures.slice(startIndex, startIndex + columnCount),
      });
    }
  }
  return rows;
}
