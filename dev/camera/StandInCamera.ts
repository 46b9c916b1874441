import type { StoreApi } from 'zustand/vanilla';
import type { ThermalDevice } from '../../src/utils/ports/ThermalDevice';
import type { FrameStatus } from '../../src/utils/thermal/Frame';
import type { Dump } from './Dump';
import type { ModelName } from './models';
import type { SceneName } from './scenes';

export interface StandInState {
  readonly plugged: boolean;
  readonly model: ModelName;
  readonly scene: SceneName;
  /** While there is one, it takes the place of both model and scene. */
  readonly dump: Dump | null;
  readonly stream: FrameStatus | 'stalled';
  readonly clockRate: number;
}

/** A camera for the browser and for tests. It starts plugged in, with one lens, looking at the fuse board. */
export interface StandInCamera extends ThermalDevice {
  readonly state: Omit<StoreApi<StandInState>, 'setState'>;

  plug(): void;
  /** Also ends any fault of the stream. */
  unplug(): void;
  /** Plugs the camera in afresh and refuses the next request for permission. The one after is granted. */
  denyPermission(): void;
  /** Plugs that model in, in place of whatever was there. */
  setModel(model: ModelName): void;
  /** Starts the scene from cold. */
  setScene(scene: SceneName): void;
  /** Plugs in a camera that plays the file in a loop. A bad name or length throws and changes nothing. */
  playDump(name: string, bytes: Uint8Array): void;

  /** Sends frames of 0x8000 as `warmingUp`: for 3 s of frame time, unless told otherwise. */
  warmUp(durationMs?: number): void;
  /** Repeats one picture as `calibrating`: for 2 s of frame time, unless told otherwise. */
  freezeShutter(durationMs?: number): void;
  /** Sends nothing while the clock runs on, until `resume` or for the time given. */
  stall(durationMs?: number): void;
  /** Sends frames of zeros as `noData`, until `resume` or for the time given. */
  sendZeros(durationMs?: number): void;
  resume(): void;

  /** Frames still come 25 times a second, but each is `rate` × 40 ms later than the last. */
  setClockRate(rate: number): void;
  /** From now on frames come only from `emitFrames`, and connecting takes no time. */
  stopTimer(): void;
  startTimer(): void;
  /**
   * Advances the clock and sends a frame, `count` times, before it returns. The app must have connected.
   * A USB model delivers a moment later, and only the last eight, since its queue holds no more.
   */
  emitFrames(count: number, intervalMs?: number): void;
}
