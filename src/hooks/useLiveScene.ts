import { useStore } from 'zustand';
import type { Instrument } from '../store/instrument';
import type { Scene } from '../utils/imaging/Scene';

/** Returns the readout scene, or null unless its frame status is `live`. */
export function useLiveScene(instrument: Instrument): Scene | null {
  return useStore(instrument, ({ readoutScene }) =>
    readoutScene?.frame.status === 'live' ? readoutScene : null,
  );
}
