import which from 'which';

const NAMES_ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** The Chromium that CHROMIUM_PATH names or, without that setting, the first on PATH. */
export function findChromium(): string | null {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES_ON_PATH;
  return candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? null;
}

export function requireChromium(): string {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium was not found. Add it to PATH or set CHROMIUM_PATH.');
  return executablePath;
}
