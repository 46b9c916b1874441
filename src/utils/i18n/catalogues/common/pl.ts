import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  errors: {
    'app/unexpected': 'Coś poszło nie tak. Spróbuj ponownie.',
  },
  outOfRange: 'Poza zakresem',
  back: 'Wstecz',
  close: 'Zamknij',
  cancel: 'Anuluj',
  done: 'Gotowe',
  retry: 'Ponów',
  save: 'Zapisz',
  share: 'Udostępnij',
  delete: 'Usuń',
  help: 'Pomoc',
  loading: 'Wczytywanie…',
  failed: 'To się nie udało',
  number: {
    increase: 'Zwiększ: {{label}}',
    decrease: 'Zmniejsz: {{label}}',
    refused: 'Wpisz liczbę od {{min}} do {{max}}. Nic nie zmieniono.',
    ambiguous: 'To mogą być tysiące albo ułamek. Wpisz liczbę bez separatora tysięcy.',
  },
};
