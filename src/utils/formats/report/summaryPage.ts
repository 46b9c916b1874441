import type { Formatter } from '../../i18n/Formatter';
import { CAMERA_ACCURACY } from '../../thermal/uncertainty';
import { readingCell, unreliableNote } from './cells';
import { factList, unverifiedNote } from './facts';
import { markup, type Markup } from './markup';
import { pictureOf } from './pictureOf';
import type { CameraFacts, PrintedItem, ReportContent } from './ReportContent';

const MOST_CAMERAS = 3;
const MOST_WITH_THUMBNAILS = 5;
const MOST_IN_ONE_COLUMN = 16;

const LOGO = markup`<svg viewBox="-50 -50 100 100"><circle r="38" fill="#232930"/><circle r="5.5" fill="#2fc7a1"/>
  <path d="M0-46.5V-18M0 46.5V18M-46.5 0H-18M46.5 0H18" stroke="#2fc7a1" stroke-width="7" stroke-linecap="round"/></svg>`;

function cameraNames({ t }: Formatter, cameras: readonly CameraFacts[]): string {
  const names = new Set(
    cameras.map(({ model, serial }) => (serial ? t('reports.pdf.withSerial', { model, serial }) : model)),
  );
  return names.size > MOST_CAMERAS ? t('reports.pdf.manyCameras') : [...names].join('; ');
}

function extremes(format: Formatter, items: readonly PrintedItem[]): Markup {
  const { t } = format;
  const withThumbnails = items.length <= MOST_WITH_THUMBNAILS;
  const rows = items.map((item, i) => {
    const { min, max } = item.scene.measurement.frame;
    return markup`<tr>
      <th class="mark">${i + 1}</th><th>${withThumbnails && pictureOf(item)}${format.dateTime(item.takenAt)}</th>
      ${[min, max].map(({ reading }) => readingCell(format, reading, item.scene.setup.conditions))}
    </tr>`;
  });
  const table = (body: Markup[]): Markup => markup`<table>
    <thead><tr>
      <th class="mark">${t('reports.pdf.number')}</th><th>${t('reports.pdf.taken')}</th>
      <td>${t('reports.pdf.min')}</td><td>${t('reports.pdf.max')}</td>
    </tr></thead>
    ${body}
  </table>`;

  if (items.length <= MOST_IN_ONE_COLUMN) return table(rows);
  const half = Math.ceil(rows.length / 2);
  return markup`<div class="halves">${table(rows.slice(0, half))}${table(rows.slice(half))}</div>`;
}

export function summaryPage(format: Formatter, report: ReportContent): Markup {
  const { t } = format;
  const cameras = report.items.map(({ camera }) => camera);
  const accuracy = t('reports.pdf.accuracyValue', {
    degrees: format.difference(CAMERA_ACCURACY.kelvin),
    share: format.quantity(100 * CAMERA_ACCURACY.share, 0, '%'),
  });
  const facts = factList([
    [t('reports.fields.client'), report.client],
    [t('reports.fields.site'), report.site],
    [t('reports.fields.inspector'), report.inspector],
    [t('reports.fields.date'), format.date(report.date)],
    [t('reports.pdf.camera'), cameraNames(format, cameras)],
    [t('reports.pdf.accuracy'), accuracy],
  ]);
  const used = report.items.map(({ scene }) => scene.setup.conditions);

  return markup`<header>${LOGO}<b>Kelvmark</b><span class="muted">${t('reports.pdf.kind')}</span></header>
    <div class="${report.items.length > MOST_IN_ONE_COLUMN && 'dense'}"><h1>${report.title}</h1>${facts}</div>
    <div><h3>${t('reports.pdf.extremes')}</h3>${extremes(format, report.items)}</div>
    <div class="notes">
      ${unreliableNote(format, used)}${unverifiedNote(format, cameras)}<p>${t('reports.pdf.method')}</p>
    </div>`;
}
