import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  errors: {
    'video/encode-failed': 'Die MP4-Datei konnte nicht erstellt werden.',
  },
};
