import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  title: 'Raporty',
  errors: {
    'upload/offline': 'Brak sieci. Połącz się i spróbuj ponownie.',
  },
};
