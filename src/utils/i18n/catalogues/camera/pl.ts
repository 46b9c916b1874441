import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  errors: {
    'camera/unsupported':
      'Kelvmark nie potrafi odczytać temperatur z urządzenia USB {{detail}}. Podłącz kamerę InfiRay P2 Pro, Topdon TC001 albo Thermal Master P1, P2 lub P3. Niektóre nowsze kamery sprzedawane pod tymi nazwami działają inaczej.',
    'camera/start-failed':
      'Kamera się nie uruchomiła. Zamknij inne aplikacje korzystające z kamery, a potem odłącz ją i podłącz ponownie.',
    'camera/stream-stopped':
      'Kamera przestała przesyłać obraz. Sprawdź, czy jest wsunięta do końca i czy nie przeszkadza etui telefonu, a potem spróbuj ponownie.',
    'camera/settings-stuck':
      'W kamerze zostały ustawienia z innej aplikacji, które zafałszowałyby temperatury. Aby je usunąć, odłącz kamerę, odczekaj pięć sekund i podłącz ją ponownie.',
  },
};
