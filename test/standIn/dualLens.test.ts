import { decode } from 'jpeg-js';
import { SCENES } from '../../dev/camera/scenes';
import { TRUE_ALIGNMENT } from '../../dev/camera/VisibleLens';
import { connectedCamera } from './connectedCamera';

/** The left, right, top and bottom edges of the patch around a point, each found by walking straight out. */
function edgesAround(x, y, isInside) {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const reach = (dx, dy, steps = 1) =>
    isInside(column + dx * steps, row + dy * steps) ? reach(dx, dy, steps + 1) : steps;
  return [column + 1 - reach(-1, 0), column + reach(1, 0), row + 1 - reach(0, -1), row + reach(0, 1)];
}

test.each([
  ['single', false, 0],
  ['dual', true, 10],
])('the %s model says %s of a visible camera, and sends %i JPEGs a second', async (model, has, count) => {
  const { camera, info, visibleFrames } = await connectedCamera({ model });
  camera.emitFrames(26);
  expect(info.hasVisibleCamera).toBe(has);
  expect(visibleFrames.filter(({ tsMs }) => tsMs > 40)).toHaveLength(count);
});

test('the tape lies in the visible picture where the stated alignment puts it, as the hand moves', async () => {
  const { camera, frames, visibleFrames } = await connectedCamera({ model: 'dual' });
  camera.emitFrames(3, 2000);
  const { dx, dy, scale } = TRUE_ALIGNMENT;
  const visibleX = (x) => 2.5 * (128 + scale * (x - 128) + dx);
  const visibleY = (y) => 2.5 * (96 + scale * (y - 96) + dy);
  const { centre } = SCENES.fuseBoard.landmarks.tape;
  const [tapeX, tapeY] = [centre.y * 256, (1 - centre.x) * 192];

  frames.forEach(({ raw }, index) => {
    const { width, height, data } = decode(visibleFrames[index].jpeg);
    expect([width, height]).toEqual([640, 480]);
    const warmerThan = (celsius) => (x, y) => raw[y * 256 + x] / 64 - 273.15 > celsius;
    // Halfway between the tape and the back plate on one axis, and the tape and the bar on the other.
    const [left, right] = edgesAround(tapeX, tapeY, warmerThan(48));
    const [, , top, bottom] = edgesAround(tapeX, tapeY, warmerThan(55));
    const expected = [visibleX(left), visibleX(right), visibleY(top), visibleY(bottom)];
    const found = edgesAround(visibleX(tapeX), visibleY(tapeY), (x, y) => data[(y * width + x) * 4] < 55);
    found.forEach((edge, side) => expect(Math.abs(edge - expected[side]) / 2.5).toBeLessThan(1));
  });
});
