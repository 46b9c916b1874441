import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  title: 'Ustawienia',
  language: 'Język',
  system: 'Język systemu',
  unit: 'Jednostka',
  defaultPalette: 'Domyślna paleta',
  defaultEmissivity: 'Domyślna emisyjność',
  deleteAfterUpload: 'Usuń kopię lokalną po wysłaniu',
  deleteAfterUploadHint: 'Usuwa tylko plik PDF. Raport i jego zdjęcia zostają.',
  privacyTitle: 'Co opuszcza telefon',
  privacy:
    'Tylko to, co udostępnisz lub wyślesz. Wysłanie przekazuje plik PDF raportu i losowy klucz tej instalacji na serwer raportów, gdzie plik zostaje do usunięcia raportu. Nie ma kont ani analityki.',
  noBackup: 'Zdjęcia i nagrania nie mają kopii zapasowej. Odinstalowanie aplikacji Kelvmark je usuwa.',
  version: 'Kelvmark, wersja {{version}}',
};
