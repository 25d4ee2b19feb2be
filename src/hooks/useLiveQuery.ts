import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppError } from '../features/errors/AppError';
import type { LiveSource } from '../services/liveSubscriptions';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export type LiveQuery<Data> = { data: Data | undefined; error: unknown; refetch: () => void };

const OFFLINE_ERROR = new AppError('offline');

/**
 * Follows the server data that `key` names; hooks with one key share a subscription. Until the first
 * snapshot it returns the stored copy. `merge` combines a snapshot with the previous live value.
 */
export function useLiveQuery<Data>(
  key: string,
  watch: LiveSource<Data>['watch'],
  merge: LiveSource<Data>['merge'] = snapshot => snapshot,
): LiveQuery<Data> {
  const { liveCache, liveSubscriptions } = useSession();
  const isOnline = useIsOnline();
  const live = useQuery(liveCache.getLiveQuery<Data>(key));
  const stored = useQuery(liveCache.getStoredQuery<Data>(key));
  const [error, setError] = useState<unknown>(null);
  const refetch = useCallback(() => liveSubscriptions.restart(key), [liveSubscriptions, key]);
  const retain = useEffectEvent(() => liveSubscriptions.retain({ key, watch, merge }, setError));

  useEffect(() => retain(), [key, liveSubscriptions]);

  const data = live.data === undefined ? stored.data?.value : live.data;
  if (data !== undefined || stored.isPending) return { data, error: null, refetch };
  return { data, error: isOnline ? error : OFFLINE_ERROR, refetch };
}
