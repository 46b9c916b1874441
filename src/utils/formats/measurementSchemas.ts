/** Schemas of the persisted measurement types. A change here changes every format that embeds them. */
import { z } from 'zod';
import { DISPLAY_EFFECTS, SUPER_RESOLUTIONS, TEXT_SIZES, type Look } from '../imaging/Look';
import { ROTATIONS } from '../imaging/orientation';
import { PALETTE_NAMES } from '../imaging/palettes';
import { CONDITION_LIMITS, type Limits } from '../thermal/Conditions';
import { REGION_TYPES } from '../thermal/Region';
import type { Setup } from '../thermal/Setup';

const createRangeSchema = ({ min, max }: Limits): z.ZodNumber => z.number().min(min).max(max);
const pixelSchema = z.object({ x: z.int(), y: z.int() });

export const emissivitySchema = createRangeSchema(CONDITION_LIMITS.emissivity);

export const setupSchema: z.ZodType<Setup> = z.object({
  conditions: z.object({
    emissivity: emissivitySchema,
    distanceM: createRangeSchema({ ...CONDITION_LIMITS.distanceM, min: 0 }),
    reflectedTempC: createRangeSchema(CONDITION_LIMITS.reflectedTempC),
    airTempC: createRangeSchema(CONDITION_LIMITS.airTempC),
    humidityPct: createRangeSchema(CONDITION_LIMITS.humidityPct),
  }),
  regions: z.array(
    z.object({
      id: z.string(),
      type: z.enum(REGION_TYPES),
      from: pixelSchema,
      to: pixelSchema,
      name: z.string(),
      emissivity: emissivitySchema.nullable(),
    }),
  ),
  referenceId: z.string().nullable(),
});

export const spanSchema = z
  .object({ minC: z.number(), maxC: z.number() })
  .refine(({ minC, maxC }) => minC < maxC);
export const orientationSchema = z.object({ rotation: z.literal(ROTATIONS), mirrored: z.boolean() });
export const alignmentSchema = z.object({ dx: z.number(), dy: z.number(), scale: z.number().positive() });

export const lookSchema: z.ZodType<Look> = z.object({
  palette: z.enum(PALETTE_NAMES),
  lockedSpan: spanSchema.nullable(),
  orientation: orientationSchema,
  superResolution: z.enum(SUPER_RESOLUTIONS),
  effect: z.enum(DISPLAY_EFFECTS),
  alignment: alignmentSchema,
  textSize: z.enum(TEXT_SIZES),
});
