import fc from 'fast-check';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { deltaT } from '../../src/utils/thermal/deltaT';
import { histogramOf, profileOf } from '../../src/utils/thermal/distribution';
import { measure } from '../../src/utils/thermal/measure';
import { rawFromBytes } from '../../src/utils/thermal/rawFromBytes';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { frameOf, rawOf, regionOf, UNCORRECTED } from '../support/frames';
import { hasReferenceData, readManifest, readReference } from '../support/referenceData';
import { slowStatistics } from '../support/slowModel';
import { anyConditions, anyFrameWithRegions, expectReading } from './arbitraries';

const english = createFormatter('en', 'C');
const measured = (frame, regions = [], conditions = UNCORRECTED) =>
  measure(frame, createThermometer(frame.calibration, conditions), regions);

function expectNear(actual, expected) {
  if (expected === null) expect(actual ?? null).toBeNull();
  else expect(actual).toBeCloseTo(expected, 2);
}

function expectStatistics(actual, expected) {
  for (const end of ['min', 'max']) {
    expect([actual[end].x, actual[end].y]).toEqual([expected[end].x, expected[end].y]);
    expectReading(actual[end].reading, expected[end].value);
  }
  expectNear(actual.avg.celsius, expected.avg);
  expectNear(actual.stdDevK, expected.stdDev);
  expect([actual.pixels, actual.outOfRangePixels]).toEqual([expected.pixels, expected.outOfRange]);
}

test('any frame, regions and conditions give the statistics of the slow model', () => {
  fc.assert(
    fc.property(anyFrameWithRegions, anyConditions, ({ frame, regions }, conditions) => {
      const actual = measured(frame, regions, conditions);
      const slow = (region) => slowStatistics(frame, region, conditions);
      expectStatistics(actual.frame, slow(regionOf('B', [0, 0, frame.width - 1, frame.height - 1])));
      expectReading(
        actual.centre.reading,
        slow(regionOf('S', [frame.width >> 1, frame.height >> 1])).min.value,
      );
      regions.forEach((region, index) => expectStatistics(actual.regions[index], slow(region)));
    }),
    { seed: 3, numRuns: 200 },
  );
});

(hasReferenceData ? test : test.skip)("six real frames give their manifest's statistics", () => {
  const entries = readManifest('frames');
  expect(entries).toHaveLength(6);
  for (const { file, width, height, offset, coldestPixel, hottestPixel, expected } of entries) {
    const bytes = readReference(`frames/${file}`);
    const frame = frameOf((x, y) => bytes.readUInt16LE(offset + 2 * (y * width + x)), { width, height });
    for (const { regions, reflectedC, airC, ...rest } of expected) {
      const conditions = { ...rest, reflectedTempC: reflectedC, airTempC: airC };
      const actual = measured(
        frame,
        regions.map(({ type, coords }) => regionOf(type, coords)),
        conditions,
      );
      expect([actual.frame.min, actual.frame.max].map(({ x, y }) => [x, y])).toEqual([
        coldestPixel,
        hottestPixel,
      ]);
      actual.regions.forEach(({ min, max, avg, stdDevK, pixels }, index) => {
        expectNear(min.reading.celsius, regions[index].min);
        expectNear(max.reading.celsius, regions[index].max);
        expectNear(avg.celsius, regions[index].avg);
        expectNear(stdDevK, regions[index].stdDev);
        expect(pixels).toBe(regions[index].pixels);
      });
    }
  }
});

test('a flat frame has its one temperature as average, and no deviation', () => {
  const { frame } = measured(frameOf(26001));
  expect(frame.avg).toEqual(frame.min.reading);
  expect(frame.stdDevK).toBe(0);
});

test('field fault: only high bytes compared', () => {
  const { max } = measured(
    frameOf((x, y) => (x === 5 && y === 1 ? 0x4a00 : x === 9 && y === 150 ? 0x4aff : 0x4900)),
  ).frame;
  expect([english.degrees(max.reading.celsius), max.x, max.y]).toEqual(['26.8', 9, 150]);
});

test.each([0, 1])('field fault: byte order, alignment (offset %d)', (offset) => {
  const bytes = Buffer.from([...Array(offset).fill(0xff), 0x38, 0x4a]).subarray(offset);
  const frame = { ...frameOf(0, { width: 1, height: 1 }), raw: rawFromBytes(bytes) };
  expect(english.degrees(measured(frame).centre.reading.celsius)).toBe('23.7');
});

test('field fault: saturation shown as a number', () => {
  const frame = frameOf((x, y) => (x === 12 && y === 12 ? 31562 : rawOf(30)));
  const [box] = measured(frame, [regionOf('B1', [10, 10, 19, 19])]).regions;
  expect([box.min.reading, box.max.reading, box.avg].map(english.reading)).toEqual([
    '30.0\u00a0°C',
    'Out of range',
    'Out of range',
  ]);
  expect([box.outOfRangePixels, box.pixels, box.stdDevK]).toEqual([1, 100, null]);
});

describe('a row at 20, 30, 40, 60 °C and one saturated pixel', () => {
  const frame = frameOf((x) => [rawOf(20), rawOf(30), rawOf(40), rawOf(60), 65535][x], {
    width: 5,
    height: 1,
  });

  test('ΔT compares maximum with maximum and average with average', () => {
    const all = measured(frame, [
      regionOf('B1', [0, 0, 1, 0]),
      regionOf('B2', [2, 0, 3, 0]),
      regionOf('S1', [4, 0]),
    ]);
    const [reference, warmer, saturated] = all.regions.map((region) => deltaT(region, all, 'B1'));
    expect(reference).toBeNull();
    expect(warmer).toEqual({ maxK: expect.closeTo(30), avgK: expect.closeTo(25) });
    expect(saturated).toEqual({ maxK: null, avgK: null });
    expect(deltaT(all.regions[1], all, null)).toBeNull();
  });

  test("a line's profile runs the way it was drawn", () => {
    const [line] = measured(frame, [regionOf('L1', [4, 0, 0, 0])]).regions;
    expect(profileOf(frame, line)).toEqual([
      null,
      ...[60, 40, 30, 20].map((value) => expect.closeTo(value, 1)),
    ]);
  });

  test("a box's histogram holds each in-range pixel once", () => {
    const regions = [regionOf('B1', [0, 0, 3, 0]), regionOf('B2', [0, 0, 4, 0]), regionOf('B3', [4, 0])];
    const [inRange, partly, none] = measured(frame, regions).regions.map((box) => histogramOf(frame, box, 3));
    expect(inRange).toEqual({ minC: expect.closeTo(20, 1), maxC: expect.closeTo(60, 1), counts: [2, 1, 1] });
    expect(partly.counts).toEqual([4, 0, 0]);
    expect(none).toBeNull();
  });
});
