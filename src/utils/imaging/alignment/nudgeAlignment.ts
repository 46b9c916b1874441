import type { Alignment } from '../Look';
import { orientedSize } from '../orientation';
import type { SceneInput } from '../Scene';
import { createViewport, type Point } from '../viewport';

/** Shifts the visible image by one thermal pixel in screen direction (`x`, `y`), in any orientation. */
export function nudgeAlignment(scene: SceneInput, { x, y }: Point): Alignment {
  const { dx, dy, scale } = scene.look.alignment;
  const [a, b, , c, d] = createViewport(scene, orientedSize(scene.frame, scene.look.orientation)).matrix;
  return { dx: dx - scale * (a * x + c * y), dy: dy - scale * (b * x + d * y), scale };
}
