import type { Link } from '../Link';
import type { Model } from '../models';

/** Null where the camera did not say. */
export interface Identity {
  readonly model: string | null;
  readonly serial: string | null;
  readonly firmware: string | null;
}

export const NO_IDENTITY: Identity = { model: null, serial: null, firmware: null };

/** What a camera applies to its pixels before it sends them. */
export type CameraSetting = 'gain' | 'emissivity' | 'transmittance';

export interface SettingsChannel {
  /** Rejects when the camera does not answer. */
  isNeutral(setting: CameraSetting): Promise<boolean>;
  makeNeutral(setting: CameraSetting): Promise<void>;
}

/** A camera whose stream is running. */
export interface StartedCamera {
  /** Null for anything but one whole frame. */
  decode(bytes: Uint8Array): Uint16Array | null;
  /** Null where the settings cannot be read. */
  readonly settings: SettingsChannel | null;
  /** Whether starting may have changed a setting, so that the first frames are not to be trusted. */
  readonly needsSettling: boolean;
  identify(): Promise<Identity>;
}

export type Family = (link: Link, model: Model) => Promise<StartedCamera>;
