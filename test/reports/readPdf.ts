import { getDocumentProxy } from 'unpdf';

/** Each page's size in points, its text, and how near that text comes to any edge. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view;
    const { items } = await page.getTextContent();
    const margins = items
      .filter(({ str }) => str.trim())
      .flatMap(({ transform: [, , , , x, y], ...run }) => [
        x,
        y,
        width - x - run.width,
        height - y - run.height,
      ]);
    const text = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join('');
    pages.push({ width, height, margin: Math.min(...margins), text: text.replace(/\s+/g, ' ') });
  }
  return pages;
}
