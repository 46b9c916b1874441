import type { Formatter } from '../../i18n/Formatter';
import type { Scene } from '../../imaging/Scene';
import { isReliable, type Conditions } from '../../thermal/Conditions';
import { deltaT } from '../../thermal/deltaT';
import type { RegionStatistics } from '../../thermal/measure';
import type { Reading } from '../../thermal/Reading';
import type { Statistics } from '../../thermal/Statistics';
import { numberCell, outOfRangeCell, readingCell } from './cells';
import { markup, type Markup } from './markup';

/** Never rounded to none or to all, when it is neither. */
function outOfRangeShare({ t, quantity }: Formatter, { pixels, outOfRangePixels }: Statistics): string {
  const percent = (100 * outOfRangePixels) / pixels;
  const bound = percent < 0.1 ? '<' : percent > 99.9 && percent < 100 ? '>' : '';
  const shown = { '<': 0.1, '>': 99.9, '': percent }[bound];
  return t('reports.pdf.shareOfPixels', { share: bound + quantity(shown, 1, '%') });
}

function emissivityCell(format: Formatter, { emissivity }: Conditions): Markup {
  return numberCell(format.number(emissivity, 2), isReliable(emissivity));
}

/** One pixel has one value, which stands in the middle column. */
function spotCells(format: Formatter, reading: Reading, conditions: Conditions): Markup {
  return markup`${emissivityCell(format, conditions)}<td></td>${readingCell(format, reading, conditions)}<td></td>`;
}

function areaCells(format: Formatter, area: Statistics, conditions: Conditions): Markup[] {
  return [
    emissivityCell(format, conditions),
    readingCell(format, area.min.reading, conditions),
    readingCell(format, area.avg, conditions, outOfRangeShare(format, area)),
    readingCell(format, area.max.reading, conditions),
  ];
}

export function regionTable(format: Formatter, { measurement, setup }: Scene): Markup {
  const { t } = format;
  const reference = measurement.regions.find(({ region }) => region.id === setup.referenceId);
  const noDelta = reference ? markup`<td colspan="2"></td>` : null;

  function deltaCells(own: RegionStatistics): Markup | Markup[] {
    if (!reference) return [];
    const delta = deltaT(own, measurement, setup.referenceId);
    if (!delta) return markup`<td colspan="2" class="muted">${t('reports.pdf.reference')}</td>`;
    const reliable = [own, reference].every(({ thermometer }) =>
      isReliable(thermometer.conditions.emissivity),
    );
    return [delta.avgK, delta.maxK].map((kelvin) =>
      kelvin === null ? outOfRangeCell(format) : numberCell(format.delta(kelvin), reliable),
    );
  }

  function regionRow(own: RegionStatistics): Markup {
    const { id, name, type } = own.region;
    const { conditions } = own.thermometer;
    const cells =
      type === 'spot' ? spotCells(format, own.max.reading, conditions) : areaCells(format, own, conditions);
    return markup`<tr><th class="mark">${id}</th><th>${name || t(`reports.pdf.${type}`)}</th>${cells}${deltaCells(own)}</tr>`;
  }

  const heads = (
    keys: readonly ('min' | 'avg' | 'max' | 'deltaAvg' | 'deltaMax')[],
    kind: string,
  ): Markup[] => keys.map((key) => markup`<td class="${kind}">${t(`reports.pdf.${key}`)}</td>`);
  return markup`<table class="regions">
    <thead><tr>
      <th class="mark"></th><th>${t('reports.pdf.region')}</th><td class="emissivity">ε</td>
      ${heads(['min', 'avg', 'max'], 'reading')}${heads(reference ? ['deltaAvg', 'deltaMax'] : [], 'delta')}
    </tr></thead>
    <tr><th></th><th>${t('reports.pdf.wholePicture')}</th>${areaCells(format, measurement.frame, setup.conditions)}${noDelta}</tr>
    <tr><th class="mark">+</th><th>${t('reports.pdf.centre')}</th>${spotCells(format, measurement.centre.reading, setup.conditions)}${noDelta}</tr>
    ${measurement.regions.map(regionRow)}
  </table>`;
}
