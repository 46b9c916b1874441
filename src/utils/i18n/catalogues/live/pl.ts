import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  title: 'Podgląd',
  open: 'Otwórz podgląd',
  shutter: 'Zrób zdjęcie',
  menu: 'Menu',
  camera: 'Kamera',
  stream: {
    starting: 'Uruchamianie obrazu…',
    warmingUp: 'Rozgrzewanie…',
    warmingUpHint: 'Liczby pojawią się, gdy kamera się ustabilizuje, po około dziesięciu sekundach.',
    calibrating: 'Kalibracja…',
    noData: 'Brak danych o temperaturze',
    noDataHint:
      'Kamera wysyła klatki bez temperatur. Jeśli ponowienie nie pomoże, odłącz ją i podłącz ponownie.',
    silent: 'Brak obrazu z kamery',
    silentHint: 'Jest podłączona, ale nic nie wysyła. Dociśnij wtyk i zamknij inne aplikacje kamer.',
  },
  connect: {
    detached: 'Brak urządzenia',
    detachedHint: 'Podłącz kamerę termowizyjną do portu USB-C telefonu.',
    requestingPermission: 'Prośba o uprawnienie',
    requestingPermissionHint: 'Gdy Android zapyta, zezwól aplikacji Kelvmark na dostęp do kamery.',
    connecting: 'Łączenie…',
    connectingHint: 'Nie odłączaj kamery.',
    connected: 'Połączono',
    denied: 'Odmówiono uprawnienia',
    deniedHint: {
      usb: 'Dotknij „Ponów” i wybierz OK, gdy Android zapyta o urządzenie USB. Jeśli nie pyta, włącz dostęp do aparatu w szybkich ustawieniach.',
      camera:
        'Android otwiera kamerę USB tylko z uprawnieniem Aparat. Dotknij „Ponów” albo nadaj je w ustawieniach aplikacji.',
    },
    appSettings: 'Ustawienia aplikacji',
    unsupported: 'Nieobsługiwane urządzenie',
    failed: 'Błąd połączenia',
    copyDiagnostics: 'Kopiuj diagnostykę',
    diagnosticsCopied: 'Skopiowano diagnostykę',
  },
  device: {
    model: 'Model',
    serial: 'Numer seryjny',
    firmware: 'Oprogramowanie',
    sensor: 'Matryca',
    range: 'Zakres',
    rangeValue: 'od {{min}} do {{max}}',
    notGiven: 'Brak danych',
    check: 'Kontrola',
    verified: 'Ustawienia kamery sprawdzone',
    unverified: 'Ustawienia kamery niesprawdzone',
  },
};
