import type { Region } from '../thermal/Region';
import { movedBy } from '../thermal/regionEdits';
import { orientedSize } from './orientation';
import type { SceneInput } from './Scene';
import { createViewport, type Point } from './viewport';

/** Moves `region` by one sensor pixel in screen `direction`, in any orientation. */
export function nudgeRegion(region: Region, direction: Point, scene: SceneInput): Region {
  const viewport = createViewport(scene, orientedSize(scene.frame, scene.look.orientation));
  const { x, y } = viewport.toView(region.from);
  const target = viewport.toSensor({ x: x + direction.x, y: y + direction.y });
  return movedBy(region, { x: target.x - region.from.x, y: target.y - region.from.y }, scene.frame);
}

/** Whether the region extends into the bottom 20 % of the displayed image. */
export function isAtBottom({ from, to }: Region, scene: SceneInput): boolean {
  const viewport = createViewport(scene, { width: 1, height: 1 });
  return Math.max(viewport.toView(from).y, viewport.toView(to).y) > 0.8;
}
