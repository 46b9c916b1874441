import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  errors: {
    'camera/unsupported': 'Nicht unterstütztes Gerät ({{detail}})',
    'camera/start-failed':
      'Die Kamera ist nicht gestartet. Ziehen Sie sie ab und stecken Sie sie wieder ein.',
  },
};
