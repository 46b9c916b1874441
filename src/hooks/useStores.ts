import { createContext, useContext } from 'react';
import type { Stores } from '../store/createStores';

export const StoresContext = createContext<Stores | null>(null);

/** Read a store with zustand's `useStore(store, selector)`, and call its actions directly. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores was called outside a StoresContext provider');
  return stores;
}
