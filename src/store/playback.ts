import { createStore } from 'zustand/vanilla';
import type { Scene } from '../utils/imaging/Scene';
import type { CaptureReader, StoredFrame } from '../utils/storage/CaptureReader';
import { clamp } from '../utils/thermal/clamp';
import { createInstrument, type Instrument } from './instrument';
import type { Store } from './Store';

interface PlaybackState {
  readonly playing: boolean;
  /** Updated together with the displayed frame, which keeps the image and the cursor in sync. */
  readonly positionMs: number;
}

interface PlaybackActions {
  readonly instrument: Instrument;
  /** Returns the displayed frame's timestamp relative to the first frame. */
  getFrameElapsedMs(): number;
  play(): void;
  pause(): void;
  /** Pauses, and resolves after the most recently requested position is displayed. */
  seek(positionMs: number): Promise<void>;
}

export type Playback = Store<PlaybackState, PlaybackActions>;

const TICK_MS = 40;
const toWholeSeconds = (ms: number): number => Math.floor(ms / 1000);

/**
 * Reads a frame from the same second as `positionMs`, so the image matches that second's sample. If the
 * second has no frame, returns the previous frame with a non-live status.
 */
async function readFrameAt(reader: CaptureReader, positionMs: number): Promise<StoredFrame> {
  const index = await reader.findFrameIndex(positionMs);
  const before = await reader.readFrame(index);
  if (toWholeSeconds(before.elapsedMs) === toWholeSeconds(positionMs)) return before;
  const after = await reader.readFrame(index + 1);
  if (toWholeSeconds(after.elapsedMs) === toWholeSeconds(positionMs)) return after;
  return { ...before, frame: { ...before.frame, status: 'calibrating' } };
}

export function createPlayback(
  reader: CaptureReader,
  firstScene: Scene,
  onError: (error: unknown) => void,
): Playback {
  const store = createStore<PlaybackState>(() => ({ playing: false, positionMs: 0 }));
  const instrument = createInstrument(firstScene, firstScene);
  instrument.setLocked(true);
  let requestedPositionMs: number | null = null;
  let pendingSeek: Promise<void> | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function pause(): void {
    clearInterval(timer);
    store.setState({ playing: false });
  }

  /** Coalesces seek requests that arrive while a frame is being read. */
  async function processSeekRequests(): Promise<void> {
    try {
      while (requestedPositionMs !== null) {
        const positionMs = requestedPositionMs;
        requestedPositionMs = null;
        const { frame, visible } = await readFrameAt(reader, positionMs);
        instrument.showFrame(frame, visible);
        store.setState({ positionMs });
      }
    } catch (error) {
      pause();
      onError(error);
    }
    pendingSeek = null;
  }

  function requestPosition(positionMs: number): Promise<void> {
    requestedPositionMs = clamp(positionMs, 0, reader.durationMs);
    pendingSeek ??= processSeekRequests();
    return pendingSeek;
  }

  return {
    ...store,
    instrument,
    pause,
    getFrameElapsedMs: () => (instrument.getScene() ?? firstScene).frame.tsMs - firstScene.frame.tsMs,

    play() {
      const { positionMs } = store.getState();
      const startTimeMs = performance.now() - (positionMs < reader.durationMs ? positionMs : 0);
      clearInterval(timer);
      store.setState({ playing: true });
      timer = setInterval(() => {
        const elapsedMs = performance.now() - startTimeMs;
        if (elapsedMs >= reader.durationMs) pause();
        void requestPosition(elapsedMs);
      }, TICK_MS);
    },

    seek(positionMs) {
      pause();
      return requestPosition(positionMs);
    },
  };
}
