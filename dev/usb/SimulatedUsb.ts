import { createNanoEvents } from 'nanoevents';
import type { Usb, UsbDevice, UsbEvent } from '../../src/utils/ports/Usb';
import { createSimulatedConnection, type SimulatedConnection } from './SimulatedConnection';
import type { SimulatedDevice } from './SimulatedDevice';

/** A phone's USB port under Android's rules, for running the real driver with no hardware. */
export interface SimulatedUsb extends Usb {
  /** Returns the function that unplugs it. */
  plug(device: SimulatedDevice): () => void;
  /** One frame period: every streaming device sends a frame, which arrives at `tsMs`. */
  tick(tsMs: number): void;
  /** Requests that a device or Android refused as wrong, even if the driver carried on. */
  readonly violations: readonly string[];
  openConnections(): number;
}

/** Stands in for the user at one of Android's dialogs: for a device, or for the CAMERA permission. */
type PermissionDialog = (subject: UsbDevice | 'camera') => Promise<boolean>;

interface Socket {
  readonly device: SimulatedDevice;
  readonly listing: UsbDevice;
  readonly owners: Map<number, SimulatedConnection>;
  isAllowed: boolean;
}

export function createSimulatedUsb(ask: PermissionDialog): SimulatedUsb {
  const events = createNanoEvents<{ event(event: UsbEvent): void }>();
  const sockets = new Map<string, Socket>();
  const violations: string[] = [];
  let opened: { socket: Socket; connection: SimulatedConnection }[] = [];
  let mayUseCamera = false;
  let plugs = 0;

  const stillOpen = (): typeof opened => (opened = opened.filter(({ connection }) => connection.isOpen));
  const connectionsTo = (socket: Socket): SimulatedConnection[] =>
    stillOpen().flatMap((entry) => (entry.socket === socket ? [entry.connection] : []));

  return {
    violations,
    openConnections: () => stillOpen().length,
    plug(device) {
      const { vendorId, productId, interfaceClasses } = device;
      const listing = { name: `/dev/bus/usb/001/${++plugs}`, vendorId, productId, interfaceClasses };
      const socket: Socket = { device, listing, owners: new Map(), isAllowed: false };
      sockets.set(listing.name, socket);
      events.emit('event', { type: 'attached', device: listing });
      return () => {
        if (!sockets.delete(listing.name)) return;
        connectionsTo(socket).forEach((connection) => connection.sever());
        events.emit('event', { type: 'detached', device: listing });
      };
    },
    tick(tsMs) {
      for (const socket of sockets.values()) {
        const bytes = socket.device.nextFrame();
        if (bytes) connectionsTo(socket).forEach((connection) => connection.deliver({ bytes, tsMs }));
      }
    },

    list: async () => [...sockets.values()].map(({ listing }) => listing),
    onEvent: (listener) => events.on('event', listener),
    hasCameraPermission: async () => mayUseCamera,
    requestCameraPermission: async () => (mayUseCamera = await ask('camera')),
    hasPermission: async (name) => sockets.get(name)?.isAllowed ?? false,
    async requestPermission(name) {
      const socket = sockets.get(name);
      if (!socket || (socket.listing.interfaceClasses.includes(14) && !mayUseCamera)) return false;
      socket.isAllowed = await ask(socket.listing);
      return socket.isAllowed && sockets.has(name);
    },
    async open(name) {
      const socket = sockets.get(name);
      if (socket?.isAllowed === false) violations.push('opened without permission');
      if (!socket?.isAllowed) throw new Error('The device cannot be opened');
      const connection = createSimulatedConnection(socket.device, socket.owners, violations);
      opened.push({ socket, connection });
      return connection;
    },
  };
}
