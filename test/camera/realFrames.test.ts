import { inspectFrame } from '../../src/utils/camera/inspectFrame';
import { measure } from '../../src/utils/thermal/measure';
import { createThermometer } from '../../src/utils/thermal/Thermometer';
import { regionOf } from '../support/frames';
import { hasReferenceData, readManifest, readReference } from '../support/referenceData';
import { CAMERAS, rigWith, withFrames } from './rig';

const TC001 = 'tc001-plain-surface.256x384.bin';

(hasReferenceData ? describe : describe.skip)('real frames', () => {
  test('a TC001 frame passes through the driver to the reference temperatures', async () => {
    let replacement = null;
    const rig = rigWith(withFrames(CAMERAS['P2 Pro'](), (bytes) => replacement ?? bytes));
    await rig.untilLive();
    replacement = new Uint8Array(readReference(`frames/${TC001}`));
    await rig.run(40);
    const frame = rig.lastFrame;
    expect(frame.status).toBe('live');

    const { expected, coldestPixel, hottestPixel } = readManifest('frames').find(
      ({ file }) => file === TC001,
    );
    for (const { reflectedC, airC, regions, ...rest } of expected) {
      const thermometer = createThermometer(frame.calibration, {
        ...rest,
        reflectedTempC: reflectedC,
        airTempC: airC,
      });
      const measured = measure(
        frame,
        thermometer,
        regions.map(({ type, coords }) => regionOf(type, coords)),
      );
      const { min, max } = measured.frame;
      expect([min.x, min.y, max.x, max.y]).toEqual([...coldestPixel, ...hottestPixel]);
      measured.regions.forEach((statistics, at) => {
        expect(statistics.min.reading.celsius).toBeCloseTo(regions[at].min, 2);
        expect(statistics.max.reading.celsius).toBeCloseTo(regions[at].max, 2);
        expect(statistics.avg.celsius).toBeCloseTo(regions[at].avg, 2);
      });
    }
  });

  test('no real scene is taken for warm-up noise, and each is caught when it slips by a byte', () => {
    const verdicts = readManifest('frames').map(({ file, offset }) => {
      const bytes = new Uint8Array(readReference(`frames/${file}`)).slice(offset);
      const slipped = bytes.slice().copyWithin(0, 1);
      return [bytes, slipped].map(({ buffer }) => inspectFrame(new Uint16Array(buffer), null));
    });
    expect(verdicts).toEqual(new Array(6).fill(['smooth', 'misaligned']));
  });
});
