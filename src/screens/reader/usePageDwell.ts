import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { createSoloLog } from '../../features/pageLog/pageLogEntries';
import { PAGE_DWELL_MS } from '../../features/reader/countedPages';
import { useSession } from '../../hooks/useSession';
import { useCountPage } from './useCountPage';

/** Logs `page` outside any group once it has been in view without a break. Null logs nothing. */
export function usePageDwell(page: number | null): void {
  const { pageLogQueue } = useSession();
  const isFocused = useIsFocused();
  const countPage = useCountPage();
  const logPage = useEffectEvent((readPage: number) => {
    if (countPage(readPage)) pageLogQueue.enqueue(createSoloLog(1));
  });

  useEffect(() => {
    if (page === null || !isFocused) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (appState: string): void => {
      clearTimeout(timer);
      if (appState === 'active') timer = setTimeout(() => logPage(page), PAGE_DWELL_MS);
    };
    restartTimer(AppState.currentState);
    const subscription = AppState.addEventListener('change', restartTimer);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [page, isFocused]);
}
