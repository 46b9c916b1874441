import type { Measurement, RegionStatistics } from './measure';
import { differenceK } from './Reading';

/** Maximum against the reference's maximum and average against its average; null where out of range. */
export interface DeltaT {
  readonly maxK: number | null;
  readonly avgK: number | null;
}

/** Null for the reference itself, and when there is none. */
export function deltaT(
  own: RegionStatistics,
  { regions }: Measurement,
  referenceId: string | null,
): DeltaT | null {
  const reference = regions.find(({ region }) => region.id === referenceId);
  if (!reference || own.region.id === referenceId) return null;
  return {
    maxK: differenceK(own.max.reading, reference.max.reading),
    avgK: differenceK(own.avg, reference.avg),
  };
}
