import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  errors: {
    'video/encode-failed':
      'Die MP4-Datei ließ sich nicht erstellen. Die Aufnahme ist sicher: „Analysieren“ spielt sie aus den Rohbildern ab.',
    'video/play-failed':
      'Die MP4-Datei ließ sich nicht abspielen. „Analysieren“ spielt die Aufnahme aus den Rohbildern ab.',
    'recording/not-live': 'Keine Aufnahme: Das Bild ist nicht live. Versuchen Sie es gleich noch einmal.',
    'recording/no-space':
      'Keine Aufnahme: Es sind weniger als 200\u00a0MB frei. Geben Sie zuerst Speicher frei.',
  },
  record: 'Video',
  stop: 'Stopp',
  confirmStop: {
    title: 'Aufzeichnung beenden?',
    message: 'Das Öffnen einer anderen App beendet sie. Das bisher Aufgezeichnete wird zuerst gespeichert.',
  },
  curve: 'Kurve',
  analysis: 'Analyse',
  startLog: 'Protokoll',
  spaceLeft: 'Platz für {{minutes}}\u00a0min',
  saved: {
    video: 'Video gespeichert ({{duration}}).',
    log: 'Protokoll gespeichert ({{duration}}).',
  },
  stopped: {
    videoLimit: 'Ein Video endet nach 30 Minuten.',
    logLimit: 'Ein Protokoll endet nach 3 Stunden.',
    lowSpace: 'Es sind weniger als 200\u00a0MB frei.',
    writeError: 'Der Telefonspeicher nahm nichts mehr an.',
    unplugged: 'Die Kamera wurde getrennt.',
    background: 'Kelvmark ist in den Hintergrund gewechselt.',
  },
  recoverLater: 'Alle vollständigen Bilder werden beim nächsten Start wiederhergestellt.',
  recordings: 'Videos und Protokolle',
  noRecordings: 'Noch keine. Ein Protokoll speichert bis zu 3 Stunden lang ein Bild pro Sekunde.',
  older: 'Ältere finden Sie im Album',
  temperature: 'Temperatur',
  time_one: 'Zeit · {{count}} Messwert',
  time_other: 'Zeit · {{count}} Messwerte',
  play: 'Abspielen',
  pause: 'Anhalten',
  position: 'Position',
  secondBack: 'Eine Sekunde zurück',
  secondOn: 'Eine Sekunde vor',
  gap: 'Kein Messwert',
  saveFrame: 'Bild als Foto speichern',
  making: 'Video wird erstellt…',
  makingHint: 'Das geschieht nur einmal. „Analysieren“ geht sofort.',
};
