import type { RawImage } from '../../thermal/Frame';
import type { Alignment } from '../Look';
import { levelsOf, type Level } from './Level';
import { brightnessOf, type RgbaImage } from './Plane';
import type { Steps } from './Steps';

interface Candidate extends Alignment {
  readonly score: number;
}

/** How far the search goes each way, as a share of the long edge: 20 pixels of 256. */
const REACH = 0.08;
const NEAR_SCALES = [0.95, 1, 1.05];
/** For a camera that was never aligned, whose visible lens may see far more than its thermal one. */
const FAR_SCALES = Array.from({ length: 19 }, (_, index) => 1.05 ** (index - 14));
/** Shifts this far apart, as a share of the long edge, are different answers: 5 pixels of 256. */
const DISTINCT = 0.02;
const CANDIDATES = 4;
/** How far the best score must lead its best rival. */
const LEAD = 0.08;

function* scored(level: Level, alignments: readonly Alignment[]): Steps<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const alignment of alignments) {
    candidates.push({ ...alignment, score: level.score(alignment) });
    yield;
  }
  return candidates;
}

function bestOf(candidates: readonly Candidate[]): Candidate {
  return candidates.reduce((best, other) => (other.score > best.score ? other : best));
}

/** The best few, without those that are only the flank of a better one. */
function peaksOf(candidates: readonly Candidate[], apart: number): Candidate[] {
  const peaks: Candidate[] = [];
  for (let rest = candidates; rest.length > 0 && peaks.length < CANDIDATES;) {
    const peak = bestOf(rest);
    peaks.push(peak);
    rest = rest.filter(({ dx, dy }) => Math.hypot(dx - peak.dx, dy - peak.dy) > apart);
  }
  return peaks;
}

function gridAround(
  { dx, dy, scale }: Alignment,
  factors: number[],
  reach: number,
  step: number,
): Alignment[] {
  const each = Math.round(reach / step);
  const shifts = Array.from({ length: 2 * each + 1 }, (_, index) => (index - each) * step);
  return factors.flatMap((factor) =>
    shifts.flatMap((x) => shifts.map((y) => ({ dx: dx + x, dy: dy + y, scale: scale * factor }))),
  );
}

/** Many directions, because one straight edge fits equally well anywhere along itself. */
function ringAround({ dx, dy, scale }: Alignment, radius: number): Alignment[] {
  return Array.from({ length: 24 }, (_, index) => {
    const angle = (index * Math.PI) / 12;
    return { dx: dx + radius * Math.cos(angle), dy: dy + radius * Math.sin(angle), scale };
  });
}

/** Walks uphill in half pixels, then in quarters. */
function* climbed(level: Level, start: Alignment, longEdge: number): Steps<Candidate> {
  let [best] = yield* scored(level, [start]);
  for (let step = level.pixel / 2; step >= level.pixel / 4;) {
    const { dx, dy, scale } = best;
    // Moves a typical edge, a third of the picture from its centre, by one step.
    const zoom = (3 * step) / longEdge;
    const neighbours = [-1, 1].flatMap((way) => [
      { dx: dx + way * step, dy, scale },
      { dx, dy: dy + way * step, scale },
      { dx, dy, scale: scale + way * zoom },
    ]);
    const next = bestOf(yield* scored(level, neighbours));
    if (next.score > best.score) best = next;
    else step /= 2;
  }
  return best;
}

function* search(
  levels: Level[],
  start: Alignment,
  factors: number[],
  longEdge: number,
): Steps<Alignment | null> {
  const [coarsest, finest] = [levels[0], levels[levels.length - 1]];

  const grid = gridAround(start, factors, REACH * longEdge, coarsest.pixel);
  let peaks = peaksOf(yield* scored(coarsest, grid), 1.5 * coarsest.pixel);
  for (const level of levels.slice(-2)) {
    const refined: Candidate[] = [];
    for (const peak of peaks) refined.push(yield* climbed(level, peak, longEdge));
    peaks = peaksOf(refined, DISTINCT * longEdge);
  }

  const [{ score, ...alignment }, ...otherPeaks] = peaks;
  const rival = bestOf([
    ...otherPeaks,
    ...(yield* scored(finest, ringAround(alignment, DISTINCT * longEdge))),
  ]);
  // Chance moves a correlation r in proportion to 1 − r², so a high one needs less of a lead.
  const neededLead = LEAD * Math.max(0.5, 1 - score ** 2);
  return score - rival.score >= neededLead ? alignment : null;
}

/**
 * Finds the shift and scale near `start` under which the two pictures' edges agree. Null means unsure: a blank
 * wall, a repeating pattern, or pictures of different things. `visible` has pixels the size of the sensor's.
 */
export function* findAlignment(
  thermal: RawImage,
  visible: RgbaImage,
  start: Alignment,
): Steps<Alignment | null> {
  const { raw, width, height } = thermal;
  const longEdge = Math.max(width, height);
  const levels = yield* levelsOf({ width, height, values: raw }, yield* brightnessOf(visible));
  const near = yield* search(levels, start, NEAR_SCALES, longEdge);
  return near ?? (yield* search(levels, start, FAR_SCALES, longEdge));
}
