import { clamp } from '../thermal/clamp';
import type { Size } from '../thermal/Frame';
import type { Rect } from './viewport';

/** Finds room for the labels of one picture. Those placed first get the best places. */
export interface PlateLayout {
  /** Keeps later plates off something that must stay visible. */
  reserve(rect: Rect): void;
  /** Beside `target`, over as little else as it can, and inside the view even if it must shrink. */
  place(size: Size, target: Rect): Rect;
}

const GAP = 3;

function overlap(a: Rect, b: Rect): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  if (width <= 0) return 0;
  return width * Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y));
}

/** Top left corners, best first. */
function placesBeside({ width, height }: Size, target: Rect): [number, number][] {
  const above = target.y - GAP - height;
  const below = target.y + target.height + GAP;
  const before = target.x - GAP - width;
  const after = target.x + target.width + GAP;
  const centred = target.x + (target.width - width) / 2;
  const level = target.y + (target.height - height) / 2;
  return [
    [centred, above],
    [centred, below],
    [after, level],
    [before, level],
    [after, above],
    [before, above],
    [after, below],
    [before, below],
    [centred, above - height - GAP],
    [centred, below + height + GAP],
  ];
}

export function createPlateLayout(view: Size): PlateLayout {
  const taken: Rect[] = [];

  function place(size: Size, target: Rect): Rect {
    const shrink = Math.min(1, (view.width - 2 * GAP) / size.width);
    const [width, height] = [size.width * shrink, size.height * shrink];
    let best = target;
    let leastCovered = Infinity;
    for (const [left, top] of placesBeside({ width, height }, target)) {
      const x = clamp(left, GAP, view.width - GAP - width);
      const y = clamp(top, GAP, view.height - GAP - height);
      const rect = { x, y, width, height };
      const covered = taken.reduce((sum, other) => sum + overlap(rect, other), 0);
      if (covered < leastCovered) [best, leastCovered] = [rect, covered];
      if (covered === 0) break;
    }
    taken.push(best);
    return best;
  }

  return { reserve: (rect) => void taken.push(rect), place };
}
