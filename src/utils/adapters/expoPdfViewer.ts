import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { AppError } from '../ports/AppError';
import type { Files } from '../ports/Files';
import type { PdfViewer } from '../ports/PdfViewer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function createExpoPdfViewer(files: Files): PdfViewer {
  return {
    async open(path) {
      const data = new File(await files.uri(path)).contentUri;
      const intent = { data, type: 'application/pdf', flags: FLAG_GRANT_READ_URI_PERMISSION };
      await startActivityAsync('android.intent.action.VIEW', intent).catch((cause: unknown) => {
        throw new AppError('report/no-viewer', { cause });
      });
    },
  };
}
