import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  REPORT_FORMAT,
  reportTextSchema,
  type Report,
  type ReportText,
} from '../../utils/formats/report/Report';
import { AppError, asAppError } from '../../utils/ports/AppError';
import { createMirroredRecords } from '../../utils/storage/MirroredRecords';
import { getPdfDirectory, REPORTS_DIRECTORY } from '../../utils/storage/reportPaths';
import type { Store } from '../Store';
import type { ReportDependencies } from './ReportDependencies';

interface ReportsState {
  /** Sorted by `updatedAt`, descending. */
  readonly reports: readonly Report[];
  readonly unreadableCount: number;
  readonly loadError: AppError | null;
}

interface ReportsActions {
  load(): Promise<void>;
  findReport(id: string): Report | undefined;
  /** Throws if no report has this `id`. */
  getReport(id: string): Report;
  /** Adds the report, or replaces its text. */
  saveText(id: string, text: ReportText): Promise<void>;
  updateReport(id: string, changes: Partial<Omit<Report, keyof ReportText>>): Promise<void>;
  deletePdf(id: string): Promise<void>;
  /** Deletes the local report only. */
  removeReport(id: string): Promise<void>;
  removeCapture(captureId: string): Promise<void>;
}

export type ReportsStore = Store<ReportsState, ReportsActions>;

const NEW_REPORT_FIELDS = {
  version: 1,
  pdf: null,
  printedVersion: null,
  uploadedVersion: null,
  uploadState: 'local',
  remoteKey: null,
  link: null,
} as const;

function hasSameText(a: ReportText, b: ReportText): boolean {
  return JSON.stringify(reportTextSchema.parse(a)) === JSON.stringify(reportTextSchema.parse(b));
}

export function createReportsStore(
  { services }: ReportDependencies,
  onRemove: (id: string) => Promise<void>,
): ReportsStore {
  const { files, records, phone } = services;
  const repository = createMirroredRecords({
    files,
    records,
    name: REPORTS_DIRECTORY,
    format: REPORT_FORMAT,
    onRemove,
  });
  const store = createStore<ReportsState>(() => ({ reports: [], unreadableCount: 0, loadError: null }));
  const writeMutex = new Mutex();

  const findReport: ReportsActions['findReport'] = (id) =>
    store.getState().reports.find((report) => report.id === id);
  const excludeReport = (id: string): Report[] =>
    store.getState().reports.filter((report) => report.id !== id);
  const findReportsContaining = (captureId: string): Report[] =>
    store.getState().reports.filter(({ items }) => items.some((item) => item.captureId === captureId));

  function getReport(id: string): Report {
    const report = findReport(id);
    if (!report) throw new AppError('app/unexpected');
    return report;
  }

  function setReports(reports: Report[]): void {
    store.setState({ reports: reports.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)) });
  }

  /** Calls `buildReport` inside the mutex, so concurrent updates cannot overwrite each other. */
  const saveReport = (buildReport: () => Report): Promise<void> =>
    writeMutex.runExclusive(async () => {
      const report = buildReport();
      await repository.save(report);
      setReports([report, ...excludeReport(report.id)]);
    });

  const updateReport: ReportsActions['updateReport'] = (id, changes) =>
    saveReport(() => ({ ...getReport(id), ...changes }));

  return {
    ...store,
    findReport,
    getReport,
    updateReport,

    async load() {
      try {
        const { values, unreadable } = await repository.load();
        setReports(
          values.map((report) =>
            report.uploadState === 'uploading' ? { ...report, uploadState: 'failed' } : report,
          ),
        );
        store.setState({ unreadableCount: unreadable.length, loadError: null });
      } catch (error) {
        store.setState({ loadError: asAppError(error) });
      }
    },

    saveText: (id, text) =>
      saveReport(() => {
        const existing = findReport(id);
        if (existing && hasSameText(existing, text)) return existing;
        const revision = (existing?.revision ?? 0) + 1;
        return {
          ...NEW_REPORT_FIELDS,
          ...existing,
          ...text,
          id,
          revision,
          updatedAt: phone.now().toISOString(),
        };
      }),

    async deletePdf(id) {
      await files.remove(getPdfDirectory(id));
      await updateReport(id, { pdf: null });
    },

    removeReport: (id) =>
      writeMutex.runExclusive(async () => {
        await repository.remove(id);
        setReports(excludeReport(id));
      }),

    async removeCapture(captureId) {
      // Throwing keeps the capture's tombstone, so the next start replays the deletion.
      const { loadError } = store.getState();
      if (loadError) throw loadError;
      for (const { id } of findReportsContaining(captureId)) {
        // The PDF still contains the deleted capture's image.
        await files.remove(getPdfDirectory(id));
        await saveReport(() => {
          const report = getReport(id);
          const items = report.items.filter((item) => item.captureId !== captureId);
          return { ...report, items, pdf: null, revision: report.revision + 1 };
        });
      }
    },
  };
}
