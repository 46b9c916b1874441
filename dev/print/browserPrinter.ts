import { asAppError } from '../../src/utils/ports/AppError';
import type { Printer } from '../../src/utils/ports/Printer';

/** In a browser expo-print only opens the print dialog, so the page asks the print service instead. */
export function createBrowserPrinter(serviceUrl: string): Printer {
  return {
    async print(html) {
      try {
        const response = await fetch(`${serviceUrl}/pdf`, { method: 'POST', body: html });
        if (!response.ok) throw new Error((await response.json()).message);
        return new Uint8Array(await response.arrayBuffer());
      } catch (cause) {
        console.warn(cause);
        throw asAppError(cause, 'report/print-failed');
      }
    },
  };
}
