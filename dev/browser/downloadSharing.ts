import type { Sharing } from '../../src/utils/ports/Sharing';
import { opfsFiles } from './opfsFiles';

export const downloadSharing: Sharing = {
  async share(path) {
    const link = document.createElement('a');
    link.href = await opfsFiles.uri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};
