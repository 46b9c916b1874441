import type { Files } from '../../src/utils/ports/Files';
import type { PdfViewer } from '../../src/utils/ports/PdfViewer';

export function createBrowserPdfViewer(files: Files): PdfViewer {
  return {
    async open(path) {
      const pdf = new Blob([new Uint8Array(await files.read(path))], { type: 'application/pdf' });
      window.open(URL.createObjectURL(pdf));
    },
  };
}
