import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  errors: {
    'video/encode-failed': 'No se ha podido crear el MP4.',
  },
};
