import { AppError, isTransientError } from '../features/errors/AppError';
import type { LiveCache } from './liveCache';
import type { Observer, Unsubscribe } from './subscription';

const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;
const RESUBSCRIBE_DELAY_MS = 10_000;

/** A screen that is opened again within this time downloads nothing again. */
const IDLE_TIMEOUT_MS = 30_000;

/** `key` must identify what `watch` reports. `merge` combines a snapshot with the previous value. */
export type LiveSource<Data> = {
  key: string;
  watch: (observer: Observer<Data>) => Unsubscribe;
  merge: (snapshot: Data, previous?: Data) => Data;
};

/** Receives null while the subscription has no error. */
type ErrorListener = (error: unknown) => void;

/** Feeds a LiveCache with one server subscription for each key, however many hooks need it. */
export type LiveSubscriptions = {
  retain: <Data>(source: LiveSource<Data>, onError: ErrorListener) => Unsubscribe;
  restart: (key: string) => void;
  closeAll: () => void;
};

type SharedSubscription = {
  retain: (onError: ErrorListener) => Unsubscribe;
  restart: () => void;
  close: () => void;
};

type Cache = Pick<LiveCache, 'set' | 'remove'>;
type Timer = ReturnType<typeof setTimeout> | undefined;

function openSubscription<Data>(
  cache: Cache,
  { key, watch, merge }: LiveSource<Data>,
  onClosed: () => void,
): SharedSubscription {
  const listeners = new Set<ErrorListener>();
  let error: unknown = null;
  let unsubscribe: Unsubscribe | undefined;
  let watchTimer: Timer;
  let idleTimer: Timer;

  function setError(nextError: unknown): void {
    clearTimeout(watchTimer);
    error = nextError;
    listeners.forEach(listener => listener(error));
  }

  function restart(): void {
    unsubscribe?.();
    setError(null);
    watchTimer = setTimeout(() => setError(new AppError('timeout')), FIRST_SNAPSHOT_TIMEOUT_MS);
    unsubscribe = watch({
      next: snapshot => {
        setError(null);
        cache.set<Data>(key, previous => merge(snapshot, previous));
      },
      error: failure => {
        setError(failure);
        if (isTransientError(failure)) watchTimer = setTimeout(restart, RESUBSCRIBE_DELAY_MS);
        else cache.remove(key);
      },
    });
  }

  function close(): void {
    clearTimeout(watchTimer);
    clearTimeout(idleTimer);
    listeners.clear();
    unsubscribe?.();
    onClosed();
  }

  function retain(listener: ErrorListener): Unsubscribe {
    clearTimeout(idleTimer);
    listeners.add(listener);
    listener(null);
    // A refusal may no longer hold, as when the user has joined the group since.
    if (!unsubscribe || error !== null) restart();
    return () => {
      const wasLast = listeners.delete(listener) && listeners.size === 0;
      if (wasLast) idleTimer = setTimeout(close, IDLE_TIMEOUT_MS);
    };
  }

  return { retain, restart, close };
}

export function createLiveSubscriptions(cache: Cache): LiveSubscriptions {
  const subscriptions = new Map<string, SharedSubscription>();
  return {
    retain: (source, onError) => {
      const subscription =
        subscriptions.get(source.key) ??
        openSubscription(cache, source, () => subscriptions.delete(source.key));
      subscriptions.set(source.key, subscription);
      return subscription.retain(onError);
    },
    restart: key => subscriptions.get(key)?.restart(),
    closeAll: () => subscriptions.forEach(subscription => subscription.close()),
  };
}
