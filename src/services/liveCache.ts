import { skipToken, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { createStoredValue, type StoredValue } from './storedValue';

/** Raising this discards the stored copies, which the server can always supply again. */
const COPY_VERSION = 1;

/** Holds the latest server data of each key in the query cache, and a copy for offline starts. */
export type LiveCache = {
  getLiveQuery: <T>(key: string) => UseQueryOptions<T>;
  /** Resolves to the stored copy, wrapped because null is a valid copy. */
  getStoredQuery: <T>(key: string) => UseQueryOptions<{ value?: T }>;
  /** Sets the value from a snapshot. `getValue` receives the previous live value. */
  set: <T>(key: string, getValue: (liveValue: T | undefined) => T) => void;
  /** Changes the live value, or else the stored copy. Does nothing if there is neither. */
  update: <T>(key: string, getValue: (value: T) => T) => Promise<void>;
  remove: (key: string) => void;
};

export function createLiveCache(queryClient: QueryClient, storage: AccountStorage): LiveCache {
  const getStorageKey = (key: string): string => `copy/${key}`;
  const logFailure = (error: unknown): void => console.warn('A stored copy failed.', error);

  function getCopy<T>(key: string): StoredValue<{ value?: T }> {
    const schema = z.object({ value: z.custom<T>().optional() });
    return createStoredValue(storage, { key: getStorageKey(key), version: COPY_VERSION, schema });
  }

  const cache: LiveCache = {
    getLiveQuery: key => ({
      queryKey: ['live', key],
      queryFn: skipToken,
      gcTime: Infinity,
      // A snapshot with equal data renders nothing.
      notifyOnChangeProps: ['data'],
    }),

    getStoredQuery: <T>(key: string) => ({
      queryKey: ['stored', key],
      queryFn: async () => (await getCopy<T>(key).read().catch(logFailure)) ?? {},
      staleTime: Infinity,
      gcTime: Infinity,
    }),

    set: <T>(key: string, getValue: (liveValue: T | undefined) => T) => {
      const previous = queryClient.getQueryData<T>(['live', key]);
      queryClient.setQueryData<T>(['live', key], getValue(previous));
      // Structural sharing keeps the identity of an unchanged value.
      const value = queryClient.getQueryData<T>(['live', key]);
      if (value !== previous) getCopy<T>(key).write({ value }).catch(logFailure);
    },

    update: async <T>(key: string, getValue: (value: T) => T) => {
      const stored = await queryClient.ensureQueryData(cache.getStoredQuery<T>(key));
      const value = queryClient.getQueryData<T>(['live', key]) ?? stored.value;
      if (value !== undefined) cache.set<T>(key, () => getValue(value));
    },

    remove: key => {
      queryClient.setQueryData(['stored', key], {});
      void queryClient.resetQueries({ queryKey: ['live', key] });
      storage.removeItem(getStorageKey(key)).catch(logFailure);
    },
  };
  return cache;
}
