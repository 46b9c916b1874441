import {
  getDistance,
  createEditHandler,
  createDrawHandler,
  TAP_SLOP,
  applyDefaultSize,
  type DragHandler,
} from '../utils/imaging/regionDrag';
import { createViewport, type Point } from '../utils/imaging/viewport';
import type { Size } from '../utils/thermal/Frame';
import { newRegion } from '../utils/thermal/regionEdits';
import type { Instrument } from './instrument';

export interface RegionTouch {
  readonly handleStart: (point: Point) => void;
  readonly handleMove: (point: Point) => void;
  readonly handleEnd: () => void;
}

/** Creates touch handlers that add, select, move and resize regions in a view of size `view`. */
export function createRegionTouch(instrument: Instrument, view: Size): RegionTouch {
  let touch: { start: Point; drag: DragHandler; moved: boolean } | null = null;

  return {
    handleStart({ x, y }) {
      const scene = instrument.getScene();
      if (!scene) return;
      const start = { x, y };
      const viewport = createViewport(scene, view);
      const { setup, tool, selectedId } = instrument.getState();
      const addedRegion = tool && newRegion(tool, viewport.toSensor(start), setup.regions);
      const drag = addedRegion
        ? createDrawHandler(addedRegion, viewport)
        : createEditHandler(start, setup.regions, selectedId, viewport, scene.frame);
      if (addedRegion) instrument.putRegion(applyDefaultSize(addedRegion, start, viewport));
      instrument.setTool(null);
      instrument.selectRegion(drag && drag(start).id);
      touch = drag && { start, drag, moved: false };
    },

    handleMove(point) {
      if (!touch) return;
      touch.moved ||= getDistance(point, touch.start) > TAP_SLOP;
      if (touch.moved) instrument.putRegion(touch.drag(point));
    },

    handleEnd() {
      touch = null;
    },
  };
}
