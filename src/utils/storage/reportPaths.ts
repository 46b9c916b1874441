import type { Report } from '../formats/report/Report';

export const REPORTS_DIRECTORY = 'reports';

/** Digits and Latin, Greek and Cyrillic letters, which are safe in file names and URIs. */
const FILE_NAME_WORDS = /[0-9A-Za-z\u00c0-\u024f\u0388-\u04ff]+/g;

export function getPdfDirectory(id: string): string {
  return `${REPORTS_DIRECTORY}/${id}/pdf`;
}

/** The file name contains `title` and `date`, because recipients see it. */
export function getPdfPath({ id, title, date }: Report): string {
  return `${getPdfDirectory(id)}/${[...(title.match(FILE_NAME_WORDS) ?? ['Kelvmark']), date].join('_')}.pdf`;
}
