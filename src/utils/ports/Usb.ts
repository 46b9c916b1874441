import type { Unsubscribe } from './ThermalDevice';

export interface UsbId {
  readonly vendorId: number;
  readonly productId: number;
}

/** What Android tells about a device before the user has allowed it. */
export interface UsbDevice extends UsbId {
  /** New each time the device is plugged in. */
  readonly name: string;
  readonly interfaceClasses: readonly number[];
}

export interface UsbEvent {
  readonly type: 'attached' | 'detached';
  readonly device: UsbDevice;
}

export interface ControlRequest {
  readonly requestType: number;
  readonly request: number;
  readonly value: number;
  readonly index: number;
}

export interface StreamRequest {
  /**
   * `isochronous`: UVC payloads, joined without their headers. `bulk`: reads joined as they are, up to and
   * including one of exactly 12 bytes.
   */
  readonly transfer: 'isochronous' | 'bulk';
  readonly endpoint: number;
  /** The size of an isochronous packet, or of a bulk read. */
  readonly packetBytes: number;
  /** Longer frames are dropped. Shorter ones are delivered, so the caller checks the length. */
  readonly maxFrameBytes: number;
}

export interface UsbFrame {
  /** The caller's to keep. It may be a view at any offset. */
  readonly bytes: Uint8Array;
  /** When its last packet arrived, on one monotonic clock for all devices. */
  readonly tsMs: number;
}

/** Every call rejects once the device is closed or gone, except `stopStream` and `close`. */
export interface UsbConnection {
  /** The device descriptor, then the configuration's. */
  readonly descriptors: Uint8Array;
  /** Takes the interface from a kernel driver if need be. */
  claimInterface(interfaceNumber: number): Promise<void>;
  selectAlternate(interfaceNumber: number, alternate: number): Promise<void>;
  /** Control transfers time out after a second. */
  controlOut(request: ControlRequest, data: Uint8Array): Promise<void>;
  /** The reply may be shorter than `length`. */
  controlIn(request: ControlRequest, length: number): Promise<Uint8Array>;
  bulkIn(endpoint: number, length: number, timeoutMs: number): Promise<Uint8Array>;
  /** Frames gather off the JavaScript thread, in a queue of eight that drops its oldest. */
  startStream(request: StreamRequest): Promise<void>;
  /** Waits for the oldest queued frame. Rejects when the stream has ended. One call at a time. */
  nextFrame(): Promise<UsbFrame>;
  /** Packet and frame counts of the running stream, for a bug report. */
  streamSummary(): string;
  stopStream(): Promise<void>;
  close(): Promise<void>;
}

/** Bytes only: what they mean is decided in utils/camera. */
export interface Usb {
  list(): Promise<UsbDevice[]>;
  onEvent(listener: (event: UsbEvent) => void): Unsubscribe;
  hasCameraPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  hasPermission(deviceName: string): Promise<boolean>;
  /** One request at a time. Unplugging the device answers false. */
  requestPermission(deviceName: string): Promise<boolean>;
  open(deviceName: string): Promise<UsbConnection>;
}
