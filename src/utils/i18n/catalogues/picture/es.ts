import type { Translation } from '../../Translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Imagen',
};
