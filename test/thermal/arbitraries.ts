import fc from 'fast-check';
import { frameOf, regionOf } from '../support/frames';

const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

export const anyConditions = fc.record({
  emissivity: hundredths(0.1, 1),
  distanceM: hundredths(0, 50),
  reflectedTempC: fc.oneof(hundredths(-10, 40), hundredths(-60, 500)),
  airTempC: hundredths(-40, 60),
  humidityPct: hundredths(0, 100),
});

/** Small frames, so that regions often lie on edges or are one pixel; some have ties, some are out of range. */
export const anyFrameWithRegions = fc
  .tuple(
    fc.integer({ min: 1, max: 9 }),
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom(
      { min: 20000, max: 20002 },
      { min: 18500, max: 27000 },
      { min: 15000, max: 28000 },
      { min: 0, max: 65535 },
    ),
  )
  .chain(([width, height, values]) => {
    const [x, y] = [fc.nat(width - 1), fc.nat(height - 1)];
    const region = fc
      .tuple(
        fc.constantFrom('S1', 'L1', 'B1'),
        fc.tuple(x, y, x, y),
        fc.option(hundredths(0.1, 1), { freq: 2 }),
      )
      .map(([id, coords, emissivity]) =>
        regionOf(id, id === 'S1' ? coords.slice(0, 2) : coords, { emissivity }),
      );
    return fc.record({
      frame: fc
        .array(fc.integer(values), { minLength: width * height, maxLength: width * height })
        .map((raw) => frameOf((column, row) => raw[row * width + column], { width, height })),
      regions: fc.array(region, { maxLength: 4 }),
    });
  });

/** Compares with what the slow model gives: °C, or a side. */
export function expectReading(reading, expected) {
  if (typeof expected === 'string') expect(reading).toMatchObject({ kind: 'outOfRange', side: expected });
  else expect(reading.celsius).toBeCloseTo(expected, 2);
}
