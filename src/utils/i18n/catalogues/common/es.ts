import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  errors: {
    'app/unexpected': 'Algo ha fallado. Inténtalo de nuevo.',
  },
  outOfRange: 'Fuera de rango',
};
