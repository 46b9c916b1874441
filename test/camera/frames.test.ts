import fc from 'fast-check';
import { decodeFrame } from '../../src/utils/camera/decodeFrame';
import { decodeMarkedFrame } from '../../src/utils/camera/families/startMasterP3';
import { createFrameJudge } from '../../src/utils/camera/FrameJudge';
import { modelOf } from '../../src/utils/camera/models';
import { phases, wall, WALL_RAW } from './rig';

const P1 = modelOf({ vendorId: 0x3474, productId: 0x45c2 });
const seeds = fc.integer({ min: 1, max: 2 ** 30 });
const check = (property, numRuns) => fc.assert(property, { seed: 5830, numRuns });

function randomFrom(seed) {
  return () => (seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff;
}

function randomBytes(length, seed) {
  const random = randomFrom(seed);
  return new Uint8Array(length).map(() => random() * 256);
}

/** Even noise whose neighbours differ by `meanStep` counts on average. */
function noise(meanStep, seed) {
  const random = randomFrom(seed);
  return new Uint16Array(256 * 192).map(() => (WALL_RAW + (random() - 0.5) * 3 * meanStep) & ~3);
}

function statusesOf(frames) {
  const judge = createFrameJudge();
  judge.release('now');
  return frames.map((raw) => judge.statusOf(raw));
}

function walls(count) {
  const scene = wall();
  return Array.from({ length: count }, () => scene(256, 192));
}

describe.each([
  ['0bda:5830', 0x0bda, 0x5830, 196_608, 98_304],
  ['0bda:5840', 0x0bda, 0x5840, 196_608, 98_304],
  ['3474:4281', 0x3474, 0x4281, 197_632, 99_328],
  ['3474:4321', 0x3474, 0x4321, 197_632, 99_328],
  ['3474:45a2', 0x3474, 0x45a2, 197_632, 99_328],
  ['3474:45c2', 0x3474, 0x45c2, 77_440, 39_040],
])('%s', (_id, vendorId, productId, frameBytes, offset) => {
  const model = modelOf({ vendorId, productId });
  const bytes = randomBytes(frameBytes + 600, 1);

  test('pixels are little-endian words from the published offset, wherever the frame lies in memory', () => {
    const pixels = fc.nat((frameBytes - offset) / 2 - 1);
    const isRight = (start, pixel) => {
      const at = start + offset + pixel * 2;
      return (
        decodeFrame(model, bytes.subarray(start, start + frameBytes))[pixel] ===
        bytes[at] + 256 * bytes[at + 1]
      );
    };
    check(fc.property(fc.nat(9), pixels, isRight), 100);
  });

  test('a frame of any other length is refused', () => {
    const lengths = fc.oneof(
      fc.nat(frameBytes),
      fc.integer({ min: frameBytes - 600, max: frameBytes + 600 }),
    );
    const isRefused = (length) =>
      length === frameBytes || decodeFrame(model, bytes.subarray(0, length)) === null;
    check(fc.property(lengths, isRefused), 200);
  });
});

describe('a frame between markers', () => {
  const marker = (kind, tail) => [0x0c, kind, 9, 44, 9, 0, tail, 0, 0, 0, tail, 0];
  const marked = (start, end) =>
    Uint8Array.from([...marker(start, 40), ...randomBytes(77_440, 2), ...marker(end, 80)]);
  const good = marked(0x8c, 0x8e);

  test('is taken with either pair of markers, though their later counters differ', () => {
    expect(decodeMarkedFrame(P1, good)[0]).toBe(good[12 + 39_040] + 256 * good[12 + 39_041]);
    expect(decodeMarkedFrame(P1, marked(0x8d, 0x8f))).toHaveLength(160 * 120);
  });

  test('is refused when a marker is damaged or belongs to another frame', () => {
    for (const at of [0, 1, 2, 3, 4, 5].flatMap((byte) => [byte, good.length - 12 + byte])) {
      expect(decodeMarkedFrame(P1, good.slice().fill(good[at] ^ 2, at, at + 1))).toBeNull();
    }
  });

  test('is refused when cut short, missing its middle, or random', () => {
    const cuts = fc.oneof(fc.nat(30), fc.nat(good.length - 13));
    const inputs = fc.oneof(
      cuts.map((length) => good.subarray(0, length)),
      cuts.map((length) => new Uint8Array(Buffer.concat([good.subarray(0, length), good.subarray(-12)]))),
      fc.uint8Array({ maxLength: 40 }),
    );
    check(
      fc.property(inputs, (bytes) => decodeMarkedFrame(P1, bytes) === null),
      500,
    );
  });
});

describe('field fault: warm-up read as heat', () => {
  test('noise is never live, even at half the reported strength', () => {
    const isHeld = (meanStep, seed) =>
      !statusesOf([1, 2, 3, 4, 5, 6].map((k) => noise(meanStep, seed + k))).includes('live');
    check(fc.property(fc.integer({ min: 160, max: 12_000 }), seeds, isHeld), 40);
  });

  test('noise that goes on for a minute is not waited out', () => {
    const two = [noise(320, 1), noise(320, 2)];
    expect(phases(statusesOf(Array.from({ length: 1500 }, (_, at) => two[at % 2])))).toEqual(['warmingUp']);
  });

  test('a stale good frame, even repeated, does not end warm-up', () => {
    const [stale] = walls(1);
    const frames = [...new Array(20).fill(stale), noise(320, 1), stale, noise(320, 2)];
    expect(phases(statusesOf(frames))).toEqual(['warmingUp']);
  });

  test('a camera that restarts in mid-stream warms up again', () => {
    const fill = new Uint16Array(256 * 192).fill(0x8000);
    const statuses = statusesOf([...walls(5), fill, noise(320, 1), noise(320, 2), ...walls(5)]);
    expect(statuses.map((status) => status[0]).join('')).toBe('wwwwlwwwwwwwl');
  });
});

test('after a change of gain, a camera whose shutter never shows is trusted after a minute', () => {
  const judge = createFrameJudge();
  const two = walls(2);
  judge.release('afterShutter');
  const statuses = Array.from({ length: 65 * 25 }, (_, at) => judge.statusOf(two[at % 2]));
  expect(statuses.indexOf('live')).toBeGreaterThan(60 * 25);
});

test('once warm, a scene full of fine detail stays live', () => {
  expect(statusesOf([...walls(5), noise(200, 1), noise(200, 2)]).slice(-2)).toEqual(['live', 'live']);
});

test.each([0, 31_562, 0x8040, 0xffff])(
  'a patch of raw %i is left for the measurement to call out of range',
  (raw) => {
    const frames = walls(6);
    frames[5].fill(raw, 10_000, 30_000);
    expect(statusesOf(frames).at(-1)).toBe('live');
  },
);
