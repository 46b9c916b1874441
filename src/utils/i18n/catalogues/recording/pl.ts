import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  errors: {
    'video/encode-failed':
      'Nie udało się utworzyć pliku MP4. Nagranie jest bezpieczne: „Analizuj” odtworzy je z surowych klatek.',
    'video/play-failed': 'Nie udało się odtworzyć pliku MP4. „Analizuj” odtworzy nagranie z surowych klatek.',
    'recording/not-live': 'Nie rozpoczęto nagrywania: obraz nie jest na żywo. Spróbuj za chwilę.',
    'recording/no-space':
      'Nie rozpoczęto nagrywania: zostało mniej niż 200\u00a0MB. Najpierw zwolnij miejsce.',
  },
  record: 'Nagraj',
  stop: 'Stop',
  confirmStop: {
    title: 'Zatrzymać nagrywanie?',
    message: 'Otwarcie innej aplikacji je kończy. Dotychczasowe nagranie zostanie najpierw zapisane.',
  },
  curve: 'Wykres',
  analysis: 'Analiza',
  startLog: 'Rejestruj',
  spaceLeft: 'Miejsce na {{minutes}}\u00a0min',
  saved: {
    video: 'Zapisano film ({{duration}}).',
    log: 'Zapisano rejestr ({{duration}}).',
  },
  stopped: {
    videoLimit: 'Film kończy się po 30 minutach.',
    logLimit: 'Rejestr kończy się po 3 godzinach.',
    lowSpace: 'Zostało mniej niż 200\u00a0MB.',
    writeError: 'Pamięć telefonu nie przyjęła więcej danych.',
    unplugged: 'Kamera została odłączona.',
    background: 'Aplikacja przeszła w tło.',
  },
  recoverLater: 'Wszystkie pełne klatki zostaną odzyskane przy następnym uruchomieniu.',
  recordings: 'Filmy i rejestry',
  noRecordings: 'Jeszcze ich nie ma. Rejestr zapisuje jeden obraz na sekundę, do 3 godzin.',
  older: 'Starsze są w Albumie',
  temperature: 'Temperatura',
  time_one: 'Czas · {{count}} próbka',
  time_few: 'Czas · {{count}} próbki',
  time_many: 'Czas · {{count}} próbek',
  time_other: 'Czas · {{count}} próbki',
  play: 'Odtwórz',
  pause: 'Wstrzymaj',
  position: 'Pozycja',
  secondBack: 'Sekunda wstecz',
  secondOn: 'Sekunda dalej',
  gap: 'Brak odczytu',
  saveFrame: 'Zapisz klatkę jako zdjęcie',
  making: 'Tworzenie filmu…',
  makingHint: 'Dzieje się to tylko raz. „Analizuj” działa od razu.',
};
