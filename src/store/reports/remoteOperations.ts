import { checkOutdated } from '../../utils/formats/report/Report';
import { AppError, asAppError } from '../../utils/ports/AppError';
import type { Install, ReportService, ShareLink } from '../../utils/ports/ReportService';
import { createInstallRepository } from '../../utils/storage/InstallRepository';
import type { EnsurePdf } from './pdfBuilder';
import type { ReportDependencies } from './ReportDependencies';
import type { ReportOperation, ReportStep } from './ReportJob';
import type { ReportsStore } from './reports';

/** The only operations in the app that make network requests. */
export function createRemoteOperations(
  { services, settings, notices, findCapture }: ReportDependencies,
  reports: ReportsStore,
  ensurePdf: EnsurePdf,
): Record<'upload' | 'copyLink' | 'removeUpload', ReportOperation> {
  const { files, network, phone, reportService } = services;
  const installs = createInstallRepository(services);

  async function requireServer(): Promise<ReportService> {
    if (!reportService) throw new AppError('upload/no-server');
    if (!(await network.isOnline())) throw new AppError('upload/offline');
    return reportService;
  }

  function confirmUpload(question: 'firstUpload' | 'oldLink'): Promise<boolean> {
    const { t } = settings.getState().format;
    return notices.requestConfirmation({
      title: t(`reports.${question}.title`),
      message: t(`reports.${question}.message`),
      confirm: t('reports.actions.upload'),
    });
  }

  /** The install is created after consent to the first upload, so its existence records that consent. */
  async function findOrCreateInstall(): Promise<Install | undefined> {
    return (await installs.find()) ?? ((await confirmUpload('firstUpload')) ? installs.create() : undefined);
  }

  async function requestLink(id: string, reportStep: ReportStep): Promise<ShareLink> {
    const server = await requireServer();
    reportStep('linking');
    try {
      const install = await installs.find();
      const { remoteKey } = reports.getReport(id);
      if (!install || !remoteKey) throw new AppError('upload/missing');
      const link = await server.link(install, remoteKey);
      await reports.updateReport(id, { link });
      return link;
    } catch (error) {
      if (asAppError(error).code === 'upload/missing') {
        await reports.updateReport(id, { uploadState: 'local', uploadedVersion: null, link: null });
      }
      throw error;
    }
  }

  const upload: ReportOperation = async (id, reportStep) => {
    const server = await requireServer();
    const install = await findOrCreateInstall();
    if (!install) return;
    const { path, contentVersion } = await ensurePdf(id, reportStep);
    const pdf = await files.read(path);

    reportStep('uploading', 0);
    await reports.updateReport(id, { uploadState: 'uploading', remoteKey: `${install.id}_${id}` });
    try {
      const { remoteKey } = await server.upload(install, id, pdf, (fraction) =>
        reportStep('uploading', fraction),
      );
      await reports.updateReport(id, {
        uploadState: 'uploaded',
        uploadedVersion: contentVersion,
        remoteKey,
        link: null,
      });
    } catch (error) {
      await reports.updateReport(id, { uploadState: 'failed' });
      throw error;
    }
    if (settings.getState().deleteAfterUpload) await reports.deletePdf(id);
    await copyLink(id, reportStep);
  };

  const copyLink: ReportOperation = async (id, reportStep) => {
    const report = reports.getReport(id);
    if (checkOutdated(report, findCapture).upload) {
      if (await confirmUpload('oldLink')) await upload(id, reportStep);
      return;
    }
    const { link } = report;
    const { shareUrl, expiresAt } =
      link && new Date(link.expiresAt) > phone.now() ? link : await requestLink(id, reportStep);
    await phone.copyText(shareUrl);
    notices.showInfo(({ t, dateTime }) => t('reports.linkCopied', { until: dateTime(new Date(expiresAt)) }));
  };

  const removeUpload: ReportOperation = async (id, reportStep) => {
    const { remoteKey } = reports.getReport(id);
    if (!remoteKey) return;
    const server = await requireServer();
    reportStep('deleting');
    const install = await installs.find();
    if (!install) throw new AppError('storage/read-failed');
    // Clear `link` first: if the response is lost, the report stays listed but its link is invalid.
    await reports.updateReport(id, { link: null });
    await server.remove(install, remoteKey);
  };

  return { upload, copyLink, removeUpload };
}
