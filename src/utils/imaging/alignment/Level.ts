import type { Alignment } from '../Look';
import { edgeFieldOf, softened, strongestEdges, type Edge, type EdgeField } from './EdgeField';
import { halved, type Plane } from './Plane';
import type { Steps } from './Steps';

/** Both pictures at one resolution. */
export interface Level {
  /** The width of one of its pixels, in thermal pixels. */
  readonly pixel: number;
  /** How well the edges agree under an alignment, from −1 to 1. */
  score(alignment: Alignment): number;
}

/** Long edges in pixels. Finer than the finest gains nothing that the eye could see. */
const FINEST = 320;
const COARSEST = 80;

/** Normalised correlation of the edges, each moved to scale · p + (left, top), with the field. */
function correlation(edges: Edge[], field: EdgeField, scale: number, left: number, top: number): number {
  const { cos, sin, width, height } = field;
  let product = 0;
  let edgeEnergy = 0;
  let fieldEnergy = 0;
  for (let n = 0; n < edges.length; n++) {
    const edge = edges[n];
    // An edge that falls outside still counts against the score, or a sliver of overlap could win by chance.
    edgeEnergy += edge.cos * edge.cos + edge.sin * edge.sin;
    const x = scale * edge.x + left;
    const y = scale * edge.y + top;
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const right = x - (x | 0);
    const down = y - (y | 0);
    const i = (y | 0) * width + (x | 0);
    const j = i + width;
    const d = right * down;
    const c = down - d;
    const b = right - d;
    const a = 1 - right - c;
    const fieldCos = a * cos[i] + b * cos[i + 1] + c * cos[j] + d * cos[j + 1];
    const fieldSin = a * sin[i] + b * sin[i + 1] + c * sin[j] + d * sin[j + 1];
    product += edge.cos * fieldCos + edge.sin * fieldSin;
    fieldEnergy += fieldCos * fieldCos + fieldSin * fieldSin;
  }
  return product / (Math.sqrt(edgeEnergy * fieldEnergy) || 1);
}

/** Coarsest first. The two planes share their centre and their pixel size. */
export function* levelsOf(thermal: Plane, visible: Plane): Steps<Level[]> {
  function* from(smallThermal: Plane, smallVisible: Plane, pixel: number): Steps<Level[]> {
    const longEdge = Math.max(smallThermal.width, smallThermal.height);
    const coarser =
      longEdge > COARSEST
        ? yield* from(yield* halved(smallThermal), yield* halved(smallVisible), 2 * pixel)
        : [];
    if (longEdge > FINEST) return coarser;

    const edges = yield* strongestEdges(yield* edgeFieldOf(smallThermal));
    const field = yield* softened(yield* edgeFieldOf(smallVisible));
    const score: Level['score'] = ({ dx, dy, scale }) => {
      // A pixel's centre is half a pixel past its index.
      const left = ((visible.width - scale * thermal.width) / 2 + dx) / pixel + (scale - 1) / 2;
      const top = ((visible.height - scale * thermal.height) / 2 + dy) / pixel + (scale - 1) / 2;
      return correlation(edges, field, scale, left, top);
    };
    return [...coarser, { pixel, score }];
  }
  return yield* from(thermal, visible, 1);
}
