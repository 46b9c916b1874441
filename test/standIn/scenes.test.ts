import { SCENES } from '../../dev/camera/scenes';
import { DEFAULT_CONDITIONS } from '../../src/utils/thermal/Conditions';
import { measure } from '../../src/utils/thermal/measure';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { connectedCamera } from './connectedCamera';

/** Undoes a quarter turn clockwise. */
const sensorPixel = ({ x, y }) => ({ x: Math.floor(y * 256), y: 191 - Math.floor(x * 192) });

function measured(frame, conditions, regions = []) {
  return measure(
    frame,
    createThermometer(frame.calibration, { ...DEFAULT_CONDITIONS, ...conditions }),
    regions,
  );
}

function averageC(frame, { from, to }, conditions) {
  const box = { id: 'B1', type: 'box', from: sensorPixel(from), to: sensorPixel(to), emissivity: null };
  return measured(frame, conditions, [box]).regions[0].avg.celsius;
}

/** Two minutes, which take the hand all over its range. */
async function framesOf(scene) {
  const { camera, frames } = await connectedCamera({ scene });
  camera.emitFrames(1);
  camera.emitFrames(60, 2000);
  return frames;
}

describe.each(Object.entries(SCENES))('%s', (name, { landmarks, conditions, warmingMs }) => {
  test.each(Object.entries(landmarks).filter(([, { emissivity }]) => emissivity >= 0.1))(
    'the real emissivity recovers the true temperature of %s',
    async (_, landmark) => {
      for (const frame of await framesOf(name)) {
        const trueC = landmark.tempC + landmark.riseK * (1 - Math.exp(-frame.tsMs / warmingMs));
        const readC = averageC(frame, landmark, { ...conditions, emissivity: landmark.emissivity });
        expect(Math.abs(readC - trueC)).toBeLessThan(0.1);
      }
    },
  );

  test('its landmarks are clear of the colour bar and the region bar', () => {
    for (const { to } of Object.values(landmarks)) {
      expect(to.x).toBeLessThan(0.88);
      expect(to.y).toBeLessThan(0.85);
    }
  });
});

describe('on the fuse board', () => {
  const { bar, foil, tape } = SCENES.fuseBoard.landmarks;

  test('the centre is warm, and steady but for noise', async () => {
    const readings = (await framesOf('fuseBoard')).map((frame) => measured(frame).centre.reading.celsius);
    const spreadK = Math.max(...readings) - Math.min(...readings);
    expect(Math.min(...readings)).toBeGreaterThan(50);
    expect(spreadK).toBeGreaterThan(0);
    expect(spreadK).toBeLessThan(0.3);
  });

  test('the foil shows the surroundings, at 30 °C', async () => {
    for (const frame of await framesOf('fuseBoard')) {
      expect(Math.abs(averageC(frame, foil, { emissivity: 1, distanceM: 0 }) - 30)).toBeLessThan(0.15);
    }
  });

  test('the bar reads far too cool at ε 0.95, and right once foil and tape have given its conditions', async () => {
    const [first, second, third] = await framesOf('fuseBoard');
    expect(averageC(first, bar)).toBeLessThan(bar.tempC - 5);

    const reflectedTempC = averageC(first, foil, { emissivity: 1, distanceM: 0 });
    const tapeC = averageC(second, tape, { emissivity: 0.96, reflectedTempC });
    const missK = (emissivity) => Math.abs(averageC(second, bar, { emissivity, reflectedTempC }) - tapeC);
    const [emissivity] = Array.from({ length: 91 }, (_, i) => (10 + i) / 100).sort(
      (a, b) => missK(a) - missK(b),
    );
    expect(emissivity).toBe(bar.emissivity);
    expect(Math.abs(averageC(third, bar, { emissivity, reflectedTempC }) - bar.tempC)).toBeLessThan(0.25);
  });
});

test('the floor gains over 2 K in a minute, and is cold again when picked anew', async () => {
  const { camera, frames } = await connectedCamera({ scene: 'floor' });
  camera.emitFrames(1);
  camera.emitFrames(1, 60_000);
  camera.setScene('floor');
  camera.emitFrames(1);
  const [start, later, anew] = frames.map((frame) => measured(frame).centre.reading.celsius);
  expect(later - start).toBeGreaterThan(2);
  expect(anew).toBe(start);
});
