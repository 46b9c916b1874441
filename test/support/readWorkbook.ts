import readExcelFile from 'read-excel-file/node';

/** Parses an XLSX file with a library other than the one that wrote it. Returns the rows by sheet name. */
export async function readWorkbook(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
