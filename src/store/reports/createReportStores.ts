import type { ReportDependencies } from './ReportDependencies';
import { createReportDraftsStore, type ReportDraftsStore } from './reportDrafts';
import { createReportJobsStore, type ReportJobsStore } from './reportJobs';
import { createReportsStore, type ReportsStore } from './reports';

export interface ReportStores {
  readonly reports: ReportsStore;
  readonly reportDrafts: ReportDraftsStore;
  readonly reportJobs: ReportJobsStore;
}

interface ReportLifecycle {
  /** Call before loading the album, which can replay an interrupted capture deletion. */
  loadReports(): Promise<void>;
  removeCapture(captureId: string): Promise<void>;
}

export function createReportStores(dependencies: ReportDependencies): ReportStores & ReportLifecycle {
  const reports = createReportsStore(dependencies, (id) => reportDrafts.discardDraft(id));
  const reportDrafts: ReportDraftsStore = createReportDraftsStore(dependencies, reports);
  return {
    reports,
    reportDrafts,
    reportJobs: createReportJobsStore(dependencies, reports),
    loadReports: () => reportDrafts.load().then(reports.load),
    removeCapture: (captureId) =>
      reportDrafts.removeCapture(captureId).then(() => reports.removeCapture(captureId)),
  };
}
