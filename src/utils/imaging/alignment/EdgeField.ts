import type { Size } from '../../thermal/Frame';
import type { Plane } from './Plane';
import { eachRow, type Steps } from './Steps';

/**
 * Each pixel's gradient g with its angle doubled: (gx² − gy², 2·gx·gy) / (|g|² + (2 · mean |g|)²). Doubling makes
 * dark-to-light and light-to-dark the same edge, since what is warm may be either. The divisor makes all clear
 * edges count alike.
 */
export interface EdgeField extends Size {
  readonly cos: Float32Array;
  readonly sin: Float32Array;
}

export interface Edge {
  readonly x: number;
  readonly y: number;
  readonly cos: number;
  readonly sin: number;
}

const CELL = 3;

export function* edgeFieldOf({ values, width, height }: Plane): Steps<EdgeField> {
  const cos = new Float32Array(width * height);
  const sin = new Float32Array(width * height);
  let total = 0;
  // The two arrays hold gx and gy until the mean is known.
  yield* eachRow(1, height - 1, (y) => {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const gx = (cos[i] = values[i + 1] - values[i - 1]);
      const gy = (sin[i] = values[i + width] - values[i - width]);
      total += Math.sqrt(gx * gx + gy * gy);
    }
  });
  const floor = ((2 * total) / cos.length) ** 2 || 1;
  yield* eachRow(1, height - 1, (y) => {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const gx = cos[i];
      const gy = sin[i];
      const divisor = gx * gx + gy * gy + floor;
      cos[i] = (gx * gx - gy * gy) / divisor;
      sin[i] = (2 * gx * gy) / divisor;
    }
  });
  return { width, height, cos, sin };
}

function* blurred(values: Float32Array, { width, height }: Size): Steps<Float32Array> {
  const result = new Float32Array(values.length);
  yield* eachRow(1, height - 1, (y) => {
    let before = 0;
    let here = 0;
    for (let i = y * width + 1, end = i + width - 1; i < end; i++) {
      const after = values[i - width] + 2 * values[i] + values[i + width];
      result[i - 1] = (before + 2 * here + after) / 16;
      before = here;
      here = after;
    }
  });
  return result;
}

/** Widens each edge by a pixel, so that a score rises smoothly towards its peak. */
export function* softened(field: EdgeField): Steps<EdgeField> {
  return { ...field, cos: yield* blurred(field.cos, field), sin: yield* blurred(field.sin, field) };
}

function strongestIn({ cos, sin, width }: EdgeField, left: number, top: number): Edge {
  let best = 0;
  let bestStrength = -1;
  for (let y = top; y < top + CELL; y++) {
    for (let i = y * width + left, end = i + CELL; i < end; i++) {
      const strength = cos[i] * cos[i] + sin[i] * sin[i];
      if (strength <= bestStrength) continue;
      best = i;
      bestStrength = strength;
    }
  }
  return { x: best % width, y: Math.floor(best / width), cos: cos[best], sin: sin[best] };
}

/** One edge from each small square: few enough to score quickly, and spread over the picture. */
export function* strongestEdges(field: EdgeField): Steps<Edge[]> {
  const edges: Edge[] = [];
  for (let top = 1; top + CELL < field.height; top += CELL) {
    for (let left = 1; left + CELL < field.width; left += CELL) edges.push(strongestIn(field, left, top));
    yield;
  }
  return edges;
}
