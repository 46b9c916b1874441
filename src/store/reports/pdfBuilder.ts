import { parseISO } from 'date-fns/parseISO';
import { getContentVersion, type Report, type ReportItem } from '../../utils/formats/report/Report';
import type { PrintedItem } from '../../utils/formats/report/ReportContent';
import { reportHtml } from '../../utils/formats/report/reportHtml';
import type { Formatter } from '../../utils/i18n/Formatter';
import { pictureSize } from '../../utils/imaging/viewport';
import { AppError } from '../../utils/ports/AppError';
import { getPdfPath } from '../../utils/storage/reportPaths';
import type { ReportDependencies } from './ReportDependencies';
import type { ReportStep } from './ReportJob';
import type { ReportsStore } from './reports';

/** About 170 dpi on the page and 100 KB per image. */
const PICTURE_LONG_EDGE = 1024;

/** Returns the path of an up-to-date PDF for report `id`, printing it if necessary. */
export type EnsurePdf = (
  id: string,
  reportStep: ReportStep,
) => Promise<{ path: string; contentVersion: string }>;

export function createPdfBuilder(dependencies: ReportDependencies, reports: ReportsStore): EnsurePdf {
  const { services, settings, pictures, findCapture, readScene } = dependencies;
  const { files, printer } = services;

  async function drawItem(
    { captureId, comment }: ReportItem,
    itemNumber: number,
    format: Formatter,
  ): Promise<PrintedItem> {
    const throwUnreadable = (cause?: unknown): never => {
      throw new AppError('report/capture-unreadable', { cause, detail: String(itemNumber) });
    };
    const capture = findCapture(captureId) ?? throwUnreadable();
    const scene = await readScene(capture).catch(throwUnreadable);
    return {
      scene,
      comment,
      jpeg: pictures.jpeg(scene, format, pictureSize(scene, PICTURE_LONG_EDGE)),
      camera: capture.device,
      takenAt: new Date(capture.createdAt),
      fromVideo: capture.kind !== 'photo',
    };
  }

  async function printReport(report: Report, format: Formatter, reportStep: ReportStep): Promise<Uint8Array> {
    if (report.items.length === 0) throw new AppError('report/empty');
    const items: PrintedItem[] = [];
    for (const item of report.items) {
      reportStep('drawing', items.length / report.items.length);
      // Drawing is synchronous, so yield to the event loop between images.
      await new Promise((resolve) => setTimeout(resolve, 0));
      items.push(await drawItem(item, items.length + 1, format));
    }
    reportStep('printing');
    return printer.print(reportHtml({ ...report, date: parseISO(report.date), items }, format));
  }

  return async function ensurePdf(id, reportStep): ReturnType<EnsurePdf> {
    const report = reports.getReport(id);
    const { format } = settings.getState();
    const contentVersion = getContentVersion(report, findCapture);
    const locale = `${format.language} ${format.unit}`;
    const { pdf, printedVersion } = report;
    if (printedVersion === contentVersion && pdf?.locale === locale && (await files.size(pdf.path))) {
      return { path: pdf.path, contentVersion };
    }

    const bytes = await printReport(report, format, reportStep);
    const path = getPdfPath(report);
    // Clear `pdf` in the record before writing, so a partially written file is never referenced.
    await reports.deletePdf(id);
    await files.write(path, bytes);
    await reports.updateReport(id, { pdf: { path, locale }, printedVersion: contentVersion });
    const changedDuringPrint = getContentVersion(reports.getReport(id), findCapture) !== contentVersion;
    return changedDuringPrint ? ensurePdf(id, reportStep) : { path, contentVersion };
  };
}
