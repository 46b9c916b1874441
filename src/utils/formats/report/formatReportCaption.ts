import { parseISO } from 'date-fns/parseISO';
import type { Formatter } from '../../i18n/Formatter';
import type { Report } from './Report';

/** Formats client, date and item count, which distinguish reports with the same title. */
export function formatReportCaption({ client, date, items }: Report, format: Formatter): string {
  const parts = [client, format.date(parseISO(date)), format.t('reports.captures', { count: items.length })];
  return parts.filter(Boolean).join(' · ');
}
