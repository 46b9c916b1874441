import { fromByteArray } from 'base64-js';
import type { Markup } from './markup';
import type { PrintedItem } from './ReportContent';

export function pictureOf({ jpeg }: PrintedItem): Markup {
  // Base 64 needs no escaping, which would read through megabytes once more.
  return { html: `<img alt="" src="data:image/jpeg;base64,${fromByteArray(jpeg)}">` };
}
