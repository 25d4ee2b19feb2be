import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppError, isTransientError } from '../features/errors/AppError';
import type { Observer, Unsubscribe } from '../services/subscription';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export type LiveQuery<Data> = { data: Data | undefined; error: unknown; refetch: () => void };

const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;
const RESUBSCRIBE_DELAY_MS = 10_000;
const OFFLINE_ERROR = new AppError('offline');

/**
 * Follows the server data that `key` names. Until the first snapshot it returns the stored copy.
 * `merge` combines a snapshot with the previous live value.
 */
export function useLiveQuery<Data>(
  key: string,
  watch: (observer: Observer<Data>) => Unsubscribe,
  merge: (snapshot: Data, previous?: Data) => Data = snapshot => snapshot,
): LiveQuery<Data> {
  const { liveCache } = useSession();
  const isOnline = useIsOnline();
  const live = useQuery(liveCache.getLiveQuery<Data>(key));
  const stored = useQuery(liveCache.getStoredQuery<Data>(key));
  const [error, setError] = useState<unknown>(null);
  const [attempt, setAttempt] = useState(0);
  const refetch = useCallback(() => setAttempt(count => count + 1), []);
  const startWatching = useEffectEvent(watch);
  const mergeSnapshot = useEffectEvent(merge);

  useEffect(() => {
    setError(null);
    let timer = setTimeout(() => setError(new AppError('timeout')), FIRST_SNAPSHOT_TIMEOUT_MS);
    const unsubscribe = startWatching({
      next: snapshot => {
        clearTimeout(timer);
        setError(null);
        liveCache.set<Data>(key, previous => mergeSnapshot(snapshot, previous));
      },
      error: failure => {
        clearTimeout(timer);
        setError(failure);
        if (isTransientError(failure)) timer = setTimeout(refetch, RESUBSCRIBE_DELAY_MS);
        else liveCache.remove(key);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [key, attempt, liveCache, refetch]);

  const data = live.data === undefined ? stored.data?.value : live.data;
  if (data !== undefined || stored.isPending) return { data, error: null, refetch };
  return { data, error: isOnline ? error : OFFLINE_ERROR, refetch };
}
