import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Album',
  errors: {
    'storage/full': 'Der Telefonspeicher ist voll. Geben Sie Speicher frei und versuchen Sie es erneut.',
    'storage/write-failed': 'Speichern fehlgeschlagen. Versuchen Sie es erneut.',
    'storage/read-failed': 'Die Datei konnte nicht gelesen werden.',
  },
};
