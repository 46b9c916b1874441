/** Hit testing and drag handlers for regions. */
import { least } from 'd3-array';
import { clamp } from '../thermal/clamp';
import type { Pixel, Size } from '../thermal/Frame';
import type { Region } from '../thermal/Region';
import { movedBy } from '../thermal/regionEdits';
import type { Point, Viewport } from './viewport';

/** Returns the region for the current touch `point`. */
export type DragHandler = (point: Point) => Region;

/** Half the touch target size, in dp. */
const HIT_RADIUS = 28;
/** The maximum movement of a tap, in dp. */
export const TAP_SLOP = 6;
/** Half the size of a line or box that is created by a tap, in dp. */
const DEFAULT_HALF_SIZE = 36;

export const getDistance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function getDistanceToLine(point: Point, a: Point, b: Point): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const projection = clamp(((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return getDistance(point, { x: a.x + projection * dx, y: a.y + projection * dy });
}

/** Interior points score up to `HIT_RADIUS`, so regions inside a box take priority over the box. */
function getDistanceToBox(point: Point, a: Point, b: Point): number {
  const outsideX = Math.abs(point.x - (a.x + b.x) / 2) - Math.abs(a.x - b.x) / 2;
  const outsideY = Math.abs(point.y - (a.y + b.y) / 2) - Math.abs(a.y - b.y) / 2;
  const outside = Math.max(outsideX, outsideY);
  return outside > 0 ? outside : Math.min(-outside, HIT_RADIUS);
}

/** Returns each handle as `to`, with its fixed opposite point as `from`. */
function getHandles({ type, from, to }: Region): Pick<Region, 'from' | 'to'>[] {
  const getHandlePair = (a: Pixel, b: Pixel): Pick<Region, 'from' | 'to'>[] => [
    { from: a, to: b },
    { from: b, to: a },
  ];
  if (type === 'spot') return [];
  if (type === 'line') return getHandlePair(from, to);
  return [...getHandlePair(from, to), ...getHandlePair({ x: from.x, y: to.y }, { x: to.x, y: from.y })];
}

/** Resizes a new region, anchored at the touch start. */
export function createDrawHandler(region: Region, viewport: Viewport): DragHandler {
  return (point) => {
    const to = viewport.toSensor(point);
    return { ...region, from: region.type === 'spot' ? to : region.from, to };
  };
}

/** Gives `region` the default size around `centre`. */
export function applyDefaultSize(region: Region, centre: Point, viewport: Viewport): Region {
  const halfWidth = region.type === 'spot' ? 0 : DEFAULT_HALF_SIZE;
  const halfHeight = region.type === 'box' ? DEFAULT_HALF_SIZE : 0;
  const [from, to] = [-1, 1].map((sign) =>
    viewport.toSensor({ x: centre.x + sign * halfWidth, y: centre.y + sign * halfHeight }),
  );
  return { ...region, from, to };
}

/**
 * Resizes the selected region if `start` hits a handle, or moves the nearest region within `HIT_RADIUS`.
 * Returns null if nothing is hit.
 */
export function createEditHandler(
  start: Point,
  regions: readonly Region[],
  selectedId: string | null,
  viewport: Viewport,
  sensor: Size,
): DragHandler | null {
  const getDistanceToPixel = (pixel: Pixel): number => getDistance(start, viewport.toView(pixel));

  const selected = regions.find(({ id }) => id === selectedId);
  const handle = selected && least(getHandles(selected), ({ to }) => getDistanceToPixel(to));
  // Reduce the handles' hit radius on a small region, so its centre can still be dragged.
  if (handle && getDistanceToPixel(handle.to) < Math.min(HIT_RADIUS, getDistanceToPixel(handle.from) / 2)) {
    const corner = viewport.toView(handle.to);
    return (point) => {
      const moved = viewport.toSensor({ x: corner.x + point.x - start.x, y: corner.y + point.y - start.y });
      return handle.to === selected.from
        ? { ...selected, from: moved }
        : { ...selected, from: handle.from, to: moved };
    };
  }

  const getDistanceToRegion = ({ type, from, to }: Region): number =>
    (type === 'box' ? getDistanceToBox : getDistanceToLine)(
      start,
      viewport.toView(from),
      viewport.toView(to),
    );
  const nearest = least(regions, getDistanceToRegion);
  if (!nearest || getDistanceToRegion(nearest) > HIT_RADIUS) return null;
  const startPixel = viewport.toSensor(start);
  return (point) => {
    const { x, y } = viewport.toSensor(point);
    return movedBy(nearest, { x: x - startPixel.x, y: y - startPixel.y }, sensor);
  };
}
