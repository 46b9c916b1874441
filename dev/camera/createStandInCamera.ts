import { createStore } from 'zustand/vanilla';
import { createDeviceEmitter } from './DeviceEmitter';
import type { Dongle, Host } from './Dongle';
import { readDump } from './Dump';
import { encodeJpegOnCanvas } from './encodeJpegOnCanvas';
import { createFrameSource } from './FrameSource';
import { dumpModel, MODELS } from './models';
import { FRAME_INTERVAL_MS } from './sensor';
import type { StandInCamera, StandInState } from './StandInCamera';
import { startFrameTimer } from './startFrameTimer';
import type { JpegEncoder } from './VisibleLens';

/** Long enough to see each state of the Connect screen go by. */
const PAUSE_MS = 120;

/** Node has no canvas, so a test of the dual model hands in its own encoder. */
export function createStandInCamera(encodeJpeg: JpegEncoder = encodeJpegOnCanvas): StandInCamera {
  const { events, subscriptions } = createDeviceEmitter();
  const state = createStore<StandInState>(() => ({
    plugged: false,
    model: 'single',
    scene: 'fuseBoard',
    dump: null,
    stream: 'live',
    clockRate: 1,
  }));
  const source = createFrameSource(state, encodeJpeg);
  let dongle: Dongle | null = null;
  let connected = false;
  let refusesNext = false;
  let timed = true;
  let cancelTimer: (() => void) | null = null;

  const host: Host = {
    visibleFrame: source.visibleFrame,
    async pause() {
      if (timed) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    },
    async askPermission() {
      const granted = !refusesNext;
      refusesNext = false;
      await host.pause();
      return granted;
    },
  };

  function step(intervalMs: number): void {
    source.advance(intervalMs);
    const frame = connected && source.frame();
    if (frame) dongle?.send(frame);
  }

  /** The timer runs only during a connection, so an idle camera keeps no process alive. */
  function updateTimer(): void {
    if (timed && connected) {
      cancelTimer ??= startFrameTimer((lostMs) =>
        step(lostMs + state.getState().clockRate * FRAME_INTERVAL_MS),
      );
    } else {
      cancelTimer?.();
      cancelTimer = null;
    }
  }

  function setTimed(value: boolean): void {
    timed = value;
    updateTimer();
  }

  function plug(): void {
    if (dongle) return;
    const { model, dump } = state.getState();
    dongle = (dump ? dumpModel(dump) : MODELS[model]).create(host);
    dongle.onFrame((frame) => events.emit('frame', frame));
    dongle.onVisibleFrame((frame) => events.emit('visibleFrame', frame));
    dongle.onEvent((event) => {
      connected = event.type === 'connected';
      updateTimer();
      events.emit('event', event);
    });
    state.setState({ plugged: true });
    events.emit('event', { type: 'attached' });
  }

  function unplug(): void {
    const pulled = dongle;
    if (!pulled) return;
    dongle = null;
    state.setState({ plugged: false, stream: 'live' });
    pulled.pullOut();
  }

  function replug(change: Partial<StandInState>): void {
    unplug();
    state.setState(change);
    plug();
  }

  plug();
  return {
    async connect() {
      if (dongle) await dongle.connect();
      else events.emit('event', { type: 'detached' });
    },
    async disconnect() {
      connected = false;
      updateTimer();
      await dongle?.disconnect();
    },
    ...subscriptions,
    diagnostics: () => dongle?.diagnostics() ?? 'Stand-in camera, unplugged',

    state,
    plug,
    unplug,
    denyPermission() {
      unplug();
      refusesNext = true;
      plug();
    },
    setModel: (model) => replug({ model, dump: null }),
    setScene(scene) {
      source.startScene(scene);
      if (state.getState().dump) replug({ dump: null });
    },
    playDump: (name, bytes) => replug({ dump: readDump(name, bytes), stream: 'live' }),

    warmUp: (durationMs = 3000) => source.setStream('warmingUp', durationMs),
    freezeShutter: (durationMs = 2000) => source.setStream('calibrating', durationMs),
    stall: (durationMs) => source.setStream('stalled', durationMs),
    sendZeros: (durationMs) => source.setStream('noData', durationMs),
    resume: () => source.setStream('live'),

    setClockRate: (clockRate) => state.setState({ clockRate }),
    stopTimer: () => setTimed(false),
    startTimer: () => setTimed(true),
    emitFrames(count, intervalMs = FRAME_INTERVAL_MS) {
      for (let sent = 0; sent < count; sent++) step(intervalMs);
    },
  };
}
