import { useStore } from 'zustand';
import { useStores } from './useStores';

export function useIsRecording(): boolean {
  return useStore(useStores().recording, (state) => state.running !== null);
}
