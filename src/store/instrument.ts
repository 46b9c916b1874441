import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import type { Look } from '../utils/imaging/Look';
import { composeScene, type Scene } from '../utils/imaging/Scene';
import type { Unsubscribe } from '../utils/ports/ThermalDevice';
import type { Conditions } from '../utils/thermal/Conditions';
import type { Frame, VisibleFrame } from '../utils/thermal/Frame';
import type { Region, RegionType } from '../utils/thermal/Region';
import type { Setup } from '../utils/thermal/Setup';
import type { Store } from './Store';

export interface InstrumentState {
  readonly setup: Setup;
  readonly look: Look;
  readonly selectedId: string | null;
  /** The region type that the next touch adds. */
  readonly tool: RegionType | null;
  /** While locked, conditions and regions cannot change. */
  readonly locked: boolean;
  /** True while a recording's frame rate is too low for 4× super-resolution. */
  readonly x4Disabled: boolean;
  /** The scene for text readouts. Throttled to 4 Hz while streaming, so React does not render per frame. */
  readonly readoutScene: Scene | null;
}

interface InstrumentActions {
  /** Returns the most recently measured scene. */
  getScene(): Scene | null;
  onScene(listener: () => void): Unsubscribe;
  /** Called by the view for each frame that it draws, which can be fewer than are measured. */
  notifyDraw(frame: Frame): void;
  onDraw(listener: (frame: Frame) => void): Unsubscribe;
  showFrame(frame: Frame, visible: VisibleFrame | null): void;
  /** Like `showFrame`, but defers re-measuring after a state change to the next frame. */
  streamFrame(frame: Frame, visible: VisibleFrame | null): void;
  clearScene(): void;
  setConditions(changes: Partial<Conditions>): void;
  /** A null `regionId` sets the emissivity of the whole frame. */
  setEmissivity(regionId: string | null, emissivity: number): void;
  /** Adds a region, or replaces the one with its id. */
  putRegion(region: Region): void;
  removeRegion(id: string): void;
  setReference(id: string | null): void;
  setLook(changes: Partial<Look>): void;
  selectRegion(id: string | null): void;
  setTool(tool: RegionType | null): void;
  setLocked(locked: boolean): void;
  setX4Disabled(x4Disabled: boolean): void;
}

/** The measurement state of one thermal image, used by Live View, the Editor and playback. */
export type Instrument = Store<InstrumentState, InstrumentActions>;

const READOUT_INTERVAL_MS = 240;

export function createInstrument(
  { setup, look }: Pick<Scene, 'setup' | 'look'>,
  initialScene: Scene | null = null,
): Instrument {
  const store = createStore<InstrumentState>(() => ({
    setup,
    look,
    selectedId: null,
    tool: null,
    locked: false,
    x4Disabled: false,
    readoutScene: initialScene,
  }));
  const events = createNanoEvents<{ scene(): void; draw(frame: Frame): void }>();
  let scene = initialScene;
  let streaming = false;

  function shouldUpdateReadouts(next: Scene): boolean {
    const { readoutScene } = store.getState();
    return (
      !streaming ||
      readoutScene?.setup !== next.setup ||
      readoutScene.look !== next.look ||
      readoutScene.frame.status !== next.frame.status ||
      Math.abs(next.frame.tsMs - readoutScene.frame.tsMs) >= READOUT_INTERVAL_MS
    );
  }

  function measureFrame(frame: Frame, visible: VisibleFrame | null, isStreaming: boolean): void {
    streaming = isStreaming;
    scene = composeScene({ ...store.getState(), frame, visible }, scene);
    if (shouldUpdateReadouts(scene)) store.setState({ readoutScene: scene });
    events.emit('scene');
  }

  function updateState(changes: Partial<InstrumentState>): void {
    store.setState(changes);
    if (scene && !streaming) measureFrame(scene.frame, scene.visible, false);
  }

  function updateSetup(getChanges: (current: Setup) => Partial<Setup>): void {
    const state = store.getState();
    if (!state.locked) updateState({ setup: { ...state.setup, ...getChanges(state.setup) } });
  }

  return {
    ...store,
    getScene: () => scene,
    onScene: (listener) => events.on('scene', listener),
    notifyDraw: (frame) => events.emit('draw', frame),
    onDraw: (listener) => events.on('draw', listener),
    showFrame: (frame, visible) => measureFrame(frame, visible, false),
    streamFrame: (frame, visible) => measureFrame(frame, visible, true),
    clearScene() {
      scene = null;
      store.setState({ readoutScene: null, tool: null });
      events.emit('scene');
    },
    setConditions: (changes) =>
      updateSetup(({ conditions }) => ({ conditions: { ...conditions, ...changes } })),
    setEmissivity: (regionId, emissivity) =>
      updateSetup(({ conditions, regions }) =>
        regionId === null
          ? { conditions: { ...conditions, emissivity } }
          : {
              regions: regions.map((existing) =>
                existing.id === regionId ? { ...existing, emissivity } : existing,
              ),
            },
      ),
    putRegion: (region) =>
      updateSetup(({ regions }) => ({
        regions: regions.some(({ id }) => id === region.id)
          ? regions.map((existing) => (existing.id === region.id ? region : existing))
          : [...regions, region],
      })),
    removeRegion: (id) =>
      updateSetup(({ regions, referenceId }) => ({
        regions: regions.filter((region) => region.id !== id),
        referenceId: referenceId === id ? null : referenceId,
      })),
    setReference: (referenceId) => updateSetup(() => ({ referenceId })),
    setLook: (changes) => updateState({ look: { ...store.getState().look, ...changes } }),
    selectRegion: (selectedId) => store.setState({ selectedId }),
    setTool: (tool) => store.setState(tool ? { tool, selectedId: null } : { tool }),
    setLocked: (locked) => store.setState({ locked, tool: null }),
    setX4Disabled: (x4Disabled) => store.setState({ x4Disabled }),
  };
}
