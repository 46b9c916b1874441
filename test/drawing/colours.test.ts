import { distance, render, renderBare, rgb } from './render';
import { SUPER_RESOLUTIONS } from '../../src/utils/imaging/Look';
import { PALETTE_NAMES, PALETTES } from '../../src/utils/imaging/palettes';
import { sceneOf } from '../imaging/sceneOf';
import { frameOf, rawOf, UNCORRECTED } from '../support/frames';
import { slowReading } from '../support/slowModel';

const SMALL = { width: 16, height: 12 };

test.each(PALETTE_NAMES)('field fault: below zero wraps, in %s', (palette) => {
  const frame = frameOf((x) => (x < 8 ? 16842 : rawOf(90)), SMALL);
  const picture = renderBare(sceneOf(frame, { palette, lockedSpan: { minC: 0, maxC: 40 } }));
  expect(picture.at(7, 5)).toEqual(rgb(PALETTES[palette][0]));
  expect(picture.at(8, 5)).toEqual(rgb(PALETTES[palette].at(-1)));
});

test('field fault: a hand recolours everything', () => {
  const wall = (x) => rawOf(18.5 + x / 3);
  const [before, after] = [wall, (x, y) => (y < 6 ? wall(x) : rawOf(60))].map((fill) =>
    renderBare(sceneOf(frameOf(fill, SMALL), { lockedSpan: { minC: 18, maxC: 24 } })),
  );
  const upperHalf = ({ rgba }) => Array.from(rgba.subarray(0, rgba.length / 2));
  expect(upperHalf(after)).toEqual(upperHalf(before));
  expect(after.at(3, 9)).not.toEqual(before.at(3, 9));
});

describe.each([1, 0.5])('a ramp at ε %d', (emissivity) => {
  const conditions = { ...UNCORRECTED, emissivity };
  const lockedSpan = { minC: 10, maxC: 130 };
  const apparentAt = (x) => 5 + x / 2;
  const frame = frameOf((x) => rawOf(apparentAt(x)));
  const shares = Array.from(
    { length: 256 },
    (_, x) => (slowReading(rawOf(apparentAt(x)), frame.calibration, conditions) - 10) / 120,
  );

  test('field fault: bar disagrees with picture', () => {
    const picture = render(sceneOf(frame, { conditions, lockedSpan }), frame);
    const midway = shares.findIndex((share) => share > 0.497);
    expect(distance(picture.at(midway, 180), picture.at(245, 95))).toBeLessThan(6);
    expect(distance(picture.at(midway, 180), rgb(PALETTES.iron[4]))).toBeLessThan(4);
  });

  test('has colours linear in corrected temperature', () => {
    const picture = renderBare(sceneOf(frame, { conditions, lockedSpan, palette: 'whiteHot' }));
    const errors = shares.map((share, x) => picture.at(x, 0)[0] - 255 * Math.min(1, Math.max(0, share)));
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1);
  });
});

test.each([16, 15, 1])('each pixel of a frame %d wide gets its own colour', (width) => {
  const level = (x, y) => (37 * x + 101 * y) % 256;
  const frame = frameOf((x, y) => rawOf(-0.15) + 16 * level(x, y), { width, height: 9 });
  const picture = renderBare(
    sceneOf(frame, { palette: 'whiteHot', lockedSpan: { minC: -0.15, maxC: 63.6 } }),
  );
  expect(picture.where(([grey], x, y) => grey !== level(x, y))).toEqual([]);
});

describe('out of range', () => {
  const ramp = frameOf((x) => rawOf(x / 2), { width: 200, height: 1 });
  const paletteColours = PALETTE_NAMES.flatMap((palette) => {
    const picture = renderBare(sceneOf(ramp, { palette }));
    return Array.from({ length: 200 }, (_, x) => picture.at(x, 0));
  });
  const foreign = (colour) => paletteColours.every((other) => distance(colour, other) > 45);
  const withPixel = (raw) => frameOf((x, y) => (x === 5 && y === 7 ? raw : rawOf(20 + x)), SMALL);

  test.each(SUPER_RESOLUTIONS)(
    'marks exactly that pixel, in colours of no palette (%s)',
    (superResolution) => {
      const [above, below] = [31562, 100].map((raw) =>
        renderBare(sceneOf(withPixel(raw), { superResolution }), 4),
      );
      const square = above.where((_, x, y) => x >> 2 === 5 && y >> 2 === 7);
      expect(above.where(foreign)).toEqual(square);
      expect(below.where(foreign)).toEqual(square);
      expect(distance(above.at(21, 29), below.at(21, 29))).toBeGreaterThan(200);
    },
  );

  test('starts one raw value past each end of the camera’s range', () => {
    const marked = [16201, 16202, 27081, 27082].map((raw) =>
      foreign(renderBare(sceneOf(withPixel(raw))).at(5, 7)),
    );
    expect(marked).toEqual([true, false, false, true]);
  });

  test('includes a pixel that the conditions cannot explain', () => {
    const scene = sceneOf(withPixel(rawOf(0)), { conditions: { ...UNCORRECTED, emissivity: 0.1 } });
    expect(renderBare(scene).where(foreign)).toEqual([{ x: 5, y: 7 }]);
  });
});
