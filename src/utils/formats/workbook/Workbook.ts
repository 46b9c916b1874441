import { utils, write, type CellObject } from 'xlsx';
import type { Formatter } from '../../i18n/Formatter';
import { shownTemperature } from '../../thermal/units';

/** A string is always stored as text, never as a formula. */
export type Cell = string | number | CellObject;

export interface Sheet {
  readonly name: string;
  readonly rows: Cell[][];
  /** In characters. */
  readonly columnWidths?: readonly number[];
}

/** Builds numeric cells rounded like the display, and a text cell for out-of-range values. */
export function createTemperatureCellBuilder({ t, unit }: Formatter): (celsius: number | null) => Cell {
  const outOfRange = t('common.outOfRange');
  return (celsius) =>
    celsius === null ? outOfRange : { t: 'n', v: shownTemperature(unit, celsius), z: '0.0' };
}

/** XLSX readers decode `_x0041_` as `A`, and SheetJS does not escape that pattern. */
function escapeCell(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : cell;
}

function sanitizeSheetName(name: string): string {
  return name
    .replace(/[\\/?*[\]:'\u0000-\u001f]/g, '_')
    .slice(0, 31)
    .trim();
}

/** Sheet names must be unique within 31 characters. Region sheets are, since they start with the ID. */
export function encodeWorkbook(sheets: readonly Sheet[]): Uint8Array {
  const book = utils.book_new();
  for (const { name, rows, columnWidths } of sheets) {
    const sheet = utils.aoa_to_sheet(rows.map((row) => row.map(escapeCell)));
    sheet['!cols'] = columnWidths?.map((wch) => ({ wch }));
    utils.book_append_sheet(book, sheet, sanitizeSheetName(name));
  }
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer);
}
