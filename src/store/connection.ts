import { createStore } from 'zustand/vanilla';
import type { Services } from '../utils/ports/Services';
import type { DeviceEvent, DeviceInfo } from '../utils/ports/ThermalDevice';
import type { Store } from './Store';

/** The most recent device event. */
export type ConnectionPhase = Exclude<DeviceEvent, { type: 'attached' }>;

interface ConnectionState {
  readonly phase: ConnectionPhase;
  /** Stays set across a background disconnect and reconnect, so the live routes stay mounted. */
  readonly device: DeviceInfo | null;
}

interface ConnectionActions {
  /** Disconnects, then connects again. */
  connect(): Promise<void>;
  getDiagnostics(): string;
}

export type ConnectionStore = Store<ConnectionState, ConnectionActions>;

export function createConnectionStore({ device, phone }: Services): ConnectionStore {
  const store = createStore<ConnectionState>(() => ({ phase: { type: 'detached' }, device: null }));
  let inForeground = true;

  device.onEvent((event) => {
    switch (event.type) {
      case 'attached':
        if (inForeground) void device.connect();
        return;
      case 'requestingPermission':
      case 'connecting':
        return store.setState({ phase: event });
      case 'connected':
        if (!inForeground) void device.disconnect();
        return store.setState({ phase: event, device: event.info });
      default:
        return store.setState({ phase: event, device: null });
    }
  });

  phone.onForegroundChange((foreground) => {
    inForeground = foreground;
    if (foreground) void device.connect();
    // Android reports the app as backgrounded while a permission dialog is open.
    else if (store.getState().phase.type !== 'requestingPermission') void device.disconnect();
  });

  return {
    ...store,
    async connect() {
      await device.disconnect();
      await device.connect();
    },
    getDiagnostics: () => `Kelvmark ${phone.appVersion}\n${device.diagnostics()}`,
  };
}
