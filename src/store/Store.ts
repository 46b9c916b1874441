import type { StoreApi } from 'zustand/vanilla';

/** A zustand store without `setState`: only `Actions` change the state. */
export type Store<State, Actions> = Omit<StoreApi<State>, 'setState'> & Actions;
