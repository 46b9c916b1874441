import { expoPhone } from '../../src/utils/adapters/expoPhone';
import type { Phone } from '../../src/utils/ports/Phone';

let backListeners: (() => void)[] = [];
// Listen in the capture phase: TextInput stops the propagation of key events.
window.addEventListener('keydown', ({ key }) => key === 'Escape' && backListeners.at(-1)?.(), true);

/** The phone adapter with the Escape key mapped to Android's Back button. */
export const browserPhone: Phone = {
  ...expoPhone,
  interceptBackButton(listener) {
    backListeners.push(listener);
    return () => (backListeners = backListeners.filter((registered) => registered !== listener));
  },
  openAppSettings: async () => window.alert('On a phone, this opens Android’s settings for Kelvmark.'),
};
