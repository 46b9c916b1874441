import type { ThermalDevice } from '../../src/utils/ports/ThermalDevice';
import type { Frame, VisibleFrame } from '../../src/utils/thermal/Frame';

/** One model of camera, from being plugged in until it is pulled out. */
export interface Dongle extends ThermalDevice {
  /** Hands it what its sensor has just read. */
  send(frame: Frame): void;
  pullOut(): void;
}

/** What a dongle needs from the world around it. */
export interface Host {
  askPermission(): Promise<boolean>;
  /** Takes about as long as starting a stream does. */
  pause(): Promise<void>;
  /** What a second lens sees; null until its next picture is due. */
  visibleFrame(): VisibleFrame | null;
}
