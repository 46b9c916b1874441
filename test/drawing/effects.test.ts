import { distance, english, painter, render, renderBare, textsOf } from './render';
import { encode } from 'jpeg-js';
import { nudgeAlignment } from '../../src/utils/imaging/alignment/nudgeAlignment';
import { DISPLAY_EFFECTS, SUPER_RESOLUTIONS } from '../../src/utils/imaging/Look';
import { pictureSize } from '../../src/utils/imaging/viewport';
import { ORIENTATIONS, sceneOf } from '../imaging/sceneOf';
import { DEFAULTS, frameOf, rawOf, regionOf } from '../support/frames';

const grey = { palette: 'whiteHot', lockedSpan: { minC: 10, maxC: 30 } };
const wall = frameOf(rawOf(20));

/** A 640×480 photo, dark on the left and light from column 160 on: thermal column 64 before alignment. */
const { raw: levels } = frameOf((x) => (x < 160 ? 40 : 220), { width: 640, height: 480 });
const data = new Uint8Array(4 * levels.length).map((_, index) => levels[index >> 2]);
const visible = { jpeg: new Uint8Array(encode({ width: 640, height: 480, data }, 90).data), tsMs: 0 };

test('every reading is the same across all effects and factors', () => {
  const frame = frameOf((x, y) => rawOf(20 + ((x * 7 + y * 13) % 50) + (x > 100 ? 30 : 0)));
  const untouched = frame.raw.slice();
  const regions = [
    regionOf('S1', [100, 50]),
    regionOf('L1', [5, 5, 200, 150]),
    regionOf('B1', [90, 90, 140, 130]),
  ];
  const [plain, ...others] = DISPLAY_EFFECTS.flatMap((effect) =>
    SUPER_RESOLUTIONS.map((superResolution) => {
      const scene = sceneOf(frame, { conditions: DEFAULTS, regions, visible, effect, superResolution });
      const texts = textsOf(() => painter.rgba(scene, english, { width: 64, height: 48 }));
      return { texts, measurement: JSON.stringify(scene.measurement) };
    }),
  );
  expect(plain.texts).toHaveLength(11);
  expect(others).toEqual(Array(8).fill(plain));
  expect(frame.raw.every((raw, index) => raw === untouched[index])).toBe(true);
});

describe('super-resolution', () => {
  const rowOf = (celsiusAt, superResolution, lockedSpan = grey.lockedSpan) => {
    const frame = frameOf((x, y) => rawOf(celsiusAt(x, y)), { width: 16, height: 4 });
    const picture = renderBare(sceneOf(frame, { ...grey, lockedSpan, superResolution }), 4);
    return Array.from({ length: 64 }, (_, x) => picture.at(x, 8)[0]);
  };

  test.each(['x2', 'x4'])('%s steepens an edge and leaves it in its place', (factor) => {
    const [plain, sharp] = ['off', factor].map((setting) => rowOf((x) => (x < 8 ? 15 : 25), setting));
    expect(sharp[32] - sharp[31]).toBeGreaterThan(1.3 * (plain[32] - plain[31]));
    expect(Math.abs(sharp[31] + sharp[32] - 255)).toBeLessThanOrEqual(1);
    // The warm side is 191, and the step 128.
    expect(Math.max(...sharp)).toBeLessThan(191 + 0.07 * 128);
  });

  test('leaves noise as it is', () => {
    const noise = (x, y) => 20 + 0.03 * ((x * 7 + y * 3) % 5);
    const [plain, sharp] = ['off', 'x4'].map((setting) => rowOf(noise, setting, { minC: 19, maxC: 21 }));
    expect(distance(plain, sharp)).toBeLessThanOrEqual(1);
  });
});

