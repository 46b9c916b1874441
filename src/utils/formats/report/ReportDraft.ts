import { z } from 'zod';
import type { RecordFormat } from '../RecordFormat';
import { reportTextSchema } from './Report';

export const TEXT_FIELDS = ['title', 'client', 'site', 'inspector', 'date'] as const;

const schema = reportTextSchema.extend({
  version: z.literal(1),
  /** The ID of the existing or future report. */
  id: z.string(),
  /** Unparsed user input. */
  date: z.string(),
  /** False while all fields have their initial values. */
  edited: z.boolean(),
});

/** The unvalidated form state. */
export type ReportDraft = z.infer<typeof schema>;

export const DRAFT_FORMAT: RecordFormat<ReportDraft> = { version: 1, schema };
