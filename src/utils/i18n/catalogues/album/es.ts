import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Álbum',
  errors: {
    'storage/full': 'El almacenamiento del teléfono está lleno. Libera espacio e inténtalo de nuevo.',
    'storage/write-failed': 'No se ha podido guardar. Inténtalo de nuevo.',
    'storage/read-failed': 'No se ha podido leer el archivo.',
  },
};