describe('fusion', () => {
  const alignment = { dx: 10, dy: 0, scale: 0.925 };
  const changed = (colour) => distance(colour, [128, 128, 128]) > 12;

  test('draws a visible edge where the alignment puts it, and no colour changes elsewhere', () => {
    const picture = render(sceneOf(wall, { ...grey, visible, effect: 'fusion', alignment }), wall);
    // 128 + 0.925 · (48 − 128) + 10 = 64
    expect(picture.where((colour, _, y) => y === 180 && changed(colour)).map(({ x }) => x)).toEqual([47, 48]);
  });

  test.each(ORIENTATIONS)('follows a nudge in the direction on the screen (%o)', (orientation) => {
    const direction = orientation.rotation % 180 === 0 ? { x: 1, y: 0 } : { x: 0, y: 1 };
    const lookOf = (changes) => sceneOf(wall, { ...grey, visible, orientation, textSize: 'S', ...changes });
    const size = pictureSize(lookOf(), 256);
    const plain = render(lookOf(), size);
    const [before, after] = [alignment, nudgeAlignment(lookOf({ alignment }), direction)].map((tried) =>
      render(lookOf({ effect: 'fusion', alignment: tried }), size).where(
        (colour, x, y) => (direction.x ? y : x) === 65 && distance(colour, plain.at(x, y)) > 12,
      ),
    );
    expect(before).toHaveLength(2);
    expect(after).toEqual(before.map(({ x, y }) => ({ x: x + direction.x, y: y + direction.y })));
  });

  test('turns with the picture', () => {
    const orientation = { rotation: 270, mirrored: false };
    const scene = sceneOf(wall, { ...grey, visible, effect: 'fusion', alignment, orientation });
    const picture = render(scene, { width: 192, height: 256 });
    expect(picture.where((colour, x) => x === 65 && changed(colour)).map(({ y }) => y)).toEqual([207, 208]);
  });
});

test('picture-in-picture shows the photo round a thermal window', () => {
  const picture = render(sceneOf(wall, { ...grey, visible, effect: 'pip' }), wall);
  const shown = [
    [30, 170],
    [100, 170],
    [58, 140],
    [100, 140],
  ].map(([x, y]) => picture.at(x, y)[0]);
  expect(distance(shown, [40, 220, 128, 128])).toBeLessThan(3);
});

describe.each(['fusion', 'pip'])('%s leaves the thermal picture as it is', (effect) => {
  const size = { width: 128, height: 96 };
  const plain = render(sceneOf(wall, grey), size);

  test.each([
    ['without a visible frame', null],
    ['with an empty one', new Uint8Array()],
    ['with bytes that are no JPEG', new Uint8Array(500).fill(7)],
    ['with a JPEG cut off in its header', visible.jpeg.subarray(0, 200)],
  ])('%s', (_, jpeg) => {
    const picture = render(sceneOf(wall, { ...grey, effect, visible: jpeg && { jpeg, tsMs: 0 } }), size);
    expect(picture.where((colour, x, y) => distance(colour, plain.at(x, y)) > 0).length).toBe(0);
  });
});

test.each(['fusion', 'pip'])('%s keeps its thermal colours when only part of a JPEG decodes', (effect) => {
  const cutOff = { ...visible, jpeg: visible.jpeg.subarray(0, 900) };
  const picture = render(sceneOf(wall, { ...grey, effect, visible: cutOff }), wall);
  expect(distance(picture.at(100, 140), [128, 128, 128])).toBeLessThan(2);
});

test('a thousand frames leave Skia’s memory where it was', () => {
  const { Malloc, Free } = globalThis.CanvasKit;
  const regions = [
    regionOf('S1', [100, 50]),
    regionOf('L1', [5, 5, 200, 150]),
    regionOf('B1', [90, 90, 140, 130]),
  ];
  const scene = sceneOf(wall, { regions, effect: 'fusion', superResolution: 'x4' });
  const heapTopAfter = (frames) => {
    for (let frame = 0; frame < frames; frame++) {
      const seen = frame % 100 === 0 ? { ...visible, jpeg: visible.jpeg.slice() } : visible;
      painter.record({ ...scene, visible: seen }, english, { width: 480, height: 360 }, 'B1').dispose();
    }
    // Too large for any gap, so it lands above everything in use.
    const probe = Malloc(Uint8Array, 32e6);
    const top = probe.byteOffset;
    Free(probe);
    return top;
  };
  const settled = heapTopAfter(200);
  // One decoded photo may find no gap. Leaking the frames would take 98 MB.
  expect(heapTopAfter(1000) - settled).toBeLessThan(1.5e6);
});
