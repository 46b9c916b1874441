import type { Bounds } from '../../../src/utils/thermal/Region';

// Looking up a global is slow inside Jest's sandbox, and these run millions of times.
const { abs, max, min, sqrt } = Math;

/** In pixels of the upright picture. */
export type Point = readonly [x: number, y: number];

export interface Shape extends Bounds {
  /** To the outline; negative inside. */
  distance(x: number, y: number): number;
}

export const length = (dx: number, dy: number): number => sqrt(dx * dx + dy * dy);

export function grown({ left, top, right, bottom }: Bounds, by: number): Bounds {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function boundsAround(points: readonly Point[]): Bounds {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return { left: min(...xs), top: min(...ys), right: max(...xs), bottom: max(...ys) };
}

export function box(left: number, top: number, right: number, bottom: number, radius = 0): Shape {
  function distance(x: number, y: number): number {
    const dx = abs(x - (left + right) / 2) - (right - left) / 2 + radius;
    const dy = abs(y - (top + bottom) / 2) - (bottom - top) / 2 + radius;
    return (dx > 0 && dy > 0 ? length(dx, dy) : max(dx, dy)) - radius;
  }
  return { left, top, right, bottom, distance };
}

export const EVERYWHERE = box(-100, -100, 300, 400);

export function disc(x: number, y: number, radius: number): Shape {
  return box(x - radius, y - radius, x + radius, y + radius, radius);
}

export function stroke(points: readonly Point[], width: number): Shape {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  function distance(x: number, y: number): number {
    let nearest = 1e9;
    for (let i = 1; i < xs.length; i++) {
      const dx = xs[i - 1] - xs[i];
      const dy = ys[i - 1] - ys[i];
      const along = max(0, min(1, ((x - xs[i]) * dx + (y - ys[i]) * dy) / (dx * dx + dy * dy)));
      nearest = min(nearest, length(x - xs[i] - along * dx, y - ys[i] - along * dy));
    }
    return nearest - width / 2;
  }
  return { ...grown(boundsAround(points), width / 2), distance };
}

function cutCorners(points: readonly Point[]): Point[] {
  return points.flatMap(([x, y], i): Point[] => {
    if (i === 0 || i === points.length - 1) return [[x, y]];
    return [points[i - 1], points[i + 1]].map(([toX, toY]) => [x + (toX - x) / 4, y + (toY - y) / 4]);
  });
}

/** A stroke with its corners bent round, as a cable lies. */
export function curve(points: readonly Point[], width: number): Shape {
  return stroke(cutCorners(cutCorners(points)), width);
}
