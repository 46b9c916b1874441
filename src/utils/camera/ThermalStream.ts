import type { DeviceInfo } from '../ports/ThermalDevice';
import type { Frame, FrameStatus, VisibleFrame } from '../thermal/Frame';
import { NO_IDENTITY, type CameraSetting, type Identity, type StartedCamera } from './families/Family';
import { createFrameJudge } from './FrameJudge';
import type { Link } from './Link';
import { formatUsbId, HIGH_GAIN, type Model } from './models';
import { neutraliseSettings } from './neutraliseSettings';

interface StreamListener {
  onInfo(info: DeviceInfo): void;
  onFrame(frame: Frame): void;
}

/** A started camera's frames, each with its status, and the facts about it as they become known. */
export interface ThermalStream {
  /** Rejects when the stream ends, or the camera's settings cannot be put right. */
  run(): Promise<never>;
  /** The camera counts as dual for as long as these keep coming. */
  noteVisibleFrame(frame: VisibleFrame): void;
  summary(): string;
}

const VISIBLE_SILENCE_MS = 3000;

function describe(
  model: Model,
  identity: Identity,
): Pick<DeviceInfo, 'id' | 'model' | 'serial' | 'firmware'> {
  const { model: reported, serial, firmware } = identity;
  return {
    id: serial ? `${formatUsbId(model)}:${serial}` : formatUsbId(model),
    model: reported && !model.name.includes(reported) ? `${model.name} (${reported})` : model.name,
    serial,
    firmware,
  };
}

export function createThermalStream(
  link: Link,
  model: Model,
  camera: StartedCamera,
  suspects: Set<CameraSetting>,
  listener: StreamListener,
): ThermalStream {
  const { width, height } = model.sensor;
  const judge = createFrameJudge();
  let frameNo = 0;
  let rejected = 0;
  let lastBytes = 0;
  let lastStatus: FrameStatus | null = null;
  let lastVisibleMs = 0;
  let info: DeviceInfo = {
    ...describe(model, NO_IDENTITY),
    sensorWidth: width,
    sensorHeight: height,
    calibration: HIGH_GAIN,
    uprightRotation: 90,
    hasVisibleCamera: false,
    settingsVerified: false,
  };

  function learn(facts: Partial<DeviceInfo>): void {
    info = { ...info, ...facts };
    listener.onInfo(info);
  }

  /** Facts go out before frames turn live, so that the first capture already has them. */
  async function endCheck(settingsVerified: boolean): Promise<void> {
    learn({ ...describe(model, await camera.identify()), settingsVerified });
    if (suspects.has('gain')) judge.release('afterShutter');
    else judge.release(suspects.size > 0 || camera.needsSettling ? 'afterSettling' : 'now');
  }

  async function checkCamera(): Promise<void> {
    if (!camera.settings) return endCheck(false);
    const watcher = { suspects, onWrong: judge.hold, onUnreadable: () => endCheck(false) };
    await neutraliseSettings(link, camera.settings, watcher);
    await endCheck(true);
  }

  async function readFrames(): Promise<never> {
    for (;;) {
      const { bytes, tsMs } = await link.nextFrame();
      link.lifetime.throwIfEnded();
      lastBytes = bytes.length;
      const raw = camera.decode(bytes);
      const status = raw && judge.statusOf(raw);
      if (!raw || !status) {
        rejected++;
        continue;
      }
      if (status !== lastStatus) link.log(`${status} from frame ${frameNo}`);
      lastStatus = status;
      if (status === 'live') suspects.clear();
      if (info.hasVisibleCamera && tsMs - lastVisibleMs > VISIBLE_SILENCE_MS)
        learn({ hasVisibleCamera: false });
      listener.onFrame({ width, height, raw, calibration: HIGH_GAIN, status, frameNo: frameNo++, tsMs });
    }
  }

  return {
    run: () =>
      new Promise((_resolve, reject) => {
        listener.onInfo(info);
        readFrames().catch(reject);
        checkCamera().catch(reject);
      }),
    noteVisibleFrame({ tsMs }) {
      lastVisibleMs = tsMs;
      if (!info.hasVisibleCamera) learn({ hasVisibleCamera: true });
    },
    summary: () =>
      [
        `${info.model}, firmware ${info.firmware ?? 'unknown'}`,
        `settings ${info.settingsVerified ? 'verified' : 'unverified'}`,
        `${frameNo} frames taken, ${rejected} rejected, the last of ${lastBytes} bytes`,
        link.streamSummary(),
      ].join('; '),
  };
}
