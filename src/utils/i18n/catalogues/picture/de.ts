import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Bild',
  superResolution: {
    title: 'Superauflösung',
    off: 'Aus',
    x2: '2×',
    x4: '4×',
    tooSlow: '4× ist während dieser Aufnahme aus: Die Bildrate liegt unter {{fps}}\u00a0Bildern/s.',
  },
  effect: {
    title: 'Effekt',
    thermal: 'Wärmebild',
    fusion: 'Fusion',
    pip: 'Bild-in-Bild',
  },
  alignment: {
    title: 'Ausrichtung',
    automatic: 'Ausrichten',
    byHand: 'Von Hand',
    idle: 'Richten Sie die Bilder bei anderem Abstand neu aus.',
    busy: 'Bilder werden ausgerichtet…',
    aligned: 'Die Bilder sind ausgerichtet.',
    unsure:
      'Keine sichere Deckung, daher bleibt alles unverändert. Beide Bilder brauchen klare Kanten. Sie können von Hand ausrichten.',
    move: 'Schieben Sie das Realbild auf das Wärmebild',
    smaller: 'Kleiner',
    larger: 'Größer',
    reset: 'Zurücksetzen',
  },
};
