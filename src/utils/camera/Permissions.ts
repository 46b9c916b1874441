import { Mutex } from 'async-mutex';
import type { Usb, UsbDevice } from '../ports/Usb';
import { VIDEO_CLASS } from './uvc/parseDescriptors';

export interface Permissions {
  /**
   * Resolves to the permission that was denied, or null. `beforeDialog` runs before each dialog, and may
   * throw to prevent it.
   */
  obtain(device: UsbDevice, beforeDialog: () => void): Promise<'camera' | 'usb' | null>;
}

export const isVideoDevice = (device: UsbDevice): boolean => device.interfaceClasses.includes(VIDEO_CLASS);

export function createPermissions(usb: Usb): Permissions {
  // A dialog outlives the connection that opened it, and a second must not be stacked on it.
  const dialogs = new Mutex();
  return {
    obtain: (device, beforeDialog) =>
      dialogs.runExclusive(async () => {
        // Without CAMERA, Android refuses a video device and shows no dialog.
        if (isVideoDevice(device) && !(await usb.hasCameraPermission())) {
          beforeDialog();
          if (!(await usb.requestCameraPermission())) return 'camera';
        }
        if (await usb.hasPermission(device.name)) return null;
        beforeDialog();
        return (await usb.requestPermission(device.name)) ? null : 'usb';
      }),
  };
}
