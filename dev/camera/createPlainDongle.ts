import { createNanoEvents } from 'nanoevents';
import { AppError } from '../../src/utils/ports/AppError';
import type { DeviceEvent, DeviceInfo } from '../../src/utils/ports/ThermalDevice';
import type { Frame } from '../../src/utils/thermal/Frame';
import type { Dongle, Host } from './Dongle';

/** A camera with no USB protocol in between, or a device that fails with the given error. */
export function createPlainDongle(identity: DeviceInfo | AppError, host: Host): Dongle {
  const events = createNanoEvents<{ event(event: DeviceEvent): void; frame(frame: Frame): void }>();
  let connection: { streaming: boolean } | null = null;

  function end(event: DeviceEvent): void {
    connection = null;
    events.emit('event', event);
  }

  async function connect(): Promise<void> {
    if (connection) return;
    if (identity instanceof AppError) return end({ type: 'failed', error: identity });
    const attempt = { streaming: false };
    connection = attempt;
    events.emit('event', { type: 'requestingPermission' });
    const granted = await host.askPermission();
    if (connection !== attempt) return;
    if (!granted) return end({ type: 'permissionDenied', permission: 'usb' });
    events.emit('event', { type: 'connecting' });
    await host.pause();
    if (connection !== attempt) return;
    attempt.streaming = true;
    events.emit('event', { type: 'connected', info: identity });
  }

  return {
    connect,
    async disconnect() {
      connection = null;
    },
    onEvent: (listener) => events.on('event', listener),
    onFrame: (listener) => events.on('frame', listener),
    diagnostics: () => `Stand-in camera\n${JSON.stringify(identity, null, 2)}`,
    isStreaming: () => connection?.streaming ?? false,
    send: (frame) => events.emit('frame', frame),
    pullOut: () => end({ type: 'detached' }),
  };
}
