import fc from 'fast-check';
import { findAlignment } from '../../src/utils/imaging/alignment/findAlignment';
import { inSlices } from '../../src/utils/imaging/alignment/Steps';
import { frameOf } from '../support/frames';

const SENSOR = { width: 256, height: 192 };
const NONE = { dx: 0, dy: 0, scale: 1 };

const randomFrom = (seed) => () => (seed = (seed * 48271 + 11) % 0x7fffffff) / 0x7fffffff;
const soft = (distance) => Math.min(1, Math.max(0, 0.5 + distance / 2));

/** Round things whose warmth and whose brightness have nothing to do with each other. */
function things(seed, { width, height } = SENSOR) {
  const random = randomFrom(seed);
  const discs = Array.from({ length: 12 }, () => ({
    x: random() * width,
    y: random() * height,
    radius: (0.03 + 0.1 * random()) * width,
    levels: [random() - 0.5, random() - 0.5],
  }));
  return (x, y, band) =>
    discs.reduce((sum, disc) => {
      const inside = (disc.radius ** 2 - (x - disc.x) ** 2 - (y - disc.y) ** 2) / (2 * disc.radius);
      return inside < -1 ? sum : sum + disc.levels[band] * soft(inside);
    }, 0);
}

function align(world, { truth = NONE, start = NONE, seen = world, sensor = SENSOR, view = sensor } = {}) {
  const noise = randomFrom(7);
  const thermal = frameOf((x, y) => 19000 + 600 * world(x + 0.5, y + 0.5, 0) + 10 * noise(), sensor);
  const grey = frameOf((x, y) => {
    const u = (x + 0.5 - view.width / 2 - truth.dx) / truth.scale + sensor.width / 2;
    const v = (y + 0.5 - view.height / 2 - truth.dy) / truth.scale + sensor.height / 2;
    return 128 + 80 * seen(u, v, 1) + 4 * noise();
  }, view);
  const rgba = new Uint8Array(4 * grey.raw.length).map((_, index) => grey.raw[index >> 2]);
  return inSlices(findAlignment(thermal, { ...view, rgba }, start));
}

function expectNear(found, truth, pixels = 0.6) {
  expect(Math.hypot(found.dx - truth.dx, found.dy - truth.dy)).toBeLessThan(pixels);
  expect(Math.abs(found.scale - truth.scale)).toBeLessThan(0.008);
}

test('finds shift and scale, whichever side of an edge is the brighter', async () => {
  const shift = fc.integer({ min: -160, max: 160 }).map((tenths) => tenths / 10);
  const scale = fc.integer({ min: 950, max: 1050 }).map((thousandths) => thousandths / 1000);
  await fc.assert(
    fc.asyncProperty(fc.nat(1e6), fc.record({ dx: shift, dy: shift, scale }), async (seed, truth) => {
      expectNear(await align(things(seed), { truth }), truth);
    }),
    { seed: 1, numRuns: 6, endOnFailure: true },
  );
});

test.each([0.55, 0.7, 0.86, 1.18])('finds a visible lens at scale %d with nothing stored', async (scale) => {
  const truth = { dx: 6, dy: -9, scale };
  expectNear(await align(things(4), { truth }), truth);
});

test('searches round the stored offsets', async () => {
  const truth = { dx: 38, dy: -9, scale: 0.78 };
  expectNear(await align(things(3), { truth, start: { dx: 30, dy: 0, scale: 0.8 } }), truth);
});

test.each(
  [
    ['a small sensor', { width: 120, height: 90 }],
    ['a sensor with odd edges', { width: 207, height: 155 }],
    ['a large sensor', { width: 384, height: 288 }],
    ['a wide visible frame', SENSOR, { width: 341, height: 192 }],
  ].map(([name, sensor, view = sensor]) => ({ name, sensor, view })),
)('aligns $name', async ({ sensor, view }) => {
  const truth = { dx: -6.3, dy: 4.4, scale: 1.03 };
  expectNear(await align(things(5, sensor), { truth, sensor, view }), truth);
});

test.each([
  ['a blank wall', () => 0],
  ['one upright edge', (x) => soft(x - 120)],
  ['one slanting edge', (x, y) => soft(0.99 * x + 0.13 * y - 130)],
  [
    'tiles that repeat',
    (x, y) => soft(Math.abs(((x + 160) % 16) - 8) - 4) * soft(Math.abs(((y + 160) % 16) - 8) - 4),
  ],
])('is unsure of %s', async (_, world) => {
  expect(await align(world, { truth: { dx: 7, dy: -5, scale: 1 } })).toBeNull();
});

test('is unsure in the dark, and of pictures of different things', async () => {
  for (const seen of [() => 0, things(2), things(3)]) expect(await align(things(1), { seen })).toBeNull();
});

test('long work lets other tasks through', async () => {
  let waiting = true;
  function* untilServed() {
    setTimeout(() => (waiting = false), 0);
    for (let steps = 0; waiting && steps < 1e7; steps++) yield;
    return waiting;
  }
  expect(await inSlices(untilServed())).toBe(false);
});
