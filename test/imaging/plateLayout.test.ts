import fc from 'fast-check';
import { createPlateLayout } from '../../src/utils/imaging/PlateLayout';

const view = { width: 360, height: 480 };
const markers = fc
  .record({ x: fc.nat(360), y: fc.nat(480) })
  .map(({ x, y }) => ({ x: x - 7, y: y - 7, width: 14, height: 14 }));
const apart = (a, b) =>
  a.x >= b.x + b.width || b.x >= a.x + a.width || a.y >= b.y + b.height || b.y >= a.y + a.height;

test('plates stay inside the picture however crowded it is', () => {
  fc.assert(
    fc.property(fc.array(markers, { maxLength: 13 }), fc.integer({ min: 20, max: 300 }), (targets, width) => {
      const layout = createPlateLayout(view);
      for (const target of targets) {
        const { x, y } = layout.place({ width, height: 33 }, target);
        expect(Math.min(x, y, 360 - x - width, 480 - y - 33)).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1 },
  );
});

test('two plates for one place cover neither each other nor the marker, even in a corner', () => {
  fc.assert(
    fc.property(markers, (marker) => {
      const layout = createPlateLayout(view);
      layout.reserve(marker);
      const [a, b] = [70, 50].map((width) => layout.place({ width, height: 20 }, marker));
      expect([apart(a, b), apart(a, marker), apart(b, marker)]).toEqual([true, true, true]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
