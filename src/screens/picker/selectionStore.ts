import { createStore, type StoreApi } from 'zustand/vanilla';

/** The keys ticked in the picker, in the order of ticking. Each row subscribes to its own key. */
export type SelectionStore = StoreApi<ReadonlySet<string>>;

export function createSelectionStore(): SelectionStore {
  return createStore<ReadonlySet<string>>(() => new Set());
}

/** Adds `keys` until the selection has `capacity` keys. Returns false when some did not fit. */
export function selectKeys(store: SelectionStore, keys: string[], capacity: number): boolean {
  const allKeys = [...new Set([...store.getState(), ...keys])];
  store.setState(new Set(allKeys.slice(0, capacity)), true);
  return allKeys.length <= capacity;
}

export function deselectKeys(store: SelectionStore, keys: string[]): void {
  const remainingKeys = new Set(store.getState());
  for (const key of keys) remainingKeys.delete(key);
  store.setState(remainingKeys, true);
}
