import { clamp } from './clamp';
import type { Pixel, Size } from './Frame';
import { boundsOf, REGION_IDS, type Region, type RegionType } from './Region';

/** Null when the picture already holds as many of this type as it may. */
export function newRegion(type: RegionType, at: Pixel, existing: readonly Region[]): Region | null {
  const id = REGION_IDS[type].find((candidate) => !existing.some((region) => region.id === candidate));
  return id ? { id, type, from: at, to: at, name: '', emissivity: null } : null;
}

/** Moves a region as far as the sensor's edges allow, keeping its shape. */
export function movedBy(region: Region, by: Pixel, sensor: Size): Region {
  const { left, top, right, bottom } = boundsOf(region);
  const dx = clamp(by.x, -left, sensor.width - 1 - right);
  const dy = clamp(by.y, -top, sensor.height - 1 - bottom);
  const shift = ({ x, y }: Pixel): Pixel => ({ x: x + dx, y: y + dy });
  return { ...region, from: shift(region.from), to: shift(region.to) };
}

export function fitsOn(region: Pick<Region, 'from' | 'to'>, sensor: Size): boolean {
  const { left, top, right, bottom } = boundsOf(region);
  return left >= 0 && top >= 0 && right < sensor.width && bottom < sensor.height;
}
