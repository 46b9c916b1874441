import type { ControlRequest, StreamRequest, UsbDevice } from '../../src/utils/ports/Usb';

/**
 * A USB device from power-on until it is unplugged. It shares no constant with the driver, so a slip in
 * either shows up as a refused request.
 */
export interface SimulatedDevice extends Omit<UsbDevice, 'name'> {
  readonly descriptors: Uint8Array;
  selectAlternate(interfaceNumber: number, alternate: number): void;
  controlOut(request: ControlRequest, data: Uint8Array): void;
  controlIn(request: ControlRequest, length: number): Uint8Array;
  /** Throws unless the request suits the selected alternate setting. */
  checkStream(request: StreamRequest): void;
  /** The next frame as the native reader would assemble it, or null while none is sent. */
  nextFrame(): Uint8Array | null;
}

/** What the sensor sees next. It needs some noise: the same values twice mean a closed shutter. */
export type RawSource = (width: number, height: number) => Uint16Array;

/** A request that no real camera should ever get. */
export class ProtocolViolation extends Error {}

export function demand(condition: boolean, request: string): asserts condition {
  if (!condition) throw new ProtocolViolation(request);
}

export const hexOf = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Type, request, value and index in hex: `21 1 100 1`. */
export const setupOf = ({ requestType, request, value, index }: ControlRequest): string =>
  [requestType, request, value, index].map((field) => field.toString(16)).join(' ');

export function textReply(text: string, length: number): Uint8Array {
  return Uint8Array.from({ length }, (_, at) => text.charCodeAt(at) || 0);
}
