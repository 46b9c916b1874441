import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  errors: {
    'camera/unsupported': 'Dispositivo no compatible ({{detail}})',
    'camera/start-failed': 'La cámara no ha arrancado. Desconéctala y vuelve a conectarla.',
  },
};
