import { z } from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { DEFAULT_LOOK, SUPER_RESOLUTIONS, TEXT_SIZES } from '../imaging/Look';
import { PALETTE_NAMES } from '../imaging/palettes';
import { DEFAULT_CONDITIONS } from '../thermal/Conditions';
import { UNITS } from '../thermal/units';
import { alignmentSchema, emissivitySchema, orientationSchema } from './measurementSchemas';
import type { RecordFormat } from './RecordFormat';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

const schema = z.object({
  version: z.literal(1),
  id: z.literal('settings'),
  language: z.enum(LANGUAGE_CHOICES),
  unit: z.enum(UNITS),
  defaultEmissivity: emissivitySchema,
  palette: z.enum(PALETTE_NAMES),
  textSize: z.enum(TEXT_SIZES),
  superResolution: z.enum(SUPER_RESOLUTIONS),
  deleteAfterUpload: z.boolean(),
  /** By device id. */
  cameras: z.record(z.string(), z.object({ orientation: orientationSchema, alignment: alignmentSchema })),
});

export type Settings = z.infer<typeof schema>;

export const SETTINGS_FORMAT: RecordFormat<Settings> = { version: 1, schema };

export const DEFAULT_SETTINGS: Settings = {
  version: 1,
  id: 'settings',
  language: 'system',
  unit: 'C',
  defaultEmissivity: DEFAULT_CONDITIONS.emissivity,
  palette: DEFAULT_LOOK.palette,
  textSize: DEFAULT_LOOK.textSize,
  superResolution: DEFAULT_LOOK.superResolution,
  deleteAfterUpload: false,
  cameras: {},
};
