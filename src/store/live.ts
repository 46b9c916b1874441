import { createStore } from 'zustand/vanilla';
import { DEFAULT_LOOK } from '../utils/imaging/Look';
import type { Services } from '../utils/ports/Services';
import type { Unsubscribe } from '../utils/ports/ThermalDevice';
import { DEFAULT_CONDITIONS } from '../utils/thermal/Conditions';
import type { Frame, VisibleFrame } from '../utils/thermal/Frame';
import { fitsOn } from '../utils/thermal/regionEdits';
import type { ConnectionStore } from './connection';
import { createInstrument, type Instrument } from './instrument';
import type { Store } from './Store';

interface LiveState {
  /** True if the connected camera has sent no frame for `STREAM_TIMEOUT_MS`. */
  readonly timedOut: boolean;
}

interface LiveActions {
  /** Keeps its conditions and regions for the lifetime of the process. */
  readonly instrument: Instrument;
  /** Measures incoming frames and keeps the screen on until the returned function is called. */
  startPreview(): Unsubscribe;
}

export type LiveStore = Store<LiveState, LiveActions>;

const WATCHDOG_INTERVAL_MS = 250;
const STALE_TIMEOUT_MS = 1000;
const STREAM_TIMEOUT_MS = 5000;

export function createLiveStore({ device, phone }: Services, connection: ConnectionStore): LiveStore {
  const store = createStore<LiveState>(() => ({ timedOut: false }));
  const setup = { conditions: DEFAULT_CONDITIONS, regions: [], referenceId: null };
  const instrument = createInstrument({ setup, look: DEFAULT_LOOK });
  let latestFrame: Frame | null = null;
  let visible: VisibleFrame | null = null;
  let previewCount = 0;
  let idleMs = 0;
  let watchdog: ReturnType<typeof setInterval> | undefined;

  function showLatestFrame(): void {
    if (latestFrame && previewCount > 0) instrument.showFrame(latestFrame, visible);
  }

  /** Hides the readings of a stalled stream. Short stalls are almost always shutter calibration. */
  function markFrameStale(): void {
    if (latestFrame?.status === 'live') latestFrame = { ...latestFrame, status: 'calibrating' };
    showLatestFrame();
  }

  function checkTimeouts(): void {
    idleMs += WATCHDOG_INTERVAL_MS;
    if (idleMs === 2 * WATCHDOG_INTERVAL_MS) showLatestFrame();
    if (idleMs === STALE_TIMEOUT_MS) markFrameStale();
    if (idleMs === STREAM_TIMEOUT_MS) store.setState({ timedOut: true });
  }

  function restartWatchdog(expectingFrames: boolean): void {
    clearInterval(watchdog);
    idleMs = 0;
    store.setState({ timedOut: false });
    if (expectingFrames) watchdog = setInterval(checkTimeouts, WATCHDOG_INTERVAL_MS);
    else markFrameStale();
  }

  device.onVisibleFrame((frame) => (visible = frame));
  device.onFrame((frame) => {
    latestFrame = frame;
    if (visible && frame.tsMs - visible.tsMs > STREAM_TIMEOUT_MS) visible = null;
    if (idleMs >= STREAM_TIMEOUT_MS) store.setState({ timedOut: false });
    idleMs = 0;
    if (previewCount > 0) instrument.streamFrame(frame, visible);
  });

  connection.subscribe(({ phase, device: info }) => {
    restartWatchdog(phase.type === 'connected');
    if (!info?.hasVisibleCamera) visible = null;
    if (info?.sensorWidth !== latestFrame?.width || info?.sensorHeight !== latestFrame?.height) {
      latestFrame = null;
      instrument.clearScene();
    }
    if (!info) return;
    for (const region of instrument.getState().setup.regions) {
      if (!fitsOn(region, { width: info.sensorWidth, height: info.sensorHeight }))
        instrument.removeRegion(region.id);
    }
  });

  phone.onForegroundChange((inForeground) => {
    if (!inForeground) restartWatchdog(false);
  });

  return {
    ...store,
    instrument,
    startPreview() {
      const releaseWakeLock = phone.keepAwake();
      previewCount++;
      showLatestFrame();
      return () => {
        previewCount--;
        releaseWakeLock();
      };
    },
  };
}
