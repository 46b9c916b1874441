import { useStore } from 'zustand';
import type { Formatter } from '../utils/i18n/Formatter';
import { useStores } from './useStores';

export function useFormatter(): Formatter {
  return useStore(useStores().settings, (state) => state.format);
}
