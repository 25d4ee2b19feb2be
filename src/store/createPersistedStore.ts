import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { KeyValueStorage } from '../services/device';
import { createStoredValue, type StoredFormat } from '../services/storedValue';
import type { Unsubscribe } from '../services/subscription';

export type Persistable = {
  /** Loads the state from `storage` and saves each change to it until the result is called. */
  attach: (
    storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
    onSaveError: (error: unknown) => void,
  ) => Promise<Unsubscribe>;
};

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & Persistable;

/** A zustand store of plain data. List it in persistedStores.ts, which decides whose data it is. */
export function createPersistedStore<State extends object>(
  format: StoredFormat<State>,
  initialState: State,
): PersistedStore<State> {
  const store = create<State>()(() => initialState);
  let stopPreviousSaving: Unsubscribe | undefined;
  const attach: Persistable['attach'] = async (storage, onSaveError) => {
    // A session that failed to open has not detached its stores.
    stopPreviousSaving?.();
    const storedState = createStoredValue(storage, format);
    store.setState((await storedState.read()) ?? initialState, true);
    const stopSaving = store.subscribe(state => storedState.write(state).catch(onSaveError));
    stopPreviousSaving = stopSaving;
    return () => {
      stopSaving();
      store.setState(initialState, true);
    };
  };
  return Object.assign(store, { attach });
}
