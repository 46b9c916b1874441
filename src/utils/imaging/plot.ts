/** Scales and paths for a temperature chart with integer x values (seconds or pixel indexes). */
import { extent, nice, ticks } from 'd3-array';
import type { Size } from '../thermal/Frame';
import { temperatureIn, type Unit } from '../thermal/units';
import { automaticSpan } from './span';

export interface PlotPoint {
  readonly x: number;
  /** Null is out of range. */
  readonly celsius: number | null;
}

export interface Plot {
  scaleX(x: number): number;
  scaleY(celsius: number): number;
  /** Ticks in the display unit. Empty if no point is in range. */
  readonly yTicks: readonly { degrees: number; y: number }[];
  /** Builds an SVG path with a gap at each missing x value and each out-of-range point. */
  buildPath(points: readonly PlotPoint[]): string;
}

export function createPlot(
  allPoints: readonly PlotPoint[],
  [minX, maxX]: readonly [number, number],
  unit: Unit,
  size: Size,
): Plot {
  const [minC, maxC] = extent(allPoints, ({ celsius }) => celsius);
  const span = automaticSpan({ minC: minC ?? 0, maxC: maxC ?? 0 });
  const tickCount = Math.max(2, Math.min(5, Math.floor(size.height / 36)));
  const [low, high] = nice(temperatureIn(unit, span.minC), temperatureIn(unit, span.maxC), tickCount);
  const scaleDegrees = (degrees: number): number => (size.height * (high - degrees)) / (high - low);
  const scaleX = (x: number): number => (size.width * (x - minX)) / (maxX - minX);
  const scaleY = (celsius: number): number => scaleDegrees(temperatureIn(unit, celsius));

  return {
    scaleX,
    scaleY,
    yTicks:
      minC === undefined
        ? []
        : ticks(low, high, tickCount).map((degrees) => ({ degrees, y: scaleDegrees(degrees) })),
    buildPath(points) {
      let path = '';
      let lastX = NaN;
      for (const { x, celsius } of points) {
        if (celsius === null) continue;
        const coordinates = `${scaleX(x).toFixed(1)} ${scaleY(celsius).toFixed(1)}`;
        // `h0.1` makes an isolated point visible.
        path += x === lastX + 1 ? `L${coordinates}` : `M${coordinates}h0.1`;
        lastX = x;
      }
      return path;
    },
  };
}

/** Separates ascending `positions` by at least `gap`, without exceeding `limit`. */
export function separatePositions(positions: readonly number[], gap: number, limit: number): number[] {
  let previous = -Infinity;
  return positions.map((position, index) => {
    previous = Math.min(Math.max(position, previous + gap), limit - gap * (positions.length - 1 - index));
    return previous;
  });
}
