import { AppState, PermissionsAndroid } from 'react-native';
import { KelvmarkUsb } from '../../modules/kelvmark-usb';
import { createAndroidUsb } from '../../src/utils/adapters/createAndroidUsb';
import { createUsbThermalDevice } from '../../src/utils/camera/createUsbThermalDevice';

jest.mock('react-native', () => {
  const listeners = new Set();
  const AppState = {
    currentState: 'active',
    addEventListener: (_type, listener) =>
      listeners.add(listener) && { remove: () => listeners.delete(listener) },
    become(state) {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    },
  };
  return { AppState, PermissionsAndroid: { check: jest.fn(), request: jest.fn() } };
});

jest.mock('../../modules/kelvmark-usb', () => ({
  KelvmarkUsb: {
    addListener: () => ({ remove() {} }),
    list: async () => [{ name: 'camera', vendorId: 0x0bda, productId: 0x5830, interfaceClasses: [14] }],
    hasPermission: async () => false,
    requestPermission: jest.fn(),
    open: async () => ({ id: 7, descriptors: new Uint8Array() }),
    controlTransfer: jest.fn(),
  },
}));

test.each([
  ['camera', PermissionsAndroid.request, 'never_ask_again'],
  ['usb', KelvmarkUsb.requestPermission, false],
])(
  'refusing the %s permission does not bring its dialog back as the app resumes',
  async (permission, dialog, refusal) => {
    jest.useFakeTimers();
    PermissionsAndroid.check.mockResolvedValue(permission !== 'camera');
    dialog.mockImplementation(async () => {
      AppState.become('background');
      setTimeout(() => AppState.become('active'), 100);
      return refusal;
    });
    const device = createUsbThermalDevice(createAndroidUsb());
    const events = [];
    device.onEvent((event) => events.push(event));
    const resuming = AppState.addEventListener('change', (state) => state === 'active' && device.connect());

    void device.connect();
    await jest.advanceTimersByTimeAsync(1000);
    resuming.remove();
    expect(events).toEqual([{ type: 'requestingPermission' }, { type: 'permissionDenied', permission }]);
  },
);

test('a command that was only partly sent is an error', async () => {
  const connection = await createAndroidUsb().open('camera');
  const data = new Uint8Array(8);
  KelvmarkUsb.controlTransfer.mockResolvedValue(new Uint8Array(3));
  const sending = connection.controlOut(
    { requestType: 0x41, request: 0x45, value: 0x78, index: 0x1d00 },
    data,
  );
  await expect(sending).rejects.toThrow('3 of 8');
  expect(KelvmarkUsb.controlTransfer).toHaveBeenCalledWith(7, 0x41, 0x45, 0x78, 0x1d00, data);
});
