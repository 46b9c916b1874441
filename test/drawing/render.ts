import './setup';
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { drawThermal } from '../../src/utils/drawing/drawThermal';
import { offscreenRgba } from '../../src/utils/drawing/offscreen';
import { createPainter } from '../../src/utils/drawing/Painter';
import { createFormatter } from '../../src/utils/i18n/Formatter';
import { orientedSize } from '../../src/utils/imaging/orientation';
import { createViewport } from '../../src/utils/imaging/viewport';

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

/** The thermal picture alone, `zoom` pixels to one of the sensor's. */
export function renderBare(scene, zoom = 1) {
  const size = orientedSize(
    { width: zoom * scene.frame.width, height: zoom * scene.frame.height },
    scene.look.orientation,
  );
  return imageOf(
    offscreenRgba(size, (canvas) => drawThermal(canvas, scene, createViewport(scene, size))),
    size,
  );
}

/** Every text that reaches Skia during `work`, with its colour and place. */
export function textsOf(work) {
  const { prototype } = globalThis.CanvasKit.Canvas;
  const { drawText } = prototype;
  const texts = [];
  prototype.drawText = function (text, x, y, paint, font) {
    const colour = Array.from(paint.getColor().slice(0, 3), (share) => Math.round(255 * share));
    const width = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyph) => sum + glyph, 0);
    texts.push({ text, x, y, width, colour, size: font.getSize(), matrix: [...this.getTotalMatrix()] });
    drawText.call(this, text, x, y, paint, font);
  };
  try {
    work();
  } finally {
    prototype.drawText = drawText;
  }
  return texts;
}

export const rgb = (hex) => [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** The largest difference in any channel. */
export const distance = (a, b) => Math.max(...a.map((channel, index) => Math.abs(channel - b[index])));
