import type { Pixel } from './Frame';
import type { Runs } from './Totals';

export const REGION_TYPES = ['spot', 'line', 'box'] as const;
export type RegionType = (typeof REGION_TYPES)[number];

export interface Region {
  /** Its mark on the picture, such as `S1`, `L2` or `B3`; unique within one picture. */
  readonly id: string;
  readonly type: RegionType;
  /** A line's ends or a box's corners, both included, in either order. A spot has the same pixel twice. */
  readonly from: Pixel;
  readonly to: Pixel;
  /** The user's own name for it, or empty. */
  readonly name: string;
  /** Null follows the picture's emissivity. */
  readonly emissivity: number | null;
}

/** The marks that one picture can hold. */
export const REGION_IDS: Record<RegionType, readonly string[]> = {
  spot: ['S1', 'S2', 'S3'],
  line: ['L1', 'L2'],
  box: ['B1', 'B2', 'B3'],
};

export const REGION_NAME_MAX_LENGTH = 24;

/** Edges are included. */
export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function boundsOf({ from, to }: Pick<Region, 'from' | 'to'>): Bounds {
  return {
    left: Math.min(from.x, to.x),
    top: Math.min(from.y, to.y),
    right: Math.max(from.x, to.x),
    bottom: Math.max(from.y, to.y),
  };
}

/** A line's pixels from `from` to `to`. They are the same pixels whichever way it was drawn. */
export function linePixels({ from, to }: Pick<Region, 'from' | 'to'>): Pixel[] {
  if ((from.x - to.x || from.y - to.y) > 0) return linePixels({ from: to, to: from }).reverse();
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const steps = Math.max(dx, Math.abs(dy));
  const pixels = [from];
  for (let k = 1; k <= steps; k++) {
    pixels.push({
      x: from.x + Math.floor((k * dx) / steps + 0.5),
      y: from.y + Math.floor((k * dy) / steps + 0.5),
    });
  }
  return pixels;
}

/** A region's pixels in an image of this width. */
export function regionRuns(region: Region, width: number): Runs {
  const runs: number[] = [];
  if (region.type === 'line') {
    const indexes = linePixels(region).map(({ x, y }) => y * width + x);
    for (const index of indexes.sort((a, b) => a - b)) runs.push(index, index + 1);
  } else {
    const { left, top, right, bottom } = boundsOf(region);
    for (let y = top; y <= bottom; y++) runs.push(y * width + left, y * width + right + 1);
  }
  return runs;
}

/** How lists, tables and reports name a region: `B1`, or `B1 Main fuse`. */
export function regionTitle({ id, name }: Region): string {
  return name ? `${id} ${name}` : id;
}
