import type { ThermalDevice } from '../../src/utils/ports/ThermalDevice';
import type { Frame } from '../../src/utils/thermal/Frame';

/** One model of camera, from being plugged in until it is pulled out. */
export interface Dongle extends Omit<ThermalDevice, 'onVisibleFrame'> {
  isStreaming(): boolean;
  /** Hands it what its sensor has just read. */
  send(frame: Frame): void;
  pullOut(): void;
}

/** Android's side of a connection. */
export interface Host {
  askPermission(): Promise<boolean>;
  /** Takes about as long as starting a stream does. */
  pause(): Promise<void>;
}
