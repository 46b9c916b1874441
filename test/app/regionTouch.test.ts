import { createRegionTouch } from '../../src/store/regionTouch';
import { regionOf } from '../support/frames';
import { startApp } from './support/startApp';

/** 30 dp per pixel of the 16×12 sensor. */
const VIEW = { width: 480, height: 360 };

let instrument;

const getRegions = () => instrument.getState().setup.regions;

/** Drags between the centres of two sensor pixels. */
function dragBetween([startX, startY], [endX, endY]) {
  const touch = createRegionTouch(instrument, VIEW);
  touch.handleStart({ x: 30 * startX + 15, y: 30 * startY + 15 });
  touch.handleMove({ x: 30 * endX + 15, y: 30 * endY + 15 });
  touch.handleEnd();
}

function drawRegion(type, start, end = start) {
  instrument.setTool(type);
  dragBetween(start, end);
}

beforeEach(async () => {
  const app = await startApp();
  app.camera.emitFrames(1);
  instrument = app.instrument;
});

test('dragging with the box tool draws a box', () => {
  drawRegion('box', [2, 2], [8, 7]);
  expect(getRegions()).toEqual([regionOf('B1', [2, 2, 8, 7])]);
});

test('dragging inside a box moves it and stops at the sensor edge', () => {
  drawRegion('box', [2, 2], [8, 7]);
  dragBetween([5, 4], [15, 5]);
  expect(getRegions()).toEqual([regionOf('B1', [9, 3, 15, 8])]);
});

test('dragging a corner resizes the selected box', () => {
  drawRegion('box', [2, 2], [8, 7]);
  dragBetween([8, 2], [11, 0]);
  expect(getRegions()).toEqual([regionOf('B1', [2, 7, 11, 0])]);
});

test('dragging the start of a line keeps its direction', () => {
  drawRegion('line', [2, 2], [12, 2]);
  dragBetween([2, 2], [4, 9]);
  expect(getRegions()).toEqual([regionOf('L1', [4, 9, 12, 2])]);
});

test('a spot inside a box can be selected', () => {
  drawRegion('spot', [7, 6]);
  drawRegion('box', [1, 1], [14, 11]);
  dragBetween([7, 6], [7, 6]);
  expect(instrument.getState().selectedId).toBe('S1');
});

test('a tap outside every region clears the selection', () => {
  drawRegion('spot', [2, 2]);
  dragBetween([12, 9], [12, 9]);
  expect(instrument.getState().selectedId).toBeNull();
});

test('a fourth spot is not added', () => {
  for (const x of [1, 5, 9, 13]) drawRegion('spot', [x, 2]);
  expect(getRegions().map(({ id }) => id)).toEqual(['S1', 'S2', 'S3']);
});

test('removing the reference region clears the reference', () => {
  drawRegion('spot', [2, 2]);
  instrument.setReference('S1');
  instrument.removeRegion('S1');
  expect(instrument.getState().setup.referenceId).toBeNull();
});
