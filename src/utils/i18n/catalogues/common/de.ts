import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  errors: {
    'app/unexpected': 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
  },
  outOfRange: 'Außer Bereich',
};
