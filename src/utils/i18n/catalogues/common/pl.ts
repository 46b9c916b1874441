import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  errors: {
    'app/unexpected': 'Coś poszło nie tak. Spróbuj ponownie.',
  },
  outOfRange: 'Poza zakresem',
};
