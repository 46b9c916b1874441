import fc from 'fast-check';
import { turnedClockwise } from '../../src/utils/imaging/orientation';
import { createViewport, pictureSize } from '../../src/utils/imaging/viewport';
import { frameOf } from '../support/frames';
import { ORIENTATIONS, sceneOf } from './sceneOf';

const frame = frameOf(19000);
const scenes = ORIENTATIONS.map((orientation) => sceneOf(frame, { orientation }));
const viewportOf = (scene, longEdge = 256) => createViewport(scene, pictureSize(scene, longEdge));

test('a touch anywhere on a pixel finds that pixel, in every orientation and at any size', () => {
  const pixels = fc.record({ x: fc.nat(255), y: fc.nat(191) });
  const offCentre = fc.double({ min: -0.45, max: 0.45, noNaN: true });
  const zooms = fc.constantFrom(0.5, 1, 1.875, 4);
  fc.assert(
    fc.property(fc.nat(7), pixels, zooms, offCentre, offCentre, (turn, pixel, zoom, dx, dy) => {
      const viewport = viewportOf(scenes[turn], 256 * zoom);
      const { x, y } = viewport.toView(pixel);
      expect(viewport.toSensor({ x: x + dx * zoom, y: y + dy * zoom })).toEqual(pixel);
    }),
    { seed: 1 },
  );
});

test('a touch outside the picture finds the nearest pixel', () => {
  expect(viewportOf(scenes[0]).toSensor({ x: -30, y: 900 })).toEqual({ x: 0, y: 191 });
  expect(viewportOf(scenes[0]).toSensor({ x: 256, y: 192 })).toEqual({ x: 255, y: 191 });
});

test.each(ORIENTATIONS)('turning takes the top left corner to the top right, from %o', (orientation) => {
  const corner = viewportOf(sceneOf(frame, { orientation })).toSensor({ x: 0.5, y: 0.5 });
  const turned = sceneOf(frame, { orientation: turnedClockwise(orientation) });
  expect(viewportOf(turned).toView(corner)).toEqual({ x: pictureSize(turned, 256).width - 0.5, y: 0.5 });
});

test('a picture has the turned sensor’s shape, in even numbers', () => {
  expect(pictureSize(scenes[0], 960)).toEqual({ width: 960, height: 720 });
  expect(pictureSize(scenes[2], 960)).toEqual({ width: 720, height: 960 });
  expect(pictureSize(sceneOf(frameOf(0, { width: 206, height: 156 })), 480)).toEqual({
    width: 480,
    height: 364,
  });
});
