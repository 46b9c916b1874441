import type { Bounds } from '../../../src/utils/thermal/Region';
import { grown, type Shape } from './Shape';
import { mix, ramp } from './texture';

/** The truth about one point of a scene. */
export interface Surface {
  /** When the scene starts. */
  tempC: number;
  /** What it gains once the scene has warmed fully. */
  riseK: number;
  emissivity: number;
  /** How much warmer than the scene's surroundings the thing that it mirrors is. */
  glintK: number;
  red: number;
  green: number;
  blue: number;
}

export interface Layer extends Bounds {
  paint(surface: Surface, x: number, y: number): void;
}

export type Field = number | ((x: number, y: number) => number);

export interface Material {
  readonly tempC: Field;
  readonly riseK?: Field;
  readonly emissivity: number;
  readonly glintK?: Field;
  /** 0xRRGGBB, in daylight. */
  readonly colour: number;
  /** Multiplies the colour. */
  readonly light?: Field;
  /** How much cooler it is at its outline, which makes it look rounded. */
  readonly rimK?: number;
}

const EDGE_PX = 0.4;
const RIM_PX = 3;

const valueOf = (field: Field, x: number, y: number): number =>
  typeof field === 'number' ? field : field(x, y);

function layer({ left, top, right, bottom }: Bounds, paint: Layer['paint']): Layer {
  return { left, top, right, bottom, paint };
}

function tint(surface: Surface, colour: number, light: number, cover: number): void {
  surface.red = mix(surface.red, (colour >> 16) * light, cover);
  surface.green = mix(surface.green, ((colour >> 8) & 0xff) * light, cover);
  surface.blue = mix(surface.blue, (colour & 0xff) * light, cover);
}

/** A solid thing, which hides what is behind it. */
export function part(shape: Shape, material: Material): Layer {
  const { tempC, riseK = 0, emissivity, glintK = 0, colour, light = 1, rimK = 0 } = material;
  return layer(grown(shape, EDGE_PX), (surface, x, y) => {
    const distance = shape.distance(x, y);
    if (distance >= EDGE_PX) return;
    const cover = ramp(distance, EDGE_PX, -EDGE_PX);
    const rim = ramp(distance, -RIM_PX, 0);
    surface.tempC = mix(surface.tempC, valueOf(tempC, x, y) - rimK * rim, cover);
    surface.riseK = mix(surface.riseK, valueOf(riseK, x, y), cover);
    surface.emissivity = mix(surface.emissivity, emissivity, cover);
    surface.glintK = mix(surface.glintK, valueOf(glintK, x, y), cover);
    tint(surface, colour, valueOf(light, x, y) * (1 - 0.3 * ramp(distance, -1.2, 0)), cover);
  });
}

/** Heat or cold that has soaked into whatever is there, dying away within `reachPx`. The eye sees none. */
export function glow(shape: Shape, reachPx: number, addK: Field, riseK: Field = 0): Layer {
  return layer(grown(shape, reachPx), (surface, x, y) => {
    const near = ramp(shape.distance(x, y), reachPx, 0);
    if (near === 0) return;
    surface.tempC += valueOf(addK, x, y) * near * near * near;
    surface.riseK += valueOf(riseK, x, y) * near * near * near;
  });
}

/** Print, a stain or a shadow: only the visible camera sees it. */
export function ink(shape: Shape, colour: number, opacity = 1, softPx = EDGE_PX): Layer {
  return layer(grown(shape, softPx), (surface, x, y) => {
    tint(surface, colour, 1, opacity * ramp(shape.distance(x, y), softPx, -softPx));
  });
}
