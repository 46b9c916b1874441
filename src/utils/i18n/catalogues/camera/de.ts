import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  errors: {
    'camera/unsupported':
      'Kelvmark kann vom USB-Gerät {{detail}} keine Temperaturen lesen. Schließen Sie eine InfiRay P2 Pro, eine Topdon TC001 oder eine Thermal Master P1, P2 oder P3 an. Manche neueren Kameras mit diesen Namen arbeiten anders.',
    'camera/start-failed':
      'Die Kamera ist nicht gestartet. Schließen Sie andere Kamera-Apps, ziehen Sie die Kamera ab und stecken Sie sie wieder ein.',
    'camera/stream-stopped':
      'Die Kamera sendet keine Bilder mehr. Prüfen Sie, ob sie ganz eingesteckt ist und die Handyhülle nicht im Weg ist, und versuchen Sie es erneut.',
    'camera/settings-stuck':
      'Die Kamera enthält Einstellungen einer anderen App, die ihre Temperaturen verfälschen würden. Ziehen Sie sie zum Zurücksetzen ab, warten Sie fünf Sekunden und stecken Sie sie wieder ein.',
  },
};
