import { distance, english, imageOf, painter, render, renderBare, rgb, textsOf } from './render';
import { decode } from 'jpeg-js';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { createViewport, pictureSize } from '../../src/utils/imaging/viewport';
import { ORIENTATIONS, sceneOf } from '../imaging/sceneOf';
import { frameOf, rawOf, regionOf } from '../support/frames';

const [TEXT, ACCENT, HOT, COLD, WARN] = ['#F5F7F8', '#5CE6C4', '#FF9C85', '#86C5FF', '#FFD24D'].map(rgb);
const PHONE = { width: 480, height: 360 };

const oddPixels = { '10,20': 80, '200,150': -3.4 };
const wall = frameOf((x, y) => rawOf(oddPixels[`${x},${y}`] ?? 20));
const grey = { palette: 'whiteHot', lockedSpan: { minC: 20, maxC: 40 } };

const like = (colour) => (other) => other.every((channel, index) => channel === colour[index]);
const middleOf = (pixels) =>
  ['x', 'y'].map((axis) => pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length);
const extentOf = (pixels, axis) => new Set(pixels.map((pixel) => pixel[axis])).size;

function written(scene, { size = PHONE, format = english, selectedId = null } = {}) {
  return textsOf(() => painter.record(scene, format, size, selectedId).dispose());
}

test.each([
  [0, false, 10, 20],
  [90, false, 171, 10],
  [180, false, 245, 171],
  [270, false, 20, 245],
  [0, true, 245, 20],
])('field fault: markers miss after turning (%d°, mirrored %s)', (rotation, mirrored, x, y) => {
  const scene = sceneOf(wall, { ...grey, textSize: 'S', orientation: { rotation, mirrored } });
  const size = pictureSize(scene, 256);
  const picture = render(scene, size);
  const [markerX, markerY] = middleOf(
    picture.where(like(HOT)).filter((at) => Math.hypot(at.x - x, at.y - y) < 11),
  );
  expect(Math.hypot(markerX - x, markerY - y)).toBeLessThan(0.6);
  const matrices = new Set(written(scene, { size }).map(({ matrix: [a, b, , c, d] }) => [a, b, c, d].join()));
  expect([...matrices]).toEqual(['1,0,0,1']);
});

describe.each([
  ['off', 1],
  ['x2', 2],
  ['x4', 4],
])('with super-resolution %s', (superResolution, zoom) => {
  const frame = frameOf((x, y) => rawOf(x === 5 && y === 3 ? 40 : 20), { width: 24, height: 18 });

  test.each(ORIENTATIONS)('field fault: region reads other pixels (%o)', (orientation) => {
    const look = { ...grey, orientation, superResolution };
    const scene = sceneOf(frame, look);
    const picture = renderBare(scene, zoom);
    const [x, y] = middleOf(picture.where(([level]) => level > 128)).map((index) => index + 0.5);
    const viewport = createViewport(scene, picture);
    const [from, to] = [-0.4, 0.4].map((side) =>
      viewport.toSensor({ x: x + side * zoom, y: y + side * zoom }),
    );
    const [box] = sceneOf(frame, { ...look, regions: [regionOf('B1', [from.x, from.y, to.x, to.y])] })
      .measurement.regions;
    expect(box.pixels).toBe(1);
    expect(box.max.reading.celsius).toBeCloseTo(40, 1);
  });
});

test('field fault: saved picture bare or stretched', () => {
  const frame = frameOf((x, y) =>
    rawOf(Math.hypot(x - 190, y - 130) < 30 ? 30 : (oddPixels[`${x},${y}`] ?? 20)),
  );
  const scene = sceneOf(frame, {
    lockedSpan: grey.lockedSpan,
    orientation: { rotation: 90, mirrored: false },
  });
  let jpeg;
  const texts = textsOf(() => (jpeg = decode(painter.jpeg(scene, english, pictureSize(scene, 480)))));
  const picture = imageOf(jpeg.data, jpeg);
  const near = (colour, hex) => distance(colour, rgb(hex)) < 40;

  expect([jpeg.width, jpeg.height]).toEqual([360, 480]);
  const target = picture.where((colour, x, y) => x < 300 && y > 260 && near(colour, '#e24f3c'));
  expect(Math.abs(extentOf(target, 'x') - 110)).toBeLessThan(3);
  expect(Math.abs(extentOf(target, 'y') - 110)).toBeLessThan(3);
  expect(near(picture.at(321, 19), '#FF9C85')).toBe(true);
  expect(near(picture.at(349, 240), '#e24f3c')).toBe(true);
  expect(texts.map(({ text }) => text)).toEqual(['40.0\u00a0°C', '20.0\u00a0°C', '20.0', '20.0', '80.0']);
});

