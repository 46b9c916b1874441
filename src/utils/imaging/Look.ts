import type { Span } from '../thermal/measure';
import { UPRIGHT, type Orientation } from './orientation';
import type { PaletteName } from './palettes';

export const SUPER_RESOLUTIONS = ['off', 'x2', 'x4'] as const;
export type SuperResolution = (typeof SUPER_RESOLUTIONS)[number];

export const DISPLAY_EFFECTS = ['thermal', 'fusion', 'pip'] as const;
export type DisplayEffect = (typeof DISPLAY_EFFECTS)[number];

export const TEXT_SIZES = ['S', 'M', 'L', 'XL'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

/**
 * What is at thermal pixel p lies at c + scale·(p − c) + (dx, dy) in the visible frame, where c is the
 * centre and the visible frame is counted in thermal pixels.
 */
export interface Alignment {
  readonly dx: number;
  readonly dy: number;
  readonly scale: number;
}

/** Everything the user sets that changes the picture and no number. */
export interface Look {
  readonly palette: PaletteName;
  /** Null lets the span follow the scene. */
  readonly lockedSpan: Span | null;
  readonly orientation: Orientation;
  readonly superResolution: SuperResolution;
  readonly effect: DisplayEffect;
  readonly alignment: Alignment;
  readonly textSize: TextSize;
}

export const DEFAULT_LOOK: Look = {
  palette: 'iron',
  lockedSpan: null,
  orientation: UPRIGHT,
  superResolution: 'off',
  effect: 'thermal',
  alignment: { dx: 0, dy: 0, scale: 1 },
  textSize: 'M',
};
