import { DEFAULT_LOOK } from '../../src/utils/imaging/Look';
import { composeScene } from '../../src/utils/imaging/Scene';
import { frameOf, rawOf, UNCORRECTED } from '../support/frames';

const setup = { conditions: UNCORRECTED, regions: [], referenceId: null };

function play(count, celsiusAt, look = DEFAULT_LOOK) {
  let scene = null;
  return Array.from({ length: count }, (_, n) => {
    const frame = frameOf((x, y) => rawOf(celsiusAt(x, y, n)), { tsMs: n * 40 });
    scene = composeScene({ frame, visible: null, setup, look }, scene);
    return scene;
  });
}

test.each([0, 23, 100])('field fault: span flickers (blinking pixel at x = %d)', (blinkX) => {
  const wall = (x, y, n) => 22 + 0.1 * Math.sin(x * 7.1 + y * 3.3 + n);
  const scenes = play(10, (x, y, n) => (x === blinkX && y === 0 && n % 2 ? 60 : wall(x, y, n)));
  scenes.forEach(({ span }, n) => {
    const before = scenes[Math.max(0, n - 1)].span;
    expect(span.maxC - span.minC).toBeGreaterThan(2 - 1e-9);
    expect(Math.abs(span.minC - before.minC) + Math.abs(span.maxC - before.maxC)).toBeLessThan(0.1);
  });
  expect(scenes[1].measurement.frame.max.reading.celsius).toBeCloseTo(60, 1);
});

test('the span glides to a hot object and has nearly arrived after two seconds', () => {
  const scenes = play(50, (x, y, n) => (n > 0 && x < 40 && y < 40 ? 60 : 20));
  expect(scenes[1].span.maxC).toBeLessThan(30);
  expect(scenes[49].span.maxC).toBeGreaterThan(59);
});

test('a locked span ignores the scene', () => {
  const lockedSpan = { minC: 18, maxC: 24 };
  const scenes = play(3, (x) => (x < 40 ? 60 : 20), { ...DEFAULT_LOOK, lockedSpan });
  expect(scenes[2].span).toEqual(lockedSpan);
});

test('pixels out of range do not stretch the span', () => {
  const [{ span }] = play(1, (x, y) => (y < 60 ? -45 : x < 128 ? 0 : 10));
  expect(span).toEqual({ minC: expect.closeTo(0, 1), maxC: expect.closeTo(10, 1) });
});
