import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Livebild',
  open: 'Livebild öffnen',
  shutter: 'Foto aufnehmen',
  menu: 'Menü',
  camera: 'Kamera',
  stream: {
    starting: 'Bild wird gestartet…',
    warmingUp: 'Aufwärmen…',
    warmingUpHint: 'Die Werte erscheinen, sobald die Kamera stabil ist, nach etwa zehn Sekunden.',
    calibrating: 'Kalibrieren…',
    noData: 'Keine Temperaturdaten',
    noDataHint:
      'Die Kamera sendet Bilder ohne Temperaturen. Hilft ein neuer Versuch nicht, ziehen Sie sie ab und stecken Sie sie wieder ein.',
    silent: 'Kein Bild von der Kamera',
    silentHint:
      'Sie ist verbunden, sendet aber nichts. Stecken Sie sie ganz ein und schließen Sie andere Kamera-Apps.',
  },
  connect: {
    detached: 'Kein Gerät',
    detachedHint: 'Stecken Sie Ihre Wärmebildkamera in den USB-C-Anschluss.',
    requestingPermission: 'Berechtigung wird angefragt',
    requestingPermissionHint: 'Erlauben Sie Kelvmark den Zugriff auf die Kamera, wenn Android fragt.',
    connecting: 'Verbinden…',
    connectingHint: 'Lassen Sie die Kamera eingesteckt.',
    connected: 'Verbunden',
    denied: 'Berechtigung verweigert',
    deniedHint: {
      usb: 'Versuchen Sie es erneut und wählen Sie OK, wenn Android nach dem USB-Gerät fragt. Fragt es nicht, schalten Sie den Kamerazugriff in den Schnelleinstellungen ein.',
      camera:
        'Android öffnet eine USB-Kamera nur mit der Kamera-Berechtigung. Versuchen Sie es erneut oder erteilen Sie sie in den App-Einstellungen.',
    },
    appSettings: 'App-Einstellungen',
    unsupported: 'Nicht unterstütztes Gerät',
    failed: 'Verbindungsfehler',
    copyDiagnostics: 'Diagnose kopieren',
    diagnosticsCopied: 'Diagnose kopiert',
  },
  device: {
    model: 'Modell',
    serial: 'Seriennummer',
    firmware: 'Firmware',
    sensor: 'Sensor',
    range: 'Messbereich',
    rangeValue: '{{min}} bis {{max}}',
    notGiven: 'Keine Angabe',
    check: 'Prüfung',
    verified: 'Kameraeinstellungen geprüft',
    unverified: 'Kameraeinstellungen ungeprüft',
  },
};
