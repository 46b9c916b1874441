import type { RawSource } from './SimulatedDevice';

/** Gain 1 is high. The other two are in 128ths. */
export interface Tiny1cSettings {
  emissivity: number;
  transmittance: number;
  gain: number;
}

const { imul, sqrt } = Math;

const FILL_FRAMES = 75;
const UNCALIBRATED_FRAMES = 225;
const SHUTTER = { everyFrames: 750, frames: 13 };
const SETTING_LAG_FRAMES = 20;
const GAIN_PAUSE_FRAMES = 65;
const SURROUNDINGS_RAW = 300 * 64;
const LOW_GAIN_ERROR = -34 * 64;
const ERROR_AFTER_GAIN_CHANGE = -5 * 64;

/** Each pixel's own offset before calibration. Neighbours differ by about 320 counts. */
function fixedPattern(pixel: number): number {
  const hash = imul(pixel ^ (imul(pixel, 0x85ebca6b) >>> 13), 0xc2b2ae35) >>> 8;
  return ((hash % 240) - 120) * 4;
}

/** A Tiny1-C's temperatures frame by frame: cold start, shutter, and what its settings do to the pixels. */
export function createTiny1cSensor(
  nextRaw: RawSource,
  settings: Readonly<Tiny1cSettings>,
  coldStart: boolean,
): () => Uint16Array | null {
  const pipeline = Array.from({ length: SETTING_LAG_FRAMES }, () => ({ ...settings }));
  let age = coldStart ? 0 : UNCALIBRATED_FRAMES;
  let { gain } = settings;
  let offset = gain === 1 ? 0 : LOW_GAIN_ERROR;
  let pause = 0;
  let latest: Uint16Array | null = null;

  function expose({ emissivity, transmittance }: Tiny1cSettings): Uint16Array {
    const scene = nextRaw(256, 192);
    const share = (emissivity / 128) * (transmittance / 128);
    if (age <= UNCALIBRATED_FRAMES) return scene.map((raw, pixel) => raw + fixedPattern(pixel));
    if (share === 1) return offset === 0 ? scene : scene.map((raw) => raw + offset);
    const reflected = (1 - share) * SURROUNDINGS_RAW ** 4;
    return scene.map((raw) => sqrt(sqrt((raw * raw * raw * raw - reflected) / share)) + offset);
  }

  return () => {
    if (settings.gain !== gain) {
      gain = settings.gain;
      offset = gain === 1 ? ERROR_AFTER_GAIN_CHANGE : LOW_GAIN_ERROR;
      pause = GAIN_PAUSE_FRAMES;
    }
    if (pause-- > 0) return null;
    pipeline.push({ ...settings });
    const [applied] = pipeline.splice(0, 1);
    if (++age <= FILL_FRAMES) return new Uint16Array(256 * 192).fill(0x8000);
    if (age % SHUTTER.everyFrames >= SHUTTER.frames) latest = expose(applied);
    else if (gain === 1) offset = 0;
    return latest;
  };
}
