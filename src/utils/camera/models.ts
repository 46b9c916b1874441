import type { UsbId } from '../ports/Usb';
import type { Calibration, Size } from '../thermal/Frame';

export interface Model extends UsbId {
  readonly name: string;
  readonly family: 'tiny1c' | 'masterP2' | 'masterP3';
  readonly sensor: Size;
  /** Rows between the camera's own grey picture and the temperatures. */
  readonly infoRows: number;
  /** Whether a product with this ID has a visible-light lens, which appears as a second USB device. */
  readonly mayBeDual?: true;
}

/** Every model in high gain. No camera reports these, and low gain has no confirmed formula. */
export const HIGH_GAIN: Calibration = { scale: 64, minC: -20, maxC: 150 };

const REALTEK = 0x0bda;
const RAYSENTEK = 0x3474;
const sensor = { width: 256, height: 192 };
const tiny1c = { vendorId: REALTEK, family: 'tiny1c', sensor, infoRows: 0 } as const;
const masterP2 = { vendorId: RAYSENTEK, family: 'masterP2', sensor, infoRows: 2 } as const;
const masterP3 = { vendorId: RAYSENTEK, family: 'masterP3', sensor, infoRows: 2 } as const;

/**
 * Exact IDs only. Other cameras send frames of the same shape whose values follow another formula
 * (2bdf:0102 is one), so the shape of a stream proves nothing.
 */
export const MODELS: readonly Model[] = [
  { ...tiny1c, productId: 0x5830, name: 'P2 Pro / TC001', mayBeDual: true },
  { ...tiny1c, productId: 0x5840, name: 'InfiRay Tiny1-C' },
  { ...masterP2, productId: 0x4281, name: 'Thermal Master P2' },
  { ...masterP2, productId: 0x4321, name: 'Thermal Master P2 series' },
  { ...masterP3, productId: 0x45a2, name: 'Thermal Master P3' },
  { ...masterP3, productId: 0x45c2, name: 'Thermal Master P1', sensor: { width: 160, height: 120 } },
];

export function modelOf({ vendorId, productId }: UsbId): Model | undefined {
  return MODELS.find((model) => model.vendorId === vendorId && model.productId === productId);
}

/** As `lsusb` prints it: `0bda:5830`. */
export function formatUsbId({ vendorId, productId }: UsbId): string {
  return [vendorId, productId].map((id) => id.toString(16).padStart(4, '0')).join(':');
}
