import { AppError, asAppError } from '../ports/AppError';
import type { DeviceEvent } from '../ports/ThermalDevice';
import type { Usb, UsbDevice } from '../ports/Usb';
import type { Frame, VisibleFrame } from '../thermal/Frame';
import type { CameraSetting, Family } from './families/Family';
import { startMasterP3 } from './families/startMasterP3';
import { startThermalVideo } from './families/startThermalVideo';
import { startTiny1c } from './families/startTiny1c';
import { createLifetime } from './Lifetime';
import { openLink } from './Link';
import { formatUsbId, modelOf, type Model } from './models';
import { isVideoDevice, type Permissions } from './Permissions';
import { streamVisible } from './streamVisible';
import { createThermalStream, type ThermalStream } from './ThermalStream';

/** What stays true of a device from one session to the next, until it is unplugged. */
export interface PlugMemory {
  readonly suspects: Set<CameraSetting>;
  refusedAsVisible: boolean;
}

export interface SessionHost {
  readonly usb: Usb;
  readonly permissions: Permissions;
  memoryOf(device: UsbDevice): PlugMemory;
  log(line: string): void;
  onEvent(event: DeviceEvent): void;
  onFrame(frame: Frame): void;
  onVisibleFrame(frame: VisibleFrame): void;
}

/** One attempt at a camera, from finding it to releasing it. After `end` it tells its host nothing. */
export interface Session {
  /** Resolves to the event that explains why the session is over. It never rejects. */
  run(onStreaming: () => void): Promise<DeviceEvent>;
  uses(device: UsbDevice): boolean;
  /** Whether this is the visible half arriving late, and starting again would interrupt no measurement. */
  shouldRestartFor(device: UsbDevice): boolean;
  summary(): string;
  end(): Promise<void>;
}

const FAMILIES: Record<Model['family'], Family> = {
  tiny1c: startTiny1c,
  masterP2: startThermalVideo,
  masterP3: startMasterP3,
};

/** Transfers fail a moment before Android reports an unplugging. */
const UNPLUG_NOTICE_MS = 500;

export function createSession(host: SessionHost): Session {
  const { usb, log } = host;
  const lifetime = createLifetime();
  let thermal: UsbDevice | undefined;
  let stream: ThermalStream | undefined;
  let awaitsVisible = false;

  function emit(event: DeviceEvent): void {
    lifetime.throwIfEnded();
    host.onEvent(event);
  }

  const obtainPermission = (device: UsbDevice): ReturnType<Permissions['obtain']> =>
    host.permissions.obtain(device, () => emit({ type: 'requestingPermission' }));

  const mayBeVisible = (device: UsbDevice): boolean =>
    isVideoDevice(device) && !modelOf(device) && !host.memoryOf(device).refusedAsVisible;

  /** Asked for before anything starts, since a dialog pauses the app, and that releases the camera. */
  async function allowedVisible(): Promise<UsbDevice | undefined> {
    const device = (await usb.list()).find(mayBeVisible);
    awaitsVisible = !device;
    if (!device) return undefined;
    const refused = (await obtainPermission(device)) !== null;
    host.memoryOf(device).refusedAsVisible = refused;
    return refused ? undefined : device;
  }

  async function runVisible(device: UsbDevice): Promise<void> {
    const own = createLifetime();
    try {
      await lifetime.defer(own.end);
      await streamVisible(await openLink(usb, device, own, log), (frame) => {
        lifetime.throwIfEnded();
        stream?.noteVisibleFrame(frame);
        host.onVisibleFrame(frame);
      });
    } catch (error) {
      if (!lifetime.ended) log(`no visible camera: ${error}`);
      await own.end();
    }
  }

  async function runCamera(device: UsbDevice, model: Model, onStreaming: () => void): Promise<never> {
    const visible = model.mayBeDual && (await allowedVisible());
    emit({ type: 'connecting' });
    const link = await openLink(usb, device, lifetime, log);
    const camera = await FAMILIES[model.family](link, model);
    const started = createThermalStream(link, model, camera, host.memoryOf(device).suspects, {
      onInfo: (info) => emit({ type: 'connected', info }),
      onFrame(frame) {
        if (frame.status === 'live') awaitsVisible = false;
        host.onFrame(frame);
      },
    });
    stream = started;
    await lifetime.defer(async () => log(`released ${started.summary()}`));
    // The thermal stream has taken its share of the bus first.
    if (visible) void runVisible(visible);
    onStreaming();
    return started.run();
  }

  async function findAndRun(onStreaming: () => void): Promise<DeviceEvent> {
    const devices = await usb.list();
    log(
      `devices: ${devices.map((d) => `${formatUsbId(d)} (class ${d.interfaceClasses})`).join(', ') || 'none'}`,
    );
    thermal = devices.find(modelOf) ?? devices.find(isVideoDevice) ?? devices[0];
    if (!thermal) return { type: 'detached' };
    const model = modelOf(thermal);
    if (!model) throw new AppError('camera/unsupported', { detail: formatUsbId(thermal) });
    const permission = await obtainPermission(thermal);
    if (!permission) return runCamera(thermal, model, onStreaming);
    return (await isPluggedIn()) ? { type: 'permissionDenied', permission } : { type: 'detached' };
  }

  const uses = ({ name }: UsbDevice): boolean => name === thermal?.name;
  const isPluggedIn = async (): Promise<boolean> => (await usb.list()).some(uses);

  async function explain(cause: unknown): Promise<DeviceEvent> {
    const error = asAppError(cause, stream ? 'camera/stream-stopped' : 'camera/start-failed');
    if (error === cause) return { type: 'failed', error };
    if (!lifetime.ended) log(`${cause}`);
    const isFault = await lifetime
      .wait(UNPLUG_NOTICE_MS)
      .then(isPluggedIn)
      .catch(() => true);
    return isFault ? { type: 'failed', error } : { type: 'detached' };
  }

  return {
    run: (onStreaming) => findAndRun(onStreaming).catch(explain),
    uses,
    shouldRestartFor: (device) => awaitsVisible && mayBeVisible(device),
    summary: () => stream?.summary() ?? 'Not streaming',
    end: lifetime.end,
  };
}
