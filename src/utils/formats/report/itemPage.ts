import type { Formatter } from '../../i18n/Formatter';
import { unreliableNote } from './cells';
import { factList, unverifiedNote } from './facts';
import { markup, type Markup } from './markup';
import { pictureOf } from './pictureOf';
import { regionTable } from './regionTable';
import type { PrintedItem } from './ReportContent';

/** A longer comment is set in smaller type. */
const SHORT_COMMENT = 300;

export function itemPage(format: Formatter, item: PrintedItem, number: number, count: number): Markup {
  const { t } = format;
  const { scene, comment } = item;
  const { conditions } = scene.setup;
  const regionConditions = scene.measurement.regions.map(({ thermometer }) => thermometer.conditions);

  const capture = factList([
    [t('reports.pdf.taken'), format.dateTime(item.takenAt)],
    [t('reports.pdf.source'), item.fromVideo ? t('reports.pdf.firstFrame') : ''],
    [t('reports.pdf.camera'), item.camera.model],
    [t('reports.pdf.serial'), item.camera.serial ?? ''],
  ]);
  const surroundings = factList([
    [t('reports.pdf.emissivity'), format.number(conditions.emissivity, 2)],
    [t('reports.pdf.distance'), format.quantity(conditions.distanceM, 1, 'm')],
    [t('reports.pdf.reflected'), format.temperature(conditions.reflectedTempC)],
    [t('reports.pdf.air'), format.temperature(conditions.airTempC)],
    [t('reports.pdf.humidity'), format.quantity(conditions.humidityPct, 0, '%')],
  ]);
  const remarks = markup`<div>
    <h3>${t('reports.comment')}</h3>
    <p class="comment ${comment.length > SHORT_COMMENT && 'long'}">${comment}</p>
  </div>`;

  return markup`<h2>${t('reports.pdf.itemOf', { number, total: count })}</h2>
    <div class="evidence">
      <figure>${pictureOf(item)}</figure>
      <aside>${capture}<h3>${t('reports.pdf.conditions')}</h3><div class="conditions">${surroundings}</div></aside>
    </div>
    ${regionTable(format, scene)}
    <div class="notes">${unreliableNote(format, [conditions, ...regionConditions])}${unverifiedNote(format, [item.camera])}</div>
    ${comment !== '' && remarks}`;
}
