import { AppError } from '../../src/utils/ports/AppError';
import type { DeviceEvent, DeviceInfo } from '../../src/utils/ports/ThermalDevice';
import { createDeviceEmitter } from './DeviceEmitter';
import type { Dongle, Host } from './Dongle';

/** A camera with no USB protocol in between, or a device that fails with the given error. */
export function createPlainDongle(identity: DeviceInfo | AppError, host: Host): Dongle {
  const { events, subscriptions } = createDeviceEmitter();
  let connection: symbol | null = null;

  function end(event: DeviceEvent): void {
    connection = null;
    events.emit('event', event);
  }

  async function connect(): Promise<void> {
    if (connection) return;
    if (identity instanceof AppError) return end({ type: 'failed', error: identity });
    const attempt = Symbol();
    connection = attempt;
    events.emit('event', { type: 'requestingPermission' });
    const granted = await host.askPermission();
    if (connection !== attempt) return;
    if (!granted) return end({ type: 'permissionDenied', permission: 'usb' });
    events.emit('event', { type: 'connecting' });
    await host.pause();
    if (connection !== attempt) return;
    events.emit('event', { type: 'connected', info: identity });
  }

  return {
    connect,
    async disconnect() {
      connection = null;
    },
    ...subscriptions,
    diagnostics: () => `Stand-in camera\n${JSON.stringify(identity, null, 2)}`,
    send(frame) {
      const visible = 'hasVisibleCamera' in identity && identity.hasVisibleCamera && host.visibleFrame();
      if (visible) events.emit('visibleFrame', visible);
      events.emit('frame', frame);
    },
    pullOut: () => end({ type: 'detached' }),
  };
}
