import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  errors: {
    'app/unexpected': 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
  },
  outOfRange: 'Außer Bereich',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  done: 'Fertig',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  share: 'Teilen',
  delete: 'Löschen',
  help: 'Hilfe',
  loading: 'Wird geladen…',
  failed: 'Das hat nicht geklappt',
  number: {
    increase: 'Erhöhen: {{label}}',
    decrease: 'Verringern: {{label}}',
    refused: 'Geben Sie eine Zahl von {{min}} bis {{max}} ein. Nichts wurde geändert.',
    ambiguous: 'Das können Tausender oder Nachkommastellen sein. Lassen Sie das Tausenderzeichen weg.',
  },
};
