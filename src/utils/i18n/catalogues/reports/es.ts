import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Informes',
  errors: {
    'upload/offline': 'No hay conexión. Conéctate a una red e inténtalo de nuevo.',
  },
};
