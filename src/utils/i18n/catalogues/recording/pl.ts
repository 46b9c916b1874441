import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  errors: {
    'video/encode-failed': 'Nie udało się utworzyć pliku MP4.',
  },
};
