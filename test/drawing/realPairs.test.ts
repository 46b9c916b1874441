import './setup';
import { misaligned } from '../../bench/imaging/misaligned';
import { openPictureSet } from '../../bench/imaging/PictureSet';
import { visiblePixels } from '../../src/utils/drawing/visibleImage';
import { findAlignment } from '../../src/utils/imaging/alignment/findAlignment';
import { inSlices } from '../../src/utils/imaging/alignment/Steps';
import { hasReferenceData, readReference, referencePath } from '../support/referenceData';

const align = (thermal, jpeg) =>
  inSlices(findAlignment(thermal, visiblePixels({ jpeg, tsMs: 0 }, thermal), { dx: 0, dy: 0, scale: 1 }));

(hasReferenceData ? describe : describe.skip)('with real pictures, alignment', () => {
  const pairs = () => {
    const set = openPictureSet(referencePath('pairs'));
    return set.entries.map(({ thermal, visible }) => ({
      thermal: set.grey(thermal),
      jpeg: set.bytes(visible),
    }));
  };

  test('finds how far the visible frame was moved', async () => {
    for (const { thermal, jpeg } of pairs().slice(0, 4)) {
      const found = await align(thermal, misaligned(jpeg, thermal, { dx: -11, dy: 6.5, scale: 1.03 }));
      expect(Math.hypot(found.dx + 11, found.dy - 6.5)).toBeLessThan(1.5);
      expect(Math.abs(found.scale - 1.03)).toBeLessThan(0.02);
    }
  }, 60_000);

  test('refuses unrelated pairs', async () => {
    const all = pairs();
    for (const [index, { thermal }] of all.entries())
      expect(await align(thermal, all.at(index - 1).jpeg)).toBeNull();
  }, 60_000);

  test('refuses a blank wall with real sensor noise', async () => {
    const { buffer } = new Uint8Array(
      readReference('frames/tc001-plain-surface.256x384.bin').subarray(98304),
    );
    expect(
      await align({ width: 256, height: 192, raw: new Uint16Array(buffer) }, pairs()[0].jpeg),
    ).toBeNull();
  });
});
