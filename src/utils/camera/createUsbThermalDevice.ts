import { createNanoEvents } from 'nanoevents';
import type { DeviceEvent, ThermalDevice } from '../ports/ThermalDevice';
import type { Usb, UsbDevice, UsbEvent } from '../ports/Usb';
import type { Frame, VisibleFrame } from '../thermal/Frame';
import { createJournal } from './Journal';
import { formatUsbId, modelOf } from './models';
import { createPermissions } from './Permissions';
import { createSession, type PlugMemory, type Session, type SessionHost } from './Session';

interface Events {
  event(event: DeviceEvent): void;
  frame(frame: Frame): void;
  visibleFrame(frame: VisibleFrame): void;
}

/** The driver for real cameras. It runs at most one session, and lives as long as the app. */
export function createUsbThermalDevice(usb: Usb): ThermalDevice {
  const emitter = createNanoEvents<Events>();
  const journal = createJournal();
  const memories = new Map<string, PlugMemory>();
  let running: Session | null = null;
  /** Running or not, this is the session whose outcome the app shows. */
  let latest: Session | null = null;
  /** A camera plugged in while a session was running, which that session may not have seen. */
  let newcomer: UsbDevice | null = null;
  let released: Promise<void> = Promise.resolve();

  function emit(event: DeviceEvent): void {
    journal.log(event.type === 'failed' ? `failed: ${event.error.message}` : event.type);
    emitter.emit('event', event);
  }

  const host: SessionHost = {
    usb,
    permissions: createPermissions(usb),
    memoryOf({ name }) {
      const memory = memories.get(name) ?? { suspects: new Set(), refusedAsVisible: false };
      memories.set(name, memory);
      return memory;
    },
    log: journal.log,
    onEvent: emit,
    onFrame: (frame) => emitter.emit('frame', frame),
    onVisibleFrame: (frame) => emitter.emit('visibleFrame', frame),
  };

  function release(): Promise<void> {
    const ending = running?.end();
    running = null;
    released = released.then(() => ending);
    return released;
  }

  async function run(session: Session, onStreaming: () => void): Promise<void> {
    await released;
    const outcome = await session.run(onStreaming);
    await session.end();
    if (running !== session) return;
    running = null;
    const missed = newcomer && !session.uses(newcomer);
    emit(outcome);
    if (missed) emit({ type: 'attached' });
  }

  function onUsbEvent({ type, device }: UsbEvent): void {
    journal.log(`${formatUsbId(device)} ${type}`);
    const isOver = type === 'detached' ? latest?.uses(device) : running?.shouldRestartFor(device);
    if (isOver) {
      void release();
      emit({ type: 'detached' });
    }
    if (type === 'detached') memories.delete(device.name);
    else if (!running) emit({ type: 'attached' });
    else if (modelOf(device)) newcomer = device;
  }
  usb.onEvent(onUsbEvent);

  return {
    async connect() {
      if (running) return;
      const session = createSession(host);
      running = latest = session;
      newcomer = null;
      await new Promise<void>((resolve) => void run(session, resolve).finally(resolve));
    },
    disconnect: release,
    onEvent: (listener) => emitter.on('event', listener),
    onFrame: (listener) => emitter.on('frame', listener),
    onVisibleFrame: (listener) => emitter.on('visibleFrame', listener),
    diagnostics: () => [running?.summary() ?? 'Not connected', ...journal.lines()].join('\n'),
  };
}
