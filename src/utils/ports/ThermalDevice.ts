import type { Rotation } from '../imaging/orientation';
import type { Calibration, Frame, VisibleFrame } from '../thermal/Frame';
import type { AppError } from './AppError';

export interface DeviceInfo {
  /** Tells cameras apart for what is remembered about each: the USB ID, with the serial where known. */
  readonly id: string;
  readonly model: string;
  /** Null where the camera gives none. */
  readonly serial: string | null;
  readonly firmware: string | null;
  readonly sensorWidth: number;
  readonly sensorHeight: number;
  readonly calibration: Calibration;
  /** The turn that makes the picture upright on a phone held in portrait. */
  readonly uprightRotation: Rotation;
  readonly hasVisibleCamera: boolean;
  /** Whether the camera's own emissivity, transmittance and gain were read back as neutral. */
  readonly settingsVerified: boolean;
}

export type DeviceEvent =
  /** Something was plugged in; the app answers with `connect`. */
  | { readonly type: 'attached' }
  | { readonly type: 'requestingPermission' }
  | { readonly type: 'permissionDenied'; readonly permission: 'camera' | 'usb' }
  | { readonly type: 'connecting' }
  /** Comes before the first frame, and again whenever more is learnt about the camera. */
  | { readonly type: 'connected'; readonly info: DeviceInfo }
  /** The camera was unplugged, or `connect` found none. */
  | { readonly type: 'detached' }
  /** The camera has been released. */
  | { readonly type: 'failed'; readonly error: AppError };

export type Unsubscribe = () => void;

export interface ThermalDevice {
  /**
   * Finds a camera, asks for permission and starts it. It reports through events and never rejects. While a
   * connection is under way or running, it does nothing.
   */
  connect(): Promise<void>;
  /** Releases the camera without an event. A `connect` may follow at once. */
  disconnect(): Promise<void>;
  onEvent(listener: (event: DeviceEvent) => void): Unsubscribe;
  /** Whole frames only, each with its status. */
  onFrame(listener: (frame: Frame) => void): Unsubscribe;
  onVisibleFrame(listener: (frame: VisibleFrame) => void): Unsubscribe;
  /** Plain text for a bug report. */
  diagnostics(): string;
}
