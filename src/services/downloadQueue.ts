import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  enqueueDownloads,
  findDownload,
  isSameDownload,
  removeDownloads,
  type Download,
  type DownloadKey,
} from '../features/recitation/downloads';
import { getRecitationFailure } from '../features/recitation/RecitationError';
import type { ReciterId } from '../features/recitation/reciters';
import type { NetworkService } from './device';
import type { MediaStore } from './mediaStore';
import type { Unsubscribe } from './subscription';

export type DownloadQueue = {
  /** The progress of the download whose status is 'downloading'. */
  progressStore: StoreApi<{ fraction: number }>;
  /** Resumes the stored queue and works through it until the result is called. */
  start: () => Unsubscribe;
  /** Also retries the `surahs` that have failed. */
  enqueue: (reciterId: ReciterId, surahs: readonly number[]) => void;
  /** Cancels the `surahs` that are pending and deletes those that are stored. */
  remove: (reciterId: ReciterId, surahs: readonly number[]) => Promise<void>;
};

type QueueOptions = {
  store: StoreApi<{ downloads: Download[] }>;
  media: MediaStore;
  network: NetworkService;
};

const MAX_ATTEMPT_COUNT = 3;

/** Downloads one surah at a time, and waits while the phone is offline. */
export function createDownloadQueue({ store, media, network }: QueueOptions): DownloadQueue {
  const progressStore = createStore(() => ({ fraction: 0 }));
  let active: (DownloadKey & { abortController: AbortController }) | null = null;
  let isStarted = false;

  function findEntry(key: DownloadKey): Download | undefined {
    return findDownload(store.getState().downloads, key);
  }

  function updateDownload(key: DownloadKey, changes: Partial<Download>): void {
    store.setState(({ downloads }) => ({
      downloads: downloads.map(entry =>
        isSameDownload(entry, key) ? { ...entry, ...changes } : entry,
      ),
    }));
  }

  function removeEntries(reciterId: ReciterId, surahs: readonly number[]): void {
    store.setState(state => ({ downloads: removeDownloads(state.downloads, reciterId, surahs) }));
  }

  /** Retries a transfer that breaks off, as when iOS suspends the app or Wi-Fi changes to mobile data. */
  async function transferAudio(key: DownloadKey, signal: AbortSignal): Promise<number> {
    const onProgress = (fraction: number): void => progressStore.setState({ fraction });
    for (let attemptCount = 1; ; attemptCount++) {
      onProgress(0);
      try {
        return await media.download(key.reciterId, key.surah, onProgress, signal);
      } catch (error) {
        const isBrokenTransfer =
          progressStore.getState().fraction > 0 && getRecitationFailure(error) === 'network';
        const canRetry = attemptCount < MAX_ATTEMPT_COUNT && !signal.aborted && network.isOnline();
        if (!isBrokenTransfer || !canRetry) throw error;
      }
    }
  }

  async function runDownload(key: DownloadKey, signal: AbortSignal): Promise<void> {
    const { reciterId, surah } = key;
    updateDownload(key, { status: 'downloading' });
    try {
      const bytes = await transferAudio(key, signal);
      // A cancellation during verification arrives too late to stop the transfer.
      if (findEntry(key)) updateDownload(key, { status: 'done', bytes });
      else await media.remove(reciterId, surah);
    } catch (error) {
      const isInterrupted = signal.aborted || !network.isOnline();
      const failure = isInterrupted ? null : getRecitationFailure(error);
      updateDownload(key, { status: failure ? 'failed' : 'queued', failure });
    }
  }

  function startNextDownload(): void {
    const next = store.getState().downloads.find(entry => entry.status === 'queued');
    if (!next || active || !isStarted || !network.isOnline()) return;
    active = { ...next, abortController: new AbortController() };
    void runDownload(next, active.abortController.signal).then(() => {
      active = null;
      startNextDownload();
    });
  }

  /** Queues again what a kill interrupted, and forgets files that the system has removed. */
  async function reconcileDownload(download: Download): Promise<void> {
    const { reciterId, surah, status } = download;
    if (status === 'downloading') updateDownload(download, { status: 'queued' });
    if (status === 'done' && !(await media.exists(reciterId, surah))) {
      removeEntries(reciterId, [surah]);
    }
  }

  return {
    progressStore,
    start: () => {
      isStarted = true;
      Promise.all(store.getState().downloads.map(reconcileDownload)).catch(console.warn);
      startNextDownload();
      const unsubscribe = network.subscribe(startNextDownload);
      return () => {
        isStarted = false;
        unsubscribe();
        active?.abortController.abort();
      };
    },
    enqueue: (reciterId, surahs) => {
      store.setState(state => ({
        downloads: enqueueDownloads(state.downloads, reciterId, surahs),
      }));
      startNextDownload();
    },
    remove: async (reciterId, surahs) => {
      const storedSurahs = surahs.filter(
        surah => findEntry({ reciterId, surah })?.status === 'done',
      );
      removeEntries(
        reciterId,
        surahs.filter(surah => !storedSurahs.includes(surah)),
      );
      if (active && !findEntry(active)) active.abortController.abort();
      await Promise.all(storedSurahs.map(surah => media.remove(reciterId, surah)));
      removeEntries(reciterId, storedSurahs);
    },
  };
}
