import type { RawImage } from '../../src/utils/thermal/Frame';
import { transmittance } from '../../src/utils/thermal/opticalPath';
import { celsiusAtRadiance, radiance } from '../../src/utils/thermal/radiance';
import { ZERO_CELSIUS_K } from '../../src/utils/thermal/units';
import { handShake, MOST_SHAKE_PX } from './handShake';
import { paintGrid } from './painting/paintGrid';
import { hash } from './painting/texture';
import { warmth, type StandInScene } from './scenes/StandInScene';
import { CALIBRATION, SENSOR } from './sensor';

/** What the sensor reads, this long after the scene started. */
export type ThermalLens = (elapsedMs: number) => RawImage;

/** The cameras resolve 1/16 K. */
const RAW_STEP = 4;
const NOISE_K = 0.04;
const COLUMN_STRIPES_K = 0.025;
/** The spline reaches two pixels either way. */
const MARGIN = Math.ceil(MOST_SHAKE_PX) + 2;
const { width, height } = SENSOR;
const PLATE_WIDTH = width + 2 * MARGIN;
const PLATE_HEIGHT = height + 2 * MARGIN;

/** The sharp picture in raw values, a little larger than the sensor: at the start, and fully warmed. */
function expose({ layers, conditions }: StandInScene): { cold: Float32Array; warm: Float32Array } {
  const tau = transmittance({ ...conditions, emissivity: 1 });
  const air = (1 - tau) * radiance(conditions.airTempC);
  const surroundings = radiance(conditions.reflectedTempC);
  const cold = new Float32Array(PLATE_WIDTH * PLATE_HEIGHT);
  const warm = new Float32Array(cold.length);
  const xs = Array.from({ length: PLATE_HEIGHT }, (_, row) => height - (row - MARGIN + 0.5));
  const ys = Array.from({ length: PLATE_WIDTH }, (_, column) => column - MARGIN + 0.5);
  paintGrid(layers, xs, ys, ({ tempC, riseK, emissivity, glintK }, index) => {
    const mirrored = glintK === 0 ? surroundings : radiance(conditions.reflectedTempC + glintK);
    const rawAt = (celsius: number): number => {
      const seen = tau * (emissivity * radiance(celsius) + (1 - emissivity) * mirrored) + air;
      return (celsiusAtRadiance(seen) + ZERO_CELSIUS_K) * CALIBRATION.scale;
    };
    cold[index] = rawAt(tempC);
    warm[index] = riseK === 0 ? cold[index] : rawAt(tempC + riseK);
  });
  return { cold, warm };
}

/**
 * Moves the picture in place, along the axis whose neighbours are `stride` apart, and drops that axis's
 * leading margin. A cubic B-spline blurs by the same 0.58 px at every shift, so it is the lens blur too.
 */
function shiftAndBlur(plate: Float32Array, shiftPx: number, stride: number): void {
  const whole = Math.floor(shiftPx);
  const t = shiftPx - whole;
  const a = (1 - t) ** 3 / 6;
  const b = (3 * t ** 3 - 6 * t ** 2 + 4) / 6;
  const d = t ** 3 / 6;
  const c = 1 - a - b - d;
  const end = plate.length - 3 * stride;
  for (let to = 0, from = (MARGIN + whole - 1) * stride; from < end; to++, from++) {
    plate[to] =
      a * plate[from] +
      b * plate[from + stride] +
      c * plate[from + 2 * stride] +
      d * plate[from + 3 * stride];
  }
}

export function createThermalLens(scene: StandInScene): ThermalLens {
  const { cold, warm } = expose(scene);
  const plate = new Float32Array(cold.length);
  // Three uniform numbers add up to a near-normal one of deviation 1. Each frame reads from another place.
  const noise = new Float32Array(2 * width * height).map(
    (_, i) => (hash(i, 1) + hash(i, 2) + hash(i, 3)) * NOISE_K * CALIBRATION.scale,
  );
  const stripes = new Float32Array(width).map((_, x) => hash(x, 4) * COLUMN_STRIPES_K * CALIBRATION.scale);

  return (elapsedMs) => {
    const share = warmth(scene, elapsedMs);
    for (let i = 0; i < plate.length; i++) plate[i] = cold[i] + (warm[i] - cold[i]) * share;
    const shake = handShake(elapsedMs);
    shiftAndBlur(plate, shake.x, 1);
    shiftAndBlur(plate, shake.y, PLATE_WIDTH);

    const raw = new Uint16Array(width * height);
    const noiseStart = Math.floor(Math.abs(hash(elapsedMs, 5)) * raw.length);
    for (let y = 0, i = 0; y < height; y++) {
      for (let x = 0; x < width; x++, i++) {
        const value = plate[y * PLATE_WIDTH + x] + stripes[x] + noise[noiseStart + i];
        raw[i] = ((value / RAW_STEP + 0.5) | 0) * RAW_STEP;
      }
    }
    return { width, height, raw };
  };
}
