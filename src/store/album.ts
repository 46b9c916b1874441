import { Mutex } from 'async-mutex';
import { sort } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import type { Capture, CaptureDevice, CaptureEdits } from '../utils/formats/Capture';
import { createCaptureHeader } from '../utils/formats/createCaptureHeader';
import type { Scene } from '../utils/imaging/Scene';
import { AppError, asAppError } from '../utils/ports/AppError';
import type { CaptureRepository } from '../utils/storage/CaptureRepository';
import type { UnreadableRecord } from '../utils/storage/MirroredRecords';
import type { NoticesStore } from './notices';
import type { Store } from './Store';

interface AlbumState {
  readonly loading: boolean;
  readonly loadError: AppError | null;
  /** Newest first. */
  readonly captures: readonly Capture[];
  readonly unreadable: readonly UnreadableRecord[];
}

/** Each mutation resolves after it is persisted and in `captures`, and rejects on failure. */
interface AlbumActions extends Pick<
  CaptureRepository,
  'beginCapture' | 'openReader' | 'readScene' | 'readCurves' | 'getPreviewUri'
> {
  load(): Promise<void>;
  findCapture(id: string): Capture | undefined;
  /** Throws `capture/missing`. */
  getCapture(id: string): Capture;
  savePhoto(scene: Scene, device: CaptureDevice, createdAt: Date): Promise<Capture>;
  finishCapture: CaptureRepository['finishCapture'];
  editCapture(id: string, edits: Partial<CaptureEdits>): Promise<Capture>;
  saveCopy(id: string, edits: CaptureEdits): Promise<Capture>;
  remove(id: string): Promise<void>;
}

export type AlbumStore = Store<AlbumState, AlbumActions>;

const sortNewestFirst = (captures: readonly Capture[]): Capture[] =>
  sort(captures, ({ createdAt }) => -Date.parse(createdAt));

export function createAlbumStore(repository: CaptureRepository, notices: NoticesStore): AlbumStore {
  const store = createStore<AlbumState>(() => ({
    loading: true,
    loadError: null,
    captures: [],
    unreadable: [],
  }));
  const writeMutex = new Mutex();
  const excludeCapture = (id: string): Capture[] =>
    store.getState().captures.filter((existing) => existing.id !== id);

  function findCapture(id: string): Capture | undefined {
    return store.getState().captures.find((existing) => existing.id === id);
  }

  function getCapture(id: string): Capture {
    const found = findCapture(id);
    if (!found) throw new AppError('capture/missing');
    return found;
  }

  function saveAndList(save: () => Promise<Capture>): Promise<Capture> {
    return writeMutex.runExclusive(async () => {
      const savedCapture = await save();
      store.setState({ captures: sortNewestFirst([savedCapture, ...excludeCapture(savedCapture.id)]) });
      return savedCapture;
    });
  }

  return {
    ...repository,
    ...store,
    findCapture,
    getCapture,

    load: () =>
      writeMutex.runExclusive(async () => {
        store.setState({ loading: true, loadError: null });
        try {
          const { captures, recoveredCount: count, unreadable } = await repository.load();
          store.setState({ loading: false, captures: sortNewestFirst(captures), unreadable });
          if (count > 0) notices.showWarning(({ t }) => t('album.recovered', { count }));
        } catch (error) {
          store.setState({ loading: false, loadError: asAppError(error) });
        }
      }),

    async savePhoto(scene, device, createdAt) {
      const { id, writer } = repository.beginCapture(createCaptureHeader('photo', scene, device, createdAt));
      if (scene.visible) writer.addVisibleFrame(scene.visible);
      writer.addFrame(scene.frame);
      await writer.close();
      const failure = writer.getWriteError();
      if (failure) throw failure;
      return saveAndList(() => repository.finishCapture(id));
    },

    finishCapture: (id, finalLook) => saveAndList(() => repository.finishCapture(id, finalLook)),
    editCapture: (id, edits) => saveAndList(() => repository.editCapture(getCapture(id), edits)),
    saveCopy: (id, edits) => saveAndList(() => repository.copyPhoto(getCapture(id), edits)),

    remove: (id) =>
      writeMutex.runExclusive(async () => {
        await repository.remove(id);
        store.setState({ captures: excludeCapture(id) });
      }),
  };
}
