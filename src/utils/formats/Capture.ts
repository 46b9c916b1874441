import { z } from 'zod';
import { fitsOn } from '../thermal/regionEdits';
import { lookSchema, setupSchema, spanSchema } from './measurementSchemas';
import type { RecordFormat } from './RecordFormat';

export const CAPTURE_KINDS = ['photo', 'video', 'log'] as const;
export type CaptureKind = (typeof CAPTURE_KINDS)[number];

export const NOTE_MAX_LENGTH = 500;

const headerSchema = z
  .object({
    version: z.literal(1),
    kind: z.enum(CAPTURE_KINDS),
    /** The time of the first frame, with the phone's UTC offset at that time. */
    createdAt: z.iso.datetime({ offset: true }),
    device: z.object({
      model: z.string(),
      serial: z.string().nullable(),
      firmware: z.string().nullable(),
      sensorWidth: z.int().positive(),
      sensorHeight: z.int().positive(),
      calibration: z.object({ scale: z.number().positive(), minC: z.number(), maxC: z.number() }),
      settingsVerified: z.boolean(),
    }),
    setup: setupSchema,
    look: lookSchema,
    /** The span that was on screen, locked or not. */
    span: spanSchema,
  })
  .refine(({ setup, device }) =>
    setup.regions.every((region) =>
      fitsOn(region, { width: device.sensorWidth, height: device.sensorHeight }),
    ),
  );

const captureSchema = headerSchema.safeExtend({
  id: z.string(),
  /** Incremented when `setup`, `look` or `span` changes. */
  revision: z.int(),
  durationMs: z.number(),
  note: z.string(),
  tags: z.array(z.string()),
});

/** The state at capture start. Stored in the raw file, and sufficient to rebuild the record. */
export type CaptureHeader = z.infer<typeof headerSchema>;
export type CaptureDevice = CaptureHeader['device'];
export type Capture = z.infer<typeof captureSchema>;
/** The fields that the Editor can change. */
export type CaptureEdits = Pick<Capture, 'setup' | 'look' | 'span' | 'note' | 'tags'>;

export const HEADER_FORMAT: RecordFormat<CaptureHeader> = { version: 1, schema: headerSchema };
export const CAPTURE_FORMAT: RecordFormat<Capture> = { version: 1, schema: captureSchema };
