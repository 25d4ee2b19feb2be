import type { i18n as I18n } from 'i18next';
import { getErrorReason } from '../features/errors/AppError';
import { isOwnReading, type PageLogEntry } from '../features/pageLog/pageLogEntries';
import type { Session } from '../hooks/useSession';
import type { Account } from '../services/accounts';
import { createAccountStorage } from '../services/accountStorage';
import { cacheReadingDate } from '../services/habits';
import { createLiveCache } from '../services/liveCache';
import { createLiveSubscriptions } from '../services/liveSubscriptions';
import { openPageLogQueue } from '../services/pageLogQueue';
import type { Services } from '../services/services';
import { cacheChangedUnits } from '../services/unitCache';
import { ACCOUNT_STORES } from '../store/persistedStores';
import { showToast } from '../store/toastStore';
import { createQueryClient } from './createQueryClient';

export type OpenSession = Session & { close: () => void };

/** Loads the account's data from this phone. Closing keeps it, so a forced sign-out loses nothing. */
export async function openSession(
  services: Services,
  account: Account,
  i18n: I18n,
): Promise<OpenSession> {
  const storage = createAccountStorage(services.storage, account.userId);
  const queryClient = createQueryClient();
  const liveCache = createLiveCache(queryClient, storage);
  const liveSubscriptions = createLiveSubscriptions(liveCache);

  function reportStorageError(): void {
    showToast(i18n.t('errors:storageFailed'), 'error');
  }

  function reportRefusal(entry: PageLogEntry, error: unknown): void {
    const cause = i18n.t(`errors:${getErrorReason(error)}`);
    const isStillCounted = entry.unit !== null && isOwnReading(entry);
    showToast(isStillCounted ? i18n.t('groups:logRefused', { cause }) : cause, 'error');
  }

  const detachments = await Promise.all(
    ACCOUNT_STORES.map(store => store.attach(storage, reportStorageError)),
  );
  const pageLogQueue = await openPageLogQueue({
    storage,
    network: services.network,
    clock: services.clock,
    logPages: services.groups.logPages,
    onLogged: async (entry, units) => {
      await Promise.all([cacheChangedUnits(liveCache, units), cacheReadingDate(liveCache, entry)]);
    },
    onRefused: reportRefusal,
    onStorageError: reportStorageError,
    onDamaged: () => showToast(i18n.t('errors:pageLogsDamaged'), 'error'),
  });

  function close(): void {
    pageLogQueue.stop();
    liveSubscriptions.closeAll();
    detachments.forEach(detach => detach());
    queryClient.clear();
  }

  return { ...account, storage, queryClient, liveCache, liveSubscriptions, pageLogQueue, close };
}
