import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Einstellungen',
  language: 'Sprache',
  system: 'Systemsprache',
  unit: 'Einheit',
  defaultPalette: 'Standardpalette',
  defaultEmissivity: 'Standard-Emissionsgrad',
  deleteAfterUpload: 'Lokale Kopie nach dem Hochladen löschen',
  deleteAfterUploadHint: 'Entfernt nur das PDF. Der Bericht und seine Aufnahmen bleiben.',
  privacyTitle: 'Was das Telefon verlässt',
  privacy:
    'Nur was Sie teilen oder hochladen. Beim Hochladen gehen das PDF des Berichts und der Zufallsschlüssel dieser Installation an den Berichtsserver; dort bleibt das PDF, bis Sie den Bericht löschen. Es gibt keine Konten und keine Nutzungsanalyse.',
  noBackup: 'Aufnahmen werden nicht gesichert. Beim Deinstallieren von Kelvmark werden sie gelöscht.',
  version: 'Kelvmark, Version {{version}}',
};
