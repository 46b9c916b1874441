import { z } from 'zod';
import type { Capture } from '../Capture';
import type { RecordFormat } from '../RecordFormat';

/** The user-editable fields. */
export const reportTextSchema = z.object({
  title: z.string(),
  client: z.string(),
  site: z.string(),
  inspector: z.string(),
  date: z.iso.date(),
  items: z.array(z.object({ captureId: z.string(), comment: z.string() })),
});

const schema = reportTextSchema.extend({
  version: z.literal(1),
  id: z.string(),
  /** Incremented when a user-editable field changes. */
  revision: z.int(),
  updatedAt: z.iso.datetime(),
  /** The local PDF, if any. `locale` holds its language and unit. */
  pdf: z.object({ path: z.string(), locale: z.string() }).nullable(),
  /** The results of `getContentVersion` at the last print and the last successful upload. */
  printedVersion: z.string().nullable(),
  uploadedVersion: z.string().nullable(),
  uploadState: z.enum(['local', 'uploading', 'uploaded', 'failed']),
  /** Set before the first upload attempt, because a PUT can succeed while its response is lost. */
  remoteKey: z.string().nullable(),
  link: z.object({ shareUrl: z.string(), expiresAt: z.iso.datetime() }).nullable(),
});

export type Report = z.infer<typeof schema>;
export type ReportText = z.infer<typeof reportTextSchema>;
export type ReportItem = ReportText['items'][number];
export type FindCapture = (id: string) => Capture | undefined;

export const REPORT_FORMAT: RecordFormat<Report> = { version: 1, schema };

/**
 * Combines the revisions of the report and its captures. Staleness is derived from this value and never
 * stored, so a crash cannot leave an edited report marked as current.
 */
export function getContentVersion({ revision, items }: Report, findCapture: FindCapture): string {
  return [revision, ...items.map(({ captureId }) => findCapture(captureId)?.revision)].join('.');
}

export function checkOutdated(report: Report, findCapture: FindCapture): { pdf: boolean; upload: boolean } {
  const isOutdated = (contentVersion: string | null): boolean =>
    contentVersion !== null && contentVersion !== getContentVersion(report, findCapture);
  return { pdf: isOutdated(report.printedVersion), upload: isOutdated(report.uploadedVersion) };
}
