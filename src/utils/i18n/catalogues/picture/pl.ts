import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  title: 'Obraz',
  superResolution: {
    title: 'Superrozdzielczość',
    off: 'Wył.',
    x2: '2×',
    x4: '4×',
    tooSlow: 'Tryb 4× jest wyłączony na czas tego nagrania: obraz ma mniej niż {{fps}}\u00a0kl./s.',
  },
  effect: {
    title: 'Efekt',
    thermal: 'Termowizja',
    fusion: 'Fuzja',
    pip: 'Obraz w obrazie',
  },
  alignment: {
    title: 'Dopasowanie',
    automatic: 'Dopasuj',
    byHand: 'Ręcznie',
    idle: 'Po zmianie odległości dopasuj obrazy ponownie.',
    busy: 'Dopasowywanie obrazów…',
    aligned: 'Obrazy są dopasowane.',
    unsure:
      'Brak pewnego dopasowania, nic nie zmieniono. Oba obrazy muszą mieć wyraźne krawędzie. Możesz dopasować je ręcznie.',
    move: 'Nasuń obraz widzialny na termiczny',
    smaller: 'Pomniejsz',
    larger: 'Powiększ',
    reset: 'Resetuj',
  },
};
