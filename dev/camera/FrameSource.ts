import type { StoreApi } from 'zustand/vanilla';
import type { Frame, RawImage, VisibleFrame } from '../../src/utils/thermal/Frame';
import { SCENES, type SceneName } from './scenes';
import { CALIBRATION } from './sensor';
import type { StandInState } from './StandInCamera';
import { createThermalLens, type ThermalLens } from './ThermalLens';
import { createVisibleLens, type JpegEncoder, type VisibleLens } from './VisibleLens';

/** The camera's clock, and what its sensors read at the present moment. */
export interface FrameSource {
  advance(intervalMs: number): void;
  startScene(scene: SceneName): void;
  /** The stream turns live again after `durationMs`, if that is given. */
  setStream(stream: StandInState['stream'], durationMs?: number): void;
  /** Null while the stream is stalled. */
  frame(): Frame | null;
  /** Null until the second lens's next picture is due. */
  visibleFrame(): VisibleFrame | null;
}

const VISIBLE_INTERVAL_MS = 100;
const WARM_UP_RAW = 0x8000;
const FPA_TEMP_C = 31.5;

/** Painting a scene takes a moment, so all cameras share the result. */
const thermalLenses: Partial<Record<SceneName, ThermalLens>> = {};

export function createFrameSource(state: StoreApi<StandInState>, encodeJpeg: JpegEncoder): FrameSource {
  const visibleLenses: Partial<Record<SceneName, VisibleLens>> = {};
  let tsMs = 0;
  let frameNo = 0;
  let sceneStartMs = 0;
  let liveAfterMs = Infinity;
  let visibleDueMs = 0;
  let latest: RawImage | null = null;
  // A frozen shutter must not repeat another camera's picture.
  state.subscribe(({ plugged }) => {
    if (!plugged) latest = null;
  });

  function frame(): Frame | null {
    const { scene, dump, stream } = state.getState();
    if (stream === 'stalled') return null;
    if (!latest || stream !== 'calibrating') {
      latest =
        dump?.nextFrame() ?? (thermalLenses[scene] ??= createThermalLens(SCENES[scene]))(tsMs - sceneStartMs);
    }
    const raw = stream === 'live' ? latest.raw : latest.raw.slice();
    if (stream === 'warmingUp') raw.fill(WARM_UP_RAW);
    if (stream === 'noData') raw.fill(0);
    return {
      ...latest,
      raw,
      calibration: CALIBRATION,
      status: stream,
      frameNo: frameNo++,
      tsMs,
      fpaTempC: FPA_TEMP_C,
    };
  }

  function visibleFrame(): VisibleFrame | null {
    const { scene } = state.getState();
    if (tsMs < visibleDueMs) return null;
    visibleDueMs = tsMs - (tsMs % VISIBLE_INTERVAL_MS) + VISIBLE_INTERVAL_MS;
    const lens = (visibleLenses[scene] ??= createVisibleLens(SCENES[scene], encodeJpeg));
    return { jpeg: lens(tsMs - sceneStartMs), tsMs };
  }

  return {
    frame,
    visibleFrame,
    advance(intervalMs) {
      tsMs += intervalMs;
      if (tsMs <= liveAfterMs) return;
      liveAfterMs = Infinity;
      state.setState({ stream: 'live' });
    },
    startScene(scene) {
      sceneStartMs = tsMs;
      state.setState({ scene });
    },
    setStream(stream, durationMs = Infinity) {
      liveAfterMs = tsMs + durationMs;
      state.setState({ stream });
    },
  };
}
