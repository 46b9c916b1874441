import type { Drawing } from './Drawing';
import { fillWith } from './fillWith';
import { paletteShader } from './paletteShader';
import type { Label, Plate } from './Pen';

const WIDTH = 10;
const MARGIN = 6;
/** Leaves the picture's corners to the controls that the screen lays over them. */
const SHARE_OF_HEIGHT = 0.45;

/** Returns the plates for its two ends. */
export function drawColourBar({ canvas, pen, scene, format, view, layout }: Drawing): Plate[] {
  const height = view.height * SHARE_OF_HEIGHT;
  const bar = { x: view.width - MARGIN - WIDTH, y: (view.height - height) / 2, width: WIDTH, height };
  const bottom = bar.y + height;
  pen.frame(bar, 'text');
  const upwards = [0, WIDTH, bar.x, -height, 0, bottom, 0, 0, 1];
  fillWith(canvas, paletteShader(scene.look.palette), { width: 1, height: 1 }, upwards);
  layout.reserve(bar);
  if (scene.frame.status !== 'live') return [];

  return (['maxC', 'minC'] as const).map((end) => {
    const label: Label = { value: format.temperature(scene.span[end]), colour: 'text' };
    const size = pen.plateSize(label);
    const y = end === 'maxC' ? bar.y - MARGIN - size.height : bottom + MARGIN;
    const rect = { x: view.width - MARGIN / 2 - size.width, y, ...size };
    layout.reserve(rect);
    return { label, rect };
  });
}
