import type { ResourceLanguage } from 'i18next';
import type { ErrorCode } from '../ports/AppError';
import * as album from './catalogues/album';
import * as camera from './catalogues/camera';
import * as common from './catalogues/common';
import * as guide from './catalogues/guide';
import * as instrument from './catalogues/instrument';
import * as live from './catalogues/live';
import * as materials from './catalogues/materials';
import * as picture from './catalogues/picture';
import * as recording from './catalogues/recording';
import * as reports from './catalogues/reports';
import * as settings from './catalogues/settings';
import type { Language } from './languages';

const AREAS = {
  album,
  camera,
  common,
  guide,
  instrument,
  live,
  materials,
  picture,
  recording,
  reports,
  settings,
};

type English = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English & { errors: Record<ErrorCode, string> } };
  }
}

/** Every text in one language: each area under its name, and all error messages by code. */
export function catalogue(language: Language): ResourceLanguage {
  const errors: Record<ErrorCode, string> = {
    ...album[language].errors,
    ...camera[language].errors,
    ...common[language].errors,
    ...recording[language].errors,
    ...reports[language].errors,
  };
  const areas = Object.entries(AREAS).map(([name, area]) => [name, area[language]]);
  return { translation: { ...Object.fromEntries(areas), errors } };
}
