import { useState } from 'react';
import type { Instrument } from '../store/instrument';
import { visiblePixels } from '../utils/drawing/visibleImage';
import { findAlignment } from '../utils/imaging/alignment/findAlignment';
import { inSlices } from '../utils/imaging/alignment/Steps';
import { useStores } from './useStores';

type AlignmentStatus = 'idle' | 'busy' | 'aligned' | 'unsure';

async function alignImages(instrument: Instrument): Promise<AlignmentStatus> {
  const scene = instrument.getScene();
  const visibleImage = scene?.visible && visiblePixels(scene.visible, scene.frame);
  if (!visibleImage) return 'unsure';
  const initialAlignment = instrument.getState().look.alignment;
  const alignment = await inSlices(findAlignment(scene.frame, visibleImage, initialAlignment));
  // A manual nudge or a camera change during the search takes precedence.
  if (instrument.getState().look.alignment !== initialAlignment) return 'idle';
  if (!alignment) return 'unsure';
  instrument.setLook({ alignment });
  return 'aligned';
}

/** Aligns the visible image of `instrument` to its thermal image without blocking the stream. */
export function useAutoAlignment(instrument: Instrument): {
  status: AlignmentStatus;
  startAlignment: () => void;
} {
  const { notices } = useStores();
  const [status, setStatus] = useState<AlignmentStatus>('idle');

  function startAlignment(): void {
    if (status === 'busy') return;
    setStatus('busy');
    alignImages(instrument).then(setStatus, (error: unknown) => {
      setStatus('idle');
      notices.showError(error);
    });
  }

  return { status, startAlignment };
}
