import type { Formatter } from '../../i18n/Formatter';
import { markup, type Markup } from './markup';
import type { CameraFacts } from './ReportContent';

/** Labels with their values; one that was left empty is left out. */
export function factList(facts: readonly (readonly [label: string, value: string])[]): Markup {
  return markup`<dl>${facts.map(([label, value]) => value !== '' && markup`<dt>${label}</dt><dd>${value}</dd>`)}</dl>`;
}

export function unverifiedNote({ t }: Formatter, cameras: readonly CameraFacts[]): Markup | null {
  if (cameras.every(({ settingsVerified }) => settingsVerified)) return null;
  return markup`<p class="warn">${t('reports.pdf.unverified')}</p>`;
}
