import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { PreferenceName } from '../services/preferences';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Declare it once, at module level. The store's state is the document; `updatedAt` 0 means unset. */
export type SyncedPreference<State extends { updatedAt: number }> = {
  name: PreferenceName;
  store: StoreApi<State>;
  schema: z.ZodType<State>;
  /** Two phones that merge each other's results must converge. The default keeps the newer. */
  merge?: (local: State, remote: State) => State;
};

const SAVE_DELAY_MS = 1_000;
/** Doubles with each failure. */
const RETRY_DELAY_MS = 5_000;

function pickNewer<State extends { updatedAt: number }>(local: State, remote: State): State {
  return local.updatedAt > remote.updatedAt ? local : remote;
}

/** Keeps an account store and its preferences document equal. It saves only after reading the server's. */
export function usePreferenceSync<State extends { updatedAt: number }>(
  preference: SyncedPreference<State>,
): void {
  const { preferences } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!isOnline) return undefined;
    const { name, store, schema, merge = pickNewer } = preference;
    let remote: State | null | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** A listener ends with its error, so the next attempt starts with a new one. */
    function scheduleRetry(error: unknown): void {
      console.warn(`Syncing "${name}" failed.`, error);
      retryTimer ??= setTimeout(() => setAttempt(attempt + 1), RETRY_DELAY_MS * 2 ** attempt);
    }

    function saveIfChanged(): void {
      const local = store.getState();
      if (remote === undefined || local.updatedAt === 0) return;
      if (replaceEqualDeep(remote, local) === remote) return;
      preferences.savePreference(userId, name, local).catch(scheduleRetry);
    }

    function scheduleSave(): void {
      clearTimeout(timer);
      timer = setTimeout(saveIfChanged, SAVE_DELAY_MS);
    }

    const unsubscribeFromStore = store.subscribe(scheduleSave);
    const unsubscribeFromServer = preferences.watchPreference(userId, name, {
      next: value => {
        remote = schema.safeParse(value).data ?? null;
        const local = store.getState();
        if (remote) store.setState(replaceEqualDeep(local, merge(local, remote)), true);
        scheduleSave();
      },
      error: scheduleRetry,
    });

    return () => {
      clearTimeout(timer);
      clearTimeout(retryTimer);
      unsubscribeFromStore();
      unsubscribeFromServer();
    };
  }, [preference, preferences, userId, isOnline, attempt]);
}
