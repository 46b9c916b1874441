import './setup';
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { offscreenRgba } from '../../src/utils/drawing/offscreen';
import { createPainter } from '../../src/utils/drawing/Painter';
import { createFormatter } from '../../src/utils/i18n/Formatter';

const font = require.resolve('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf');

export const painter = createPainter(
  Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(readFileSync(font)))),
);

export const english = createFormatter('en', 'C');

/** Pixels with ways to look at them. */
export function imageOf(rgba, { width, height }) {
  const at = (x, y) => Array.from(rgba.subarray(4 * (y * width + x), 4 * (y * width + x) + 3));
  const where = (matches) => {
    const found = [];
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) if (matches(at(x, y), x, y)) found.push({ x, y });
    }
    return found;
  };
  return { rgba, width, height, at, where };
}

/** The screen's picture, at one pixel a dp. */
export function render(scene, { width, height }, { format = english, selectedId = null } = {}) {
  const picture = painter.record(scene, format, { width, height }, selectedId);
  const rgba = offscreenRgba({ width, height }, (canvas) => canvas.drawPicture(picture));
  picture.dispose();
  return imageOf(rgba, { width, height });
}
