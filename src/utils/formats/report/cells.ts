import type { Formatter } from '../../i18n/Formatter';
import { isReliable, RELIABLE_EMISSIVITY, type Conditions } from '../../thermal/Conditions';
import type { Reading } from '../../thermal/Reading';
import { uncertaintyOf } from '../../thermal/uncertainty';
import { markup, type Markup } from './markup';

const UNRELIABLE_MARK = '*';

export function numberCell(text: string, reliable: boolean, aside = ''): Markup {
  const value = reliable
    ? markup`<span>${text}</span>`
    : markup`<span class="warn">${text}${UNRELIABLE_MARK}</span>`;
  return markup`<td>${value} <small>${aside}</small></td>`;
}

export function outOfRangeCell(format: Formatter, aside = ''): Markup {
  return markup`<td class="warn words">${format.t('common.outOfRange')} <small>${aside}</small></td>`;
}

/** A temperature with its ±, or the words for out of range with `whyNot`, by default the side. */
export function readingCell(
  format: Formatter,
  reading: Reading,
  conditions: Conditions,
  whyNot?: string,
): Markup {
  if (reading.kind === 'outOfRange')
    return outOfRangeCell(format, whyNot ?? format.t(`reports.pdf.${reading.side}`));
  const uncertainty = uncertaintyOf(reading, conditions);
  const plusMinus = uncertainty ? format.plusMinus(uncertainty.totalK) : '';
  return numberCell(format.reading(reading), isReliable(conditions.emissivity), plusMinus);
}

/** Explains the mark, on a page where any of these emissivities earns it. */
export function unreliableNote({ t, number }: Formatter, used: readonly Conditions[]): Markup | null {
  if (used.every(({ emissivity }) => isReliable(emissivity))) return null;
  const text = t('reports.pdf.unreliable', { limit: number(RELIABLE_EMISSIVITY, 2) });
  return markup`<p class="warn">${UNRELIABLE_MARK} ${text}</p>`;
}
