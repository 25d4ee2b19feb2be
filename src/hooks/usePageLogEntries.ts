import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { PageLogEntry } from '../features/pageLog/pageLogEntries';
import { useSession } from './useSession';

/**
 * The page logs that the server has not confirmed yet, oldest first. A covered screen catches up
 * when it regains focus, so that a tap renders only the screen in front.
 */
export function usePageLogEntries(): PageLogEntry[] {
  const { pageLogQueue } = useSession();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!navigation) return pageLogQueue.subscribe(listener);
      const subscriptions = [
        navigation.addListener('focus', listener),
        pageLogQueue.subscribe(() => {
          if (navigation.isFocused()) listener();
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [pageLogQueue, navigation],
  );
  return useSyncExternalStore(subscribe, pageLogQueue.getEntries);
}
