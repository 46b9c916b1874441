import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { Instrument } from '../store/instrument';
import { createRegionTouch } from '../store/regionTouch';

export function useRegionGesture(
  instrument: Instrument,
  width: number,
  height: number,
  enabled: boolean,
): PanGesture {
  return useMemo(() => {
    const touch = createRegionTouch(instrument, { width, height });
    return Gesture.Pan()
      .enabled(enabled)
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(touch.handleStart)
      .onUpdate(touch.handleMove)
      .onFinalize(touch.handleEnd);
  }, [instrument, width, height, enabled]);
}
