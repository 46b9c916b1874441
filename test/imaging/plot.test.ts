import { createPlot, separatePositions } from '../../src/utils/imaging/plot';

const SIZE = { width: 100, height: 100 };

test('a path has a gap at a missing step and at an out-of-range point', () => {
  const points = [
    { x: 0, celsius: 0 },
    { x: 1, celsius: 100 },
    { x: 3, celsius: 50 },
    { x: 4, celsius: null },
    { x: 5, celsius: 50 },
  ];
  const path = createPlot(points, [0, 10], 'C', SIZE).buildPath(points);
  expect(path.match(/[ML][\d.]+ [\d.]+/g)).toEqual(['M0.0 100.0', 'L10.0 0.0', 'M30.0 50.0', 'M50.0 50.0']);
});

test('y ticks are round numbers in the display unit', () => {
  const points = [
    { x: 0, celsius: 10 },
    { x: 1, celsius: 20 },
  ];
  expect(createPlot(points, [0, 1], 'F', SIZE).yTicks.map(({ degrees }) => degrees)).toEqual([50, 60, 70]);
});

test('coinciding label positions are separated within the limit', () => {
  expect(separatePositions([95, 95, 95], 16, 100)).toEqual([68, 84, 100]);
});
