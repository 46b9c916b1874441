import type { Translation } from '../../Translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Einstellungen',
};
