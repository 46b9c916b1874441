import type { MarkerColour } from '../imaging/markerColours';
import type { Point, Rect } from '../imaging/viewport';
import { isReliable } from '../thermal/Conditions';
import type { RegionStatistics } from '../thermal/measure';
import type { Reading } from '../thermal/Reading';
import { boundsOf, type Region } from '../thermal/Region';
import type { PixelReading } from '../thermal/Statistics';
import type { Thermometer } from '../thermal/Thermometer';
import type { Drawing } from './Drawing';
import type { Label, Plate } from './Pen';

const RADIUS = { crosshair: 12, crosshairGap: 4, spot: 6, handle: 6, extreme: 10, regionExtreme: 8 };

/** A label waiting for room beside its marker. */
interface Caption {
  readonly label: Label;
  readonly target: Rect;
}

function spanning(a: Point, b: Point): Rect {
  const [x, y] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
  return { x, y, width: Math.abs(a.x - b.x), height: Math.abs(a.y - b.y) };
}

function reserveAround({ layout }: Drawing, { x, y }: Point, radius: number): Rect {
  const rect = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  layout.reserve(rect);
  return rect;
}

function labelOf({ format }: Drawing, reading: Reading, by: Thermometer, colour: MarkerColour): Label {
  if (reading.kind === 'outOfRange') return { value: format.reading(reading), colour: 'warn' };
  const reliable = isReliable(by.conditions.emissivity);
  return { value: format.degrees(reading.celsius), colour: reliable ? colour : 'warn' };
}

function drawCrosshair(drawing: Drawing): Caption {
  const { measurement, thermometer } = drawing.scene;
  const at = drawing.viewport.toView(measurement.centre);
  const arm = (dx: number, dy: number): [Point, Point] => [
    { x: at.x + dx * RADIUS.crosshairGap, y: at.y + dy * RADIUS.crosshairGap },
    { x: at.x + dx * RADIUS.crosshair, y: at.y + dy * RADIUS.crosshair },
  ];
  drawing.pen.lines([arm(1, 0), arm(-1, 0), arm(0, 1), arm(0, -1)], 'text');
  return {
    label: labelOf(drawing, measurement.centre.reading, thermometer, 'text'),
    target: reserveAround(drawing, at, RADIUS.crosshair),
  };
}

function drawTriangle(drawing: Drawing, pixel: PixelReading, radius: number, kind: 'hot' | 'cold'): Rect {
  const at = drawing.viewport.toView(pixel);
  drawing.pen.triangle(at, radius, kind);
  return reserveAround(drawing, at, radius);
}

function drawExtreme(drawing: Drawing, pixel: PixelReading, kind: 'hot' | 'cold'): Caption {
  return {
    label: labelOf(drawing, pixel.reading, drawing.scene.thermometer, kind),
    target: drawTriangle(drawing, pixel, RADIUS.extreme, kind),
  };
}

/** Returns what the region's label belongs beside, and where its handles go. */
function drawOutline(drawing: Drawing, region: Region, colour: MarkerColour): [Rect, Point[]] {
  const { pen, viewport } = drawing;
  if (region.type === 'box') {
    // The outline runs round the outside of the pixels that are measured.
    const { left, top, right, bottom } = boundsOf(region);
    const a = viewport.toView({ x: left - 0.5, y: top - 0.5 });
    const b = viewport.toView({ x: right + 0.5, y: bottom + 0.5 });
    const rect = spanning(a, b);
    pen.frame(rect, colour);
    return [rect, [a, b, { x: a.x, y: b.y }, { x: b.x, y: a.y }]];
  }
  const from = viewport.toView(region.from);
  if (region.type === 'spot') {
    pen.ring(from, RADIUS.spot, colour);
    return [reserveAround(drawing, from, RADIUS.spot + 1), []];
  }
  const to = viewport.toView(region.to);
  pen.lines([[from, to]], colour);
  return [reserveAround(drawing, from.y <= to.y ? from : to, RADIUS.handle), [from, to]];
}

function drawRegion(drawing: Drawing, { region, thermometer, min, max }: RegionStatistics): Caption {
  const selected = region.id === drawing.selectedId;
  const colour = selected ? 'accent' : 'text';
  const [target, handles] = drawOutline(drawing, region, colour);
  for (const handle of selected ? handles : []) {
    drawing.pen.disc(handle, RADIUS.handle, colour);
    reserveAround(drawing, handle, RADIUS.handle);
  }
  if (drawing.scene.frame.status !== 'live') return { label: { mark: region.id, value: '', colour }, target };

  const maximum = region.type !== 'spot';
  if (selected && maximum) {
    drawTriangle(drawing, min, RADIUS.regionExtreme, 'cold');
    drawTriangle(drawing, max, RADIUS.regionExtreme, 'hot');
  }
  return {
    label: { mark: region.id, maximum, ...labelOf(drawing, max.reading, thermometer, colour) },
    target,
  };
}

/** Returns the markers' plates. */
export function drawMarkers(drawing: Drawing): Plate[] {
  const { pen, layout, scene } = drawing;
  const { frame, regions } = scene.measurement;
  const captions = regions.map((statistics) => drawRegion(drawing, statistics));
  const centre = drawCrosshair(drawing);
  // The extremes move with every frame. They choose last, so that they do not push the other plates about.
  if (scene.frame.status === 'live') {
    captions.push(centre, drawExtreme(drawing, frame.min, 'cold'), drawExtreme(drawing, frame.max, 'hot'));
  }
  return captions.map(({ label, target }) => ({ label, rect: layout.place(pen.plateSize(label), target) }));
}
