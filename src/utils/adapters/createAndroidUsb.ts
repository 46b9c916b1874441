import { AppState, PermissionsAndroid } from 'react-native';
import { KelvmarkUsb } from '../../../modules/kelvmark-usb';
import type { ControlRequest, Usb, UsbConnection } from '../ports/Usb';

const CAMERA = 'android.permission.CAMERA';

function untilInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * A dialog pauses the app, and the app connects whenever it resumes. The answer is held back until then, or
 * a refusal would be followed at once by the same question.
 */
async function showDialog(ask: () => Promise<boolean>): Promise<boolean> {
  await untilInForeground();
  const granted = await ask();
  await untilInForeground();
  return granted;
}

async function open(deviceName: string): Promise<UsbConnection> {
  const { id, descriptors } = await KelvmarkUsb.open(deviceName);
  const control = (setup: ControlRequest, data: Uint8Array): Promise<Uint8Array> =>
    KelvmarkUsb.controlTransfer(id, setup.requestType, setup.request, setup.value, setup.index, data);
  return {
    descriptors,
    claimInterface: (number) => KelvmarkUsb.claimInterface(id, number),
    selectAlternate: (number, alternate) => KelvmarkUsb.selectAlternate(id, number, alternate),
    async controlOut(request, data) {
      const sent = await control(request, data);
      if (sent.length !== data.length) throw new Error(`Sent ${sent.length} of ${data.length} bytes`);
    },
    controlIn: (request, length) => control(request, new Uint8Array(length)),
    bulkIn: (endpoint, length, timeoutMs) => KelvmarkUsb.bulkIn(id, endpoint, length, timeoutMs),
    startStream: ({ transfer, endpoint, packetBytes, maxFrameBytes }) =>
      KelvmarkUsb.startStream(id, transfer === 'bulk', endpoint, packetBytes, maxFrameBytes),
    nextFrame: () => KelvmarkUsb.nextFrame(id),
    streamSummary: () => KelvmarkUsb.streamSummary(id),
    stopStream: () => KelvmarkUsb.stopStream(id),
    close: () => KelvmarkUsb.close(id),
  };
}

export function createAndroidUsb(): Usb {
  return {
    list: () => KelvmarkUsb.list(),
    onEvent(listener) {
      const subscription = KelvmarkUsb.addListener('onDevice', listener);
      return () => subscription.remove();
    },
    hasCameraPermission: () => PermissionsAndroid.check(CAMERA),
    requestCameraPermission: () =>
      showDialog(async () => (await PermissionsAndroid.request(CAMERA)) === 'granted'),
    hasPermission: (name) => KelvmarkUsb.hasPermission(name),
    requestPermission: (name) => showDialog(() => KelvmarkUsb.requestPermission(name)),
    open,
  };
}
