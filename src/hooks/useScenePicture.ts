import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { createContext, useContext, useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';
import type { Instrument } from '../store/instrument';
import type { Painter } from '../utils/drawing/Painter';
import { useFormatter } from './useFormatter';

export const PainterContext = createContext<Painter | null>(null);

const BLANK = createPicture(() => {});

/** Records each scene of an instrument into a shared value, without rendering React. */
export function useScenePicture(
  instrument: Instrument,
  width: number,
  height: number,
): SharedValue<SkPicture> {
  const painter = useContext(PainterContext);
  const format = useFormatter();
  const selectedId = useStore(instrument, (state) => state.selectedId);
  const picture = useSharedValue(BLANK);
  const recent = useSharedValue<SkPicture[]>([]);

  useEffect(() => {
    let frameRequest: number | null = null;

    function drawLatestScene(): void {
      frameRequest = null;
      const scene = instrument.getScene();
      if (!scene || !painter) return;
      const next = painter.record(scene, format, { width, height }, selectedId);
      // Dispose on the UI thread and one picture late, so the renderer cannot still be reading it.
      scheduleOnUI(() => {
        'worklet';
        const [previous, expired] = recent.get();
        recent.set([next, previous]);
        picture.set(next);
        expired?.dispose();
      });
      instrument.notifyDraw(scene.frame);
    }

    /** Animation frames follow the UI thread, so a slow display skips frames instead of queueing them. */
    function requestDraw(): void {
      frameRequest ??= requestAnimationFrame(drawLatestScene);
    }

    requestDraw();
    const unsubscribe = instrument.onScene(requestDraw);
    return () => {
      unsubscribe();
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    };
  }, [instrument, painter, format, width, height, selectedId, picture, recent]);

  return picture;
}
