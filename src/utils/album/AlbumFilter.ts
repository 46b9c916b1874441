import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Capture, CaptureKind } from '../formats/Capture';
import { normalizeTag } from './tags';

/** A number selects the month that starts at that epoch timestamp, in milliseconds. */
export type Period = 'today' | 'yesterday' | 'week' | number;

/** A null field matches every capture. */
export interface AlbumFilter {
  readonly date: Period | null;
  readonly tag: string | null;
  readonly kind: CaptureKind | null;
}

export const NO_FILTER: AlbumFilter = { date: null, tag: null, kind: null };

const getMonthStart = ({ createdAt }: Capture): number => startOfMonth(createdAt).getTime();

export function listPeriods(captures: readonly Capture[]): Period[] {
  return ['today', 'yesterday', 'week', ...new Set(captures.map(getMonthStart))];
}

function isInPeriod(period: Period, capture: Capture, now: Date): boolean {
  if (typeof period === 'number') return getMonthStart(capture) === period;
  const daysAgo = differenceInCalendarDays(now, capture.createdAt);
  return { today: daysAgo === 0, yesterday: daysAgo === 1, week: daysAgo < 7 }[period];
}

export function filterCaptures(
  captures: readonly Capture[],
  { date, tag, kind }: AlbumFilter,
  now: Date,
): Capture[] {
  const tagKey = tag === null ? null : normalizeTag(tag);
  return captures.filter(
    (capture) =>
      (kind === null || capture.kind === kind) &&
      (tagKey === null || capture.tags.some((captureTag) => normalizeTag(captureTag) === tagKey)) &&
      (date === null || isInPeriod(date, capture, now)),
  );
}