describe('plates', () => {
  const regions = [
    regionOf('S1', [200, 150]),
    regionOf('L1', [0, 20, 60, 20]),
    regionOf('B1', [150, 100, 220, 170]),
  ];

  test('give the bar’s ends, each region, the centre and the extremes in the user’s language and unit', () => {
    const texts = written(sceneOf(wall, { ...grey, regions }), { format: createFormatter('pl', 'F') });
    expect(texts.map(({ text }) => text).join(' | ')).toBe(
      '104,0\u00a0°F | 68,0\u00a0°F | S1 | 25,9 | L1 | 176,0 | B1 | 68,0 | 68,0 | 25,9 | 176,0',
    );
  });

  test('warn of a saturated pixel and of a low emissivity, also on the selected region', () => {
    const frame = frameOf((x, y) => (x === 160 && y === 110 ? 31562 : rawOf(20)));
    const shiny = { ...regions[1], emissivity: 0.3 };
    const texts = written(sceneOf(frame, { regions: [regions[0], shiny, regions[2]] }), { selectedId: 'L1' });
    const valueOf = (id) => texts[texts.findIndex(({ text }) => text === id) + 1];
    expect(valueOf('S1')).toMatchObject({ text: '20.0', colour: TEXT });
    expect(valueOf('L1')).toMatchObject({ text: '20.0', colour: WARN });
    expect(valueOf('B1')).toMatchObject({ text: 'Out of range', colour: WARN });
  });

  test.each(Object.entries({ S: 12, M: 15, L: 19, XL: 24 }))('of size %s are %d dp', (textSize, dp) => {
    expect(new Set(written(sceneOf(wall, { regions, textSize })).map(({ size }) => size))).toEqual(
      new Set([dp]),
    );
  });

  test.each(['en', 'pl', 'de', 'es'])('keep the longest text inside a small picture in %s', (language) => {
    const scene = sceneOf(frameOf(31562), { regions, textSize: 'XL', orientation: ORIENTATIONS[2] });
    const texts = written(scene, {
      size: { width: 210, height: 280 },
      format: createFormatter(language, 'C'),
    });
    expect(texts).toHaveLength(11);
    for (const {
      x,
      width,
      matrix: [scale, , left],
    } of texts) {
      expect(left + scale * x).toBeGreaterThanOrEqual(0);
      expect(left + scale * (x + width)).toBeLessThanOrEqual(210);
    }
  });

  test('show no temperature while the camera calibrates', () => {
    const texts = written(sceneOf({ ...wall, status: 'calibrating' }, { regions }));
    expect(texts.map(({ text }) => text)).toEqual(['S1', 'L1', 'B1']);
  });

  test.each([
    ['warmingUp', 0x8000],
    ['noData', 0],
  ])('and the picture give way to a dark ground when %s', (status, raw) => {
    const picture = render(sceneOf(frameOf(raw, { status }), { regions }), wall);
    expect(picture.where(like(rgb('#0A0C0E')))).toHaveLength(256 * 192);
  });
});

test('a selected box shows handles on its corners, and its own hottest and coldest pixel', () => {
  const inside = { '45,130': 30, '75,150': 15, ...oddPixels };
  const frame = frameOf((x, y) => rawOf(inside[`${x},${y}`] ?? 20));
  const scene = sceneOf(frame, { ...grey, regions: [regionOf('B1', [90, 170, 30, 110])] });
  const places = [
    [27, 107],
    [93, 107],
    [27, 173],
    [93, 173],
    [45, 130],
    [75, 150],
  ];
  const [plain, selected] = [null, 'B1'].map((selectedId) => {
    const picture = render(scene, frame, { selectedId });
    return places.map(([x, y]) => picture.at(x, y));
  });
  expect(selected).toEqual([ACCENT, ACCENT, ACCENT, ACCENT, HOT, COLD]);
  expect(plain).toEqual([0, 0, 0, 0, 128, 0].map((level) => [level, level, level]));
});
