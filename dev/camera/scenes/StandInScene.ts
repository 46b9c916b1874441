import type { Conditions } from '../../../src/utils/thermal/Conditions';
import type { Bounds } from '../../../src/utils/thermal/Region';
import type { Layer } from '../painting/Layer';
import { SENSOR } from '../sensor';

/** A place on the upright picture, from 0 to 1 across and down. */
export interface Fraction {
  readonly x: number;
  readonly y: number;
}

interface Truth {
  /** When the scene starts. */
  readonly tempC: number;
  /** What it gains once the scene has warmed fully. */
  readonly riseK: number;
  readonly emissivity: number;
}

/** An even surface. A box drawn `from` one corner `to` the other stays on it however the hand moves. */
export interface Landmark extends Truth {
  readonly centre: Fraction;
  readonly from: Fraction;
  readonly to: Fraction;
}

export interface StandInScene<Name extends string = string> {
  readonly title: string;
  /** The real conditions. Each surface has its own emissivity. */
  readonly conditions: Omit<Conditions, 'emissivity'>;
  /** The time constant of its warming. */
  readonly warmingMs: number;
  readonly landmarks: Readonly<Record<Name, Landmark>>;
  /** Back to front, on an upright picture of 192×256. */
  readonly layers: readonly Layer[];
}

export function landmark(
  { left, top, right, bottom }: Bounds,
  { tempC, riseK, emissivity }: Truth,
): Landmark {
  const at = (x: number, y: number): Fraction => ({ x: x / SENSOR.height, y: y / SENSOR.width });
  const centre = at((left + right) / 2, (top + bottom) / 2);
  return { centre, from: at(left, top), to: at(right, bottom), tempC, riseK, emissivity };
}

/** The share of its rise that each surface has made. */
export function warmth({ warmingMs }: StandInScene, elapsedMs: number): number {
  return 1 - Math.exp(-elapsedMs / warmingMs);
}
