import type { ReportText } from '../../utils/formats/report/Report';
import type { Stores } from '../createStores';

/** Describes how deleting `captureIds` affects reports and drafts. Empty if none contains them. */
export function formatDeletionWarning(
  { reports, reportDrafts, settings }: Stores,
  captureIds: readonly string[],
): string {
  const { t } = settings.getState().format;
  const isAffected = ({ items }: ReportText): boolean =>
    items.some(({ captureId }) => captureIds.includes(captureId));
  const savedReports = reports.getState().reports.filter(isAffected);
  const drafts = reportDrafts.getState().drafts.filter(isAffected);
  const reportIds = new Set([...savedReports, ...drafts].map(({ id }) => id));
  if (reportIds.size === 0) return '';
  const warning = t('reports.inUse.removed', { count: reportIds.size });
  return savedReports.some(({ remoteKey }) => remoteKey)
    ? `${warning} ${t('reports.inUse.uploaded')}`
    : warning;
}
