import { ClipOp, Skia, type SkCanvas, type SkPicture, type SkTypeface } from '@shopify/react-native-skia';
import type { Formatter } from '../i18n/Formatter';
import { MARKER_COLOURS } from '../imaging/markerColours';
import type { PictureMaker } from '../imaging/PictureMaker';
import { createPlateLayout } from '../imaging/PlateLayout';
import type { Scene } from '../imaging/Scene';
import { createViewport } from '../imaging/viewport';
import type { Size } from '../thermal/Frame';
import { disposing } from './disposing';
import { drawColourBar } from './drawColourBar';
import { drawMarkers } from './drawMarkers';
import { drawThermal } from './drawThermal';
import { drawVisible } from './drawVisible';
import { offscreenJpeg, offscreenRgba } from './offscreen';
import { createPens } from './Pen';

export interface Painter extends PictureMaker {
  /** `size` is in dp. The caller disposes the picture. */
  record(scene: Scene, format: Formatter, size: Size, selectedId: string | null): SkPicture;
}

/** Off screen, markers keep the proportions that they have on a picture this long on the phone. */
const OFFSCREEN_LONG_EDGE_DP = 480;

export function createPainter(typeface: SkTypeface): Painter {
  const penFor = createPens(typeface);

  function draw(
    canvas: SkCanvas,
    scene: Scene,
    format: Formatter,
    view: Size,
    selectedId: string | null,
  ): void {
    const viewport = createViewport(scene, view);
    const pen = penFor(canvas, scene.look.textSize);
    const drawing = {
      canvas,
      pen,
      scene,
      format,
      view,
      viewport,
      layout: createPlateLayout(view),
      selectedId,
    };
    canvas.clipRect({ x: 0, y: 0, ...view }, ClipOp.Intersect, false);
    if (scene.frame.status === 'warmingUp' || scene.frame.status === 'noData') {
      canvas.drawColor(Skia.Color(MARKER_COLOURS.canvas));
      return;
    }
    drawThermal(canvas, scene, viewport);
    drawVisible(drawing);
    // Plates go on top: a line through a minus sign would change the number.
    for (const plate of [...drawColourBar(drawing), ...drawMarkers(drawing)]) pen.plate(plate);
  }

  function scaled(scene: Scene, format: Formatter, { width, height }: Size): (canvas: SkCanvas) => void {
    const scale = Math.max(width, height) / OFFSCREEN_LONG_EDGE_DP;
    return (canvas) => {
      canvas.scale(scale, scale);
      draw(canvas, scene, format, { width: width / scale, height: height / scale }, null);
    };
  }

  return {
    record: (scene, format, size, selectedId) =>
      disposing((borrow) => {
        const recorder = borrow(Skia.PictureRecorder());
        draw(recorder.beginRecording({ x: 0, y: 0, ...size }), scene, format, size, selectedId);
        return recorder.finishRecordingAsPicture();
      }),
    jpeg: (scene, format, size) => offscreenJpeg(size, scaled(scene, format, size)),
    rgba: (scene, format, size) => offscreenRgba(size, scaled(scene, format, size)),
  };
}
