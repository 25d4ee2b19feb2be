import { useSyncExternalStore } from 'react';
import type { PageLogEntry } from '../features/pageLog/pageLogEntries';
import { useSession } from './useSession';

/** The page logs that the server has not confirmed yet, oldest first. */
export function usePageLogEntries(): PageLogEntry[] {
  const { pageLogQueue } = useSession();
  return useSyncExternalStore(pageLogQueue.subscribe, pageLogQueue.getEntries);
}
