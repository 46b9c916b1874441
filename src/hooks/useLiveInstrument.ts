import { useFocusEffect } from '@react-navigation/native';
import type { Instrument } from '../store/instrument';
import { useStores } from './useStores';

/** Returns the live instrument and streams frames to it while the calling screen is focused. */
export function useLiveInstrument(): Instrument {
  const { live } = useStores();
  useFocusEffect(live.startPreview);
  return live.instrument;
}
