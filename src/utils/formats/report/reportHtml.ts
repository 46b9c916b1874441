import type { Formatter } from '../../i18n/Formatter';
import { itemPage } from './itemPage';
import { markup } from './markup';
import type { ReportContent } from './ReportContent';
import { REPORT_CSS } from './reportCss';
import { summaryPage } from './summaryPage';

/** A summary page, then one page an item. The document loads nothing from anywhere. */
export function reportHtml(report: ReportContent, format: Formatter): string {
  const { title, items } = report;
  const bodies = [
    summaryPage(format, report),
    ...items.map((item, i) => itemPage(format, item, i + 1, items.length)),
  ];
  const pages = bodies.map((body, i) => {
    const pageOf = format.t('reports.pdf.pageOf', { number: i + 1, total: bodies.length });
    return markup`<section>${body}<footer><span>${title}</span><span>Kelvmark · ${pageOf}</span></footer></section>`;
  });

  return markup`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
        <title>${title}</title>
        <style>${{ html: REPORT_CSS }}</style>
      </head>
      <body>${pages}</body>
    </html>`.html;
}
