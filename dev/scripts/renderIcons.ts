/** Redraws the PNGs in assets/ from the SVGs beside them: `npx tsx dev/scripts/renderIcons.ts`. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium';

/** `share` is the mark's part of the width. A launcher may mask all but the central 61 % of an adaptive icon. */
const ICONS = [
  { name: 'icon', mark: 'mark', size: 1024, share: 0.76, background: '#0A0C0E' },
  { name: 'adaptive-icon', mark: 'mark', size: 1024, share: 0.52 },
  { name: 'monochrome-icon', mark: 'mark-monochrome', size: 1024, share: 0.48 },
  { name: 'splash', mark: 'mark', size: 1024, share: 0.9 },
  { name: 'favicon', mark: 'mark', size: 64, share: 0.92, background: '#0A0C0E' },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() ?? undefined });
  for (const { name, mark, size, share, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const svg = readFileSync(`assets/${mark}.svg`, 'utf8');
    await page.setContent(`<body style="margin: ${50 * (1 - share)}%; background: ${background}">${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
