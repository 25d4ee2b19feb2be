import { toLocalDate } from '../features/dates/calendarDate';
import { isTransientError } from '../features/errors/AppError';
import type { Unit } from '../features/groups/group';
import {
  appendEntry,
  pageLogEntrySchema,
  replaceRefusedEntry,
  toLogPagesInput,
  type PageLog,
  type PageLogEntry,
} from '../features/pageLog/pageLogEntries';
import { createId } from './createId';
import type { Clock, KeyValueStorage, NetworkService } from './device';
import type { GroupService } from './groups';
import { createStoredList } from './storedValue';
import type { Unsubscribe } from './subscription';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** One identity for every empty queue, so that a screen that missed a tap need not render. */
const NO_ENTRIES: PageLogEntry[] = [];

export type PageLogQueue = {
  getEntries: () => PageLogEntry[];
  subscribe: (listener: () => void) => Unsubscribe;
  /** Adds the log for today's date, stores it and sends it when possible. */
  enqueue: (log: PageLog) => void;
  /** Repeats a failed write to the storage and sends now; resolves when the queue is empty or has to wait. */
  flush: () => Promise<void>;
  stop: () => void;
};

export type PageLogQueueOptions = {
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  network: NetworkService;
  clock: Clock;
  logPages: GroupService['logPages'];
  /** Runs before the entry leaves the queue, so the count on screen never falls back. */
  onLogged: (entry: PageLogEntry, units: Unit[]) => Promise<void>;
  onRefused: (entry: PageLogEntry, error: unknown) => void;
  onStorageError: (error: unknown) => void;
  /** Some stored entries were unreadable. The others are still sent. */
  onDamaged: () => void;
};

/** Loads one account's stored page logs and starts sending them in order. */
export async function openPageLogQueue(options: PageLogQueueOptions): Promise<PageLogQueue> {
  const { storage, network, clock } = options;
  const storedEntries = createStoredList(storage, {
    key: 'pageLogQueue',
    version: 1,
    schema: pageLogEntrySchema,
  });
  const listeners = new Set<() => void>();

  const stored = await storedEntries.read();
  let entries = stored.items;
  // An earlier run may have sent any stored entry, so later taps must not change those either.
  const sentIds = new Set(entries.map(entry => entry.operationId));
  let lastWrite = Promise.resolve();
  let isStorageStale = stored.isDamaged;
  let activeFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function storeEntries(): void {
    isStorageStale = false;
    lastWrite = storedEntries.write(entries).catch(error => {
      isStorageStale = true;
      options.onStorageError(error);
    });
  }

  function setEntries(nextEntries: PageLogEntry[]): void {
    entries = nextEntries;
    storeEntries();
    listeners.forEach(listener => listener());
  }

  /** Resolves to false after a transient failure, which leaves the entry in the queue. */
  async function sendEntry(entry: PageLogEntry): Promise<boolean> {
    sentIds.add(entry.operationId);
    await lastWrite;
    // After a sign-out, the request could carry another account's token.
    if (isStopped) return false;
    try {
      const { units } = await options.logPages(toLogPagesInput(entry));
      if (isStopped) return false;
      await options.onLogged(entry, units);
      setEntries(entries.filter(other => other !== entry));
    } catch (error) {
      if (isStopped || isTransientError(error)) return false;
      setEntries(replaceRefusedEntry(entries, entry));
      options.onRefused(entry, error);
    }
    sentIds.delete(entry.operationId);
    return true;
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendEntries(): Promise<void> {
    clearTimeout(retryTimer);
    if (isStorageStale) storeEntries();
    // Yields first, so that activeFlush is assigned before this function can clear it.
    await lastWrite;
    while (entries[0] && network.isOnline() && !isStopped) {
      if (!(await sendEntry(entries[0]))) {
        scheduleRetry();
        break;
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    activeFlush = null;
  }

  function flush(): Promise<void> {
    activeFlush ??= sendEntries();
    return activeFlush;
  }

  if (stored.isDamaged) options.onDamaged();
  const unsubscribeFromNetwork = network.subscribe(flush);
  void flush();

  return {
    getEntries: () => (entries.length > 0 ? entries : NO_ENTRIES),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enqueue: log => {
      const entry = { ...log, operationId: createId(), localDate: toLocalDate(clock.now()) };
      setEntries(appendEntry(entries, entry, sentIds));
      void flush();
    },
    flush,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromNetwork();
    },
  };
}
