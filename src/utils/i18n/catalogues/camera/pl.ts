import type { PolishTranslation } from '../../Translation';
import type { en } from './en';

export const pl: PolishTranslation<typeof en> = {
  errors: {
    'camera/unsupported': 'Nieobsługiwane urządzenie ({{detail}})',
    'camera/start-failed': 'Kamera się nie uruchomiła. Odłącz ją i podłącz ponownie.',
  },
};
