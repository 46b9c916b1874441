import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { asAppError } from '../ports/AppError';
import type { Printer } from '../ports/Printer';

/** In points; expo-print's default is US Letter. */
const A4 = { width: 595, height: 842 };
/** expo-print never answers if its WebView fails to load the page. */
const GIVE_UP_MS = 180_000;

/** expo-print hangs on two jobs at once. */
const oneJob = new Mutex();

async function printAndCollect(html: string): Promise<Uint8Array> {
  // Without textZoom the WebView follows the phone's font size, which would change the pages.
  const { uri } = await printToFileAsync({ html, ...A4, textZoom: 100 });
  const cached = new File(uri);
  try {
    return await cached.bytes();
  } finally {
    cached.delete();
  }
}

export const expoPrinter: Printer = {
  print: (html) =>
    oneJob.runExclusive(
      () =>
        new Promise<Uint8Array>((resolve, reject) => {
          const fail = (cause?: unknown): void => reject(asAppError(cause, 'report/print-failed'));
          const timer = setTimeout(fail, GIVE_UP_MS);
          void printAndCollect(html)
            .then(resolve, fail)
            .finally(() => clearTimeout(timer));
        }),
    ),
};
