import { clamp } from '../thermal/clamp';
import type { Pixel, Size } from '../thermal/Frame';
import { orientedSize, type Rotation } from './orientation';
import type { SceneInput } from './Scene';

/** A place in a view, in the view's own units. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Rect extends Point, Size {}

/**
 * Where the sensor's pixels lie in a view. Picture, markers and touches all go through it. No effect changes
 * it: the visible frame is moved to fit the thermal one, never the other way round.
 */
export interface Viewport {
  /** Sensor to view, 3×3 by rows. The sensor's first pixel covers 0…1. */
  readonly matrix: number[];
  /** The centre of a pixel. */
  toView(pixel: Pixel): Point;
  /** The pixel under a point, or the nearest one to a point outside. */
  toSensor(point: Point): Pixel;
}

const COS_SIN: Record<Rotation, readonly [number, number]> = {
  0: [1, 0],
  90: [0, 1],
  180: [-1, 0],
  270: [0, -1],
};

export function createViewport({ frame, look: { orientation } }: SceneInput, view: Size): Viewport {
  const turned = orientedSize(frame, orientation);
  const [cos, sin] = COS_SIN[orientation.rotation];
  const across = ((orientation.mirrored ? -1 : 1) * view.width) / turned.width;
  const down = view.height / turned.height;
  const [a, b, c, d] = [across * cos, -across * sin, down * sin, down * cos];
  const left = (view.width - a * frame.width - b * frame.height) / 2;
  const top = (view.height - c * frame.width - d * frame.height) / 2;
  const determinant = a * d - b * c;

  return {
    matrix: [a, b, left, c, d, top, 0, 0, 1],
    toView: ({ x, y }) => ({
      x: a * (x + 0.5) + b * (y + 0.5) + left,
      y: c * (x + 0.5) + d * (y + 0.5) + top,
    }),
    toSensor: ({ x, y }) => ({
      x: clamp(Math.floor((d * (x - left) - b * (y - top)) / determinant), 0, frame.width - 1),
      y: clamp(Math.floor((a * (y - top) - c * (x - left)) / determinant), 0, frame.height - 1),
    }),
  };
}

/** The picture's shape as it is shown, in even numbers because video encoders need them. */
export function pictureSize({ frame, look }: SceneInput, longEdge: number): Size {
  const { width, height } = orientedSize(frame, look.orientation);
  const scaled = (edge: number): number => 2 * Math.round((edge * longEdge) / Math.max(width, height) / 2);
  return { width: scaled(width), height: scaled(height) };
}
