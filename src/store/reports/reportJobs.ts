import { createStore } from 'zustand/vanilla';
import type { Store } from '../Store';
import { createPdfBuilder } from './pdfBuilder';
import type { ReportDependencies } from './ReportDependencies';
import type { ReportJob, ReportOperation } from './ReportJob';
import type { ReportsStore } from './reports';
import { createRemoteOperations } from './remoteOperations';

export type ReportAction = 'print' | 'open' | 'share' | 'upload' | 'copyLink' | 'delete';

/** Running jobs by report ID. */
type JobsState = Readonly<Partial<Record<string, ReportJob>>>;

interface JobsActions {
  /** Requests any confirmation and displays the result. Never rejects. */
  runAction(action: ReportAction, id: string): Promise<void>;
}

export type ReportJobsStore = Store<JobsState, JobsActions>;

export function createReportJobsStore(
  dependencies: ReportDependencies,
  reports: ReportsStore,
): ReportJobsStore {
  const { services, settings, notices, confirmStopRecording } = dependencies;
  const store = createStore<JobsState>(() => ({}));
  const ensurePdf = createPdfBuilder(dependencies, reports);
  const { upload, copyLink, removeUpload } = createRemoteOperations(dependencies, reports, ensurePdf);
  const lastQueued = new Map<string, { action: ReportAction; completion: Promise<void> }>();

  /** Does not await `openExternally`, which resolves only when the user returns to the app. */
  function createHandoffOperation(openExternally: (path: string) => Promise<void>): ReportOperation {
    return async (id, reportStep) => {
      if (!(await confirmStopRecording())) return;
      const { path } = await ensurePdf(id, reportStep);
      openExternally(path).catch(notices.showError);
    };
  }

  const operations: Record<ReportAction, ReportOperation> = {
    upload,
    copyLink,
    async print(id, reportStep) {
      await ensurePdf(id, reportStep);
    },
    open: createHandoffOperation((path) => services.pdfViewer.open(path)),
    share: createHandoffOperation((path) => services.sharing.share(path, 'application/pdf')),

    async delete(id, reportStep) {
      const { t } = settings.getState().format;
      const { title, remoteKey } = reports.getReport(id);
      const confirmed = await notices.requestConfirmation({
        title: t('reports.deleting.title', { title }),
        message: t(remoteKey ? 'reports.deleting.uploaded' : 'reports.deleting.local'),
        confirm: t('reports.actions.delete'),
        danger: true,
      });
      if (!confirmed) return;
      try {
        // Delete the remote copy first, so a failure leaves the report listed for a retry.
        await removeUpload(id, reportStep);
        await reports.removeReport(id);
        notices.showInfo(({ t }) => t('reports.deleting.done'));
      } catch (cause) {
        notices.showWarning(({ t, error }) => t('reports.deleting.failed', { reason: error(cause) }));
      }
    },
  };

  async function performAction(action: ReportAction, id: string): Promise<void> {
    let running = true;
    // Axios can emit progress events after the response.
    await operations[action](
      id,
      (step, fraction) => running && store.setState({ [id]: { step, fraction } }),
    ).catch(notices.showError);
    running = false;
    store.setState({ [id]: undefined });
  }

  return {
    ...store,

    /** Serializes the actions of one report, and deduplicates a repeated `action`. */
    runAction(action, id) {
      const previous = lastQueued.get(id);
      if (previous?.action === action) return previous.completion;
      const completion: Promise<void> = Promise.resolve(previous?.completion).then(async () => {
        await performAction(action, id);
        if (lastQueued.get(id)?.completion === completion) lastQueued.delete(id);
      });
      lastQueued.set(id, { action, completion });
      return completion;
    },
  };
}
