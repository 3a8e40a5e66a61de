import type { StoreApi } from 'zustand/vanilla';

/** A controller's state. React reads it with zustand's `useStore`; only the controller writes it. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
