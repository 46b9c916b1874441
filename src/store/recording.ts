import { createStore } from 'zustand/vanilla';
import type { Capture } from '../utils/formats/Capture';
import { createCaptureHeader } from '../utils/formats/createCaptureHeader';
import { getFrameLength } from '../utils/formats/rawFile';
import { composeScene } from '../utils/imaging/Scene';
import { AppError } from '../utils/ports/AppError';
import type { Services } from '../utils/ports/Services';
import type { CaptureWriter } from '../utils/storage/CaptureWriter';
import { createRecorder, type Recorder, type RecordingKind } from '../utils/storage/Recorder';
import type { AlbumStore } from './album';
import type { ConnectionStore } from './connection';
import type { Instrument } from './instrument';
import type { NoticesStore, FormatMessage } from './notices';
import type { SettingsStore } from './settings';
import type { Store } from './Store';

interface RecordingStatus {
  readonly kind: RecordingKind;
  /** Rounded down to whole seconds. */
  readonly elapsedMs: number;
  /** Recording time until free space reaches `RESERVE_BYTES`. */
  readonly minutesLeft: number;
}

/** All methods display their result as a toast and never reject. */
interface RecordingActions {
  start(kind: RecordingKind): Promise<void>;
  /** Resolves to the saved capture, or null if none was saved. */
  stop(): Promise<Capture | null>;
  /** Call before opening another app, which backgrounds this one. Resolves to false if the user keeps recording. */
  confirmStop(): Promise<boolean>;
}

export type RecordingStore = Store<{ readonly running: RecordingStatus | null }, RecordingActions>;

type Interruption = 'videoLimit' | 'logLimit' | 'lowSpace' | 'writeError' | 'unplugged' | 'background';

interface Session {
  readonly id: string;
  readonly kind: RecordingKind;
  readonly writer: CaptureWriter;
  readonly recorder: Recorder;
  readonly firstTsMs: number;
  readonly releaseWakeLock: () => void;
  readonly getMinutesLeft: (freeBytes: number) => number;
}

interface Dependencies {
  readonly album: AlbumStore;
  readonly connection: ConnectionStore;
  readonly instrument: Instrument;
  readonly notices: NoticesStore;
  readonly settings: SettingsStore;
}

const RECORDING_LIMITS = {
  video: { maxDurationMs: 30 * 60_000, framesPerMinute: 25 * 60 },
  log: { maxDurationMs: 180 * 60_000, framesPerMinute: 60 },
};
const RESERVE_BYTES = 200e6;
/** Record replaces the Stop button, so a double tap on Stop would start a new recording. */
const RESTART_DEBOUNCE_MS = 500;

export function createRecordingStore(
  { device, files, phone }: Services,
  dependencies: Dependencies,
): RecordingStore {
  const { album, connection, instrument, notices, settings } = dependencies;
  const store = createStore<{ running: RecordingStatus | null }>(() => ({ running: null }));
  const updateStatus = (changes: Partial<RecordingStatus>): void =>
    store.setState(({ running }) => ({ running: running && { ...running, ...changes } }));
  let session: Session | null = null;
  let stoppedAtMs = -Infinity;

  async function startRecording(kind: RecordingKind): Promise<void> {
    if (Math.abs(phone.now().getTime() - stoppedAtMs) < RESTART_DEBOUNCE_MS) return;
    const freeBytes = await files.freeBytes();
    const currentScene = instrument.getScene();
    const info = connection.getState().device;
    if (session) return;
    if (freeBytes < RESERVE_BYTES) throw new AppError('recording/no-space');
    if (currentScene?.frame.status !== 'live' || !info) throw new AppError('recording/not-live');

    const scene = composeScene({ ...currentScene, ...instrument.getState() }, currentScene);
    const { id, writer } = album.beginCapture(createCaptureHeader(kind, scene, info, phone.now()));
    const getMinutesLeft = (bytes: number): number =>
      Math.floor((bytes - RESERVE_BYTES) / (getFrameLength(info) * RECORDING_LIMITS[kind].framesPerMinute));
    session = {
      id,
      kind,
      writer,
      recorder: createRecorder(kind, scene, writer),
      firstTsMs: scene.frame.tsMs,
      // A screen timeout would background the app and end the recording, on any screen.
      releaseWakeLock: phone.keepAwake(),
      getMinutesLeft,
    };
    instrument.setLocked(true);
    store.setState({ running: { kind, elapsedMs: 0, minutesLeft: getMinutesLeft(freeBytes) } });
  }

  async function finishRecording(interruption?: Interruption): Promise<Capture | null> {
    if (!session) return null;
    const { id, kind, writer, releaseWakeLock } = session;
    session = null;
    stoppedAtMs = phone.now().getTime();
    const { look } = instrument.getState();
    releaseWakeLock();
    instrument.setLocked(false);
    store.setState({ running: null });
    notices.showInfo(({ t }) => t('album.editor.saving'));
    await writer.close();
    const reason = writer.getWriteError() ? 'writeError' : interruption;
    try {
      const capture = await album.finishCapture(id, look);
      const formatSavedMessage: FormatMessage = ({ t, duration }) =>
        t(`recording.saved.${kind}`, { duration: duration(capture.durationMs) });
      if (reason) {
        notices.showWarning(
          (format) => `${format.t(`recording.stopped.${reason}`)} ${formatSavedMessage(format)}`,
        );
      } else {
        notices.showInfo(formatSavedMessage);
      }
      return capture;
    } catch (error) {
      notices.showWarning(
        (format) => `${format.error(writer.getWriteError() ?? error)} ${format.t('recording.recoverLater')}`,
      );
      return null;
    }
  }

  async function checkFreeSpace(checkedSession: Session): Promise<void> {
    // If `freeBytes` fails, keep recording: a full disk still stops it with a write error.
    const freeBytes = await files.freeBytes().catch(() => null);
    if (freeBytes === null || session !== checkedSession) return;
    if (freeBytes < RESERVE_BYTES) await finishRecording('lowSpace');
    else updateStatus({ minutesLeft: checkedSession.getMinutesLeft(freeBytes) });
  }

  device.onVisibleFrame((frame) => session?.recorder.addVisibleFrame(frame));
  device.onFrame((frame) => {
    if (!session) return;
    const elapsedMs = Math.floor((frame.tsMs - session.firstTsMs) / 1000) * 1000;
    if (session.writer.getWriteError()) {
      void finishRecording('writeError');
      return;
    }
    if (elapsedMs >= RECORDING_LIMITS[session.kind].maxDurationMs) {
      void finishRecording(`${session.kind}Limit`);
      return;
    }
    session.recorder.addFrame(frame);
    if (elapsedMs === store.getState().running?.elapsedMs) return;
    updateStatus({ elapsedMs });
    void checkFreeSpace(session);
  });
  connection.subscribe(({ phase }) => {
    if (phase.type !== 'connected') void finishRecording('unplugged');
  });
  phone.onForegroundChange((inForeground) => {
    if (!inForeground) void finishRecording('background');
  });

  return {
    ...store,
    start: (kind) => startRecording(kind).catch(notices.showError),
    stop: () => finishRecording(),

    async confirmStop() {
      if (!session) return true;
      const { t } = settings.getState().format;
      const confirmed = await notices.requestConfirmation({
        title: t('recording.confirmStop.title'),
        message: t('recording.confirmStop.message'),
        confirm: t('recording.stop'),
      });
      if (confirmed) await finishRecording();
      return confirmed;
    },
  };
}
