import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  title: 'Album',
  errors: {
    'storage/full': 'Pamięć telefonu jest pełna. Zwolnij miejsce i spróbuj ponownie.',
    'storage/write-failed': 'Nie udało się zapisać. Spróbuj ponownie.',
    'storage/read-failed': 'Nie udało się odczytać pliku.',
  },
};
