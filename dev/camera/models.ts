import { AppError } from '../../src/utils/ports/AppError';
import type { DeviceInfo } from '../../src/utils/ports/ThermalDevice';
import { createMasterP2Camera } from '../usb/createMasterP2Camera';
import { createMasterP3Camera } from '../usb/createMasterP3Camera';
import { createTiny1cCamera } from '../usb/createTiny1cCamera';
import { createVisibleCamera } from '../usb/createVisibleCamera';
import { createPlainDongle } from './createPlainDongle';
import { createUsbDongle, type UsbParts } from './createUsbDongle';
import type { Dongle, Host } from './Dongle';
import type { Dump } from './Dump';
import { CALIBRATION, SENSOR } from './sensor';

export interface Model {
  readonly title: string;
  create(host: Host): Dongle;
}

const SINGLE: DeviceInfo = {
  id: 'stand-in:single',
  model: 'Stand-in 256',
  serial: 'SI-256-0001',
  firmware: '1.0',
  sensorWidth: SENSOR.width,
  sensorHeight: SENSOR.height,
  calibration: CALIBRATION,
  uprightRotation: 90,
  hasVisibleCamera: false,
  settingsVerified: true,
};

const DUAL: DeviceInfo = {
  ...SINGLE,
  id: 'stand-in:dual',
  model: 'Stand-in 256 Dual',
  serial: 'SI-256-0002',
  hasVisibleCamera: true,
};

function plainModel(title: string, identity: DeviceInfo | AppError): Model {
  return { title, create: (host) => createPlainDongle(identity, host) };
}

function usbModel(name: string, parts: UsbParts): Model {
  return { title: `USB: ${name}`, create: (host) => createUsbDongle(parts, host) };
}

export const MODELS = {
  single: plainModel('Single lens', SINGLE),
  dual: plainModel('Dual lens', DUAL),
  unknown: plainModel('Unknown device', new AppError('camera/unsupported', { detail: '1234:abcd' })),
  p2pro: usbModel('P2 Pro / TC001', (raw) => [createTiny1cCamera(raw)]),
  p2proCold: usbModel('P2 Pro, cold start', (raw) => [createTiny1cCamera(raw, { coldStart: true })]),
  tc001plus: usbModel('TC001 Plus', (raw, jpeg) => [createTiny1cCamera(raw), createVisibleCamera(jpeg)]),
  masterP2: usbModel('Thermal Master P2', (raw) => [createMasterP2Camera(raw)]),
  masterP3: usbModel('Thermal Master P3', (raw) => [createMasterP3Camera(raw)]),
};
export type ModelName = keyof typeof MODELS;

export function dumpModel({ name, width, height }: Dump): Model {
  return plainModel(name, {
    ...SINGLE,
    id: `dump:${name}`,
    model: name,
    serial: null,
    firmware: null,
    sensorWidth: width,
    sensorHeight: height,
    uprightRotation: 0,
  });
}
