import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Berichte',
  errors: {
    'upload/offline': 'Keine Verbindung. Stellen Sie eine her und versuchen Sie es erneut.',
  },
};
