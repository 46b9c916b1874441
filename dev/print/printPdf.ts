import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium';

/** Prints as the phone's WebView does: no scripts, no network, and the page size from the document. */
export async function printPdf(html: string): Promise<Buffer> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Printing needs Chromium on PATH, or named in CHROMIUM_PATH.');
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
