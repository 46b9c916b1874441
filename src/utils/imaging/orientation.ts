import type { Size } from '../thermal/Frame';

export const ROTATIONS = [0, 90, 180, 270] as const;
/** Degrees clockwise. */
export type Rotation = (typeof ROTATIONS)[number];

/** The sensor's picture is turned first, then mirrored left to right. */
export interface Orientation {
  readonly rotation: Rotation;
  readonly mirrored: boolean;
}

export const UPRIGHT: Orientation = { rotation: 0, mirrored: false };

export function orientedSize({ width, height }: Size, { rotation }: Orientation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Turns what is on screen a quarter clockwise, mirrored or not. */
export function turnedClockwise({ rotation, mirrored }: Orientation): Orientation {
  return { rotation: ROTATIONS[(rotation / 90 + (mirrored ? 3 : 1)) % 4], mirrored };
}
