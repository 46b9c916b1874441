import type { Alignment } from '../../src/utils/imaging/Look';
import type { Size } from '../../src/utils/thermal/Frame';
import { handShake, MOST_SHAKE_PX } from './handShake';
import { paintGrid } from './painting/paintGrid';
import type { StandInScene } from './scenes/StandInScene';
import { SENSOR } from './sensor';

/** The JPEG that the second lens takes, this long after the scene started. */
export type VisibleLens = (elapsedMs: number) => Uint8Array;

export type JpegEncoder = (rgba: Size & { readonly data: Uint8ClampedArray<ArrayBuffer> }) => Uint8Array;

/** How the dual model's visible picture really lies against its thermal one. */
export const TRUE_ALIGNMENT: Alignment = { dx: 7, dy: -5, scale: 0.96 };

const VISIBLE: Size = { width: 640, height: 480 };
const DENSITY = VISIBLE.width / SENSOR.width;
const MARGIN = Math.ceil(MOST_SHAKE_PX * DENSITY);
const PLATE_WIDTH = VISIBLE.width + 2 * MARGIN;

/** For each visible pixel along one axis, margins included, the place on the thermal sensor that it shows. */
function sensorPlaces(sensorPixels: number, offset: number): number[] {
  const centre = sensorPixels / 2;
  return Array.from(
    { length: sensorPixels * DENSITY + 2 * MARGIN },
    (_, i) => centre + ((i - MARGIN + 0.5) / DENSITY - centre - offset) / TRUE_ALIGNMENT.scale,
  );
}

function expose({ layers }: StandInScene): Uint8ClampedArray {
  const xs = sensorPlaces(SENSOR.height, TRUE_ALIGNMENT.dy).map((row) => SENSOR.height - row);
  const ys = sensorPlaces(SENSOR.width, TRUE_ALIGNMENT.dx);
  const plate = new Uint8ClampedArray(xs.length * ys.length * 4).fill(255);
  paintGrid(layers, xs, ys, ({ red, green, blue }, index) => {
    plate[index * 4] = red;
    plate[index * 4 + 1] = green;
    plate[index * 4 + 2] = blue;
  });
  return plate;
}

export function createVisibleLens(scene: StandInScene, encode: JpegEncoder): VisibleLens {
  const plate = expose(scene);
  // The hand visits only a few dozen whole-pixel positions, so each is encoded once.
  const jpegs = new Map<number, Uint8Array>();

  function photograph(firstPixel: number): Uint8Array {
    const rowBytes = VISIBLE.width * 4;
    const data = new Uint8ClampedArray(rowBytes * VISIBLE.height);
    for (let y = 0; y < VISIBLE.height; y++) {
      const start = (firstPixel + y * PLATE_WIDTH) * 4;
      data.set(plate.subarray(start, start + rowBytes), y * rowBytes);
    }
    return encode({ ...VISIBLE, data });
  }

  return (elapsedMs) => {
    const { x, y } = handShake(elapsedMs);
    const cropAt = (shakePx: number): number => MARGIN + Math.round(shakePx * DENSITY * TRUE_ALIGNMENT.scale);
    const firstPixel = cropAt(y) * PLATE_WIDTH + cropAt(x);
    const jpeg = jpegs.get(firstPixel) ?? photograph(firstPixel);
    jpegs.set(firstPixel, jpeg);
    return new Uint8Array(jpeg);
  };
}
