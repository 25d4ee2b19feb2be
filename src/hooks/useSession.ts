import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Account } from '../services/accounts';
import type { AccountStorage } from '../services/accountStorage';
import type { LiveCache } from '../services/liveCache';
import type { LiveSubscriptions } from '../services/liveSubscriptions';
import type { PageLogQueue } from '../services/pageLogQueue';

/** Everything that belongs to the signed-in account on this phone. */
export type Session = Account & {
  storage: AccountStorage;
  queryClient: QueryClient;
  liveCache: LiveCache;
  liveSubscriptions: LiveSubscriptions;
  pageLogQueue: PageLogQueue;
};

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user.');
  return session;
}
