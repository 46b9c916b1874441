import { DEFAULT_LOOK } from '../../src/utils/imaging/Look';
import { composeScene } from '../../src/utils/imaging/Scene';
import { UNCORRECTED } from '../support/frames';

export const ORIENTATIONS = [0, 90, 180, 270].flatMap((rotation) =>
  [false, true].map((mirrored) => ({ rotation, mirrored })),
);

/** Whatever else is given changes the look. */
export function sceneOf(frame, { conditions = UNCORRECTED, regions = [], visible = null, ...look } = {}) {
  const setup = { conditions, regions, referenceId: null };
  return composeScene({
    frame,
    visible,
    setup,
    look: { ...DEFAULT_LOOK, orientation: ORIENTATIONS[0], ...look },
  });
}
