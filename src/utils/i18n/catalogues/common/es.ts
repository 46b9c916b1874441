import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  errors: {
    'app/unexpected': 'Algo ha fallado. Inténtalo de nuevo.',
  },
  outOfRange: 'Fuera de rango',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  share: 'Compartir',
  delete: 'Eliminar',
  help: 'Ayuda',
  loading: 'Cargando…',
  failed: 'No ha funcionado',
  number: {
    increase: 'Aumentar: {{label}}',
    decrease: 'Reducir: {{label}}',
    refused: 'Escribe un número de {{min}} a {{max}}. No se ha cambiado nada.',
    ambiguous: 'Pueden ser miles o decimales. Escríbelo sin separador de miles.',
  },
};
