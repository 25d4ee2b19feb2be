import { useEffect, useEffectEvent } from 'react';
import { createSoloLog } from '../../features/pageLog/pageLogEntries';
import { PAGE_DWELL_MS } from '../../features/reader/countedPages';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSession } from '../../hooks/useSession';
import { useCountPage } from './useCountPage';

/** Logs `page` outside any group once it has been in view without a break. Null logs nothing. */
export function usePageDwell(page: number | null): void {
  const { pageLogQueue } = useSession();
  const isVisible = useIsScreenVisible();
  const countPage = useCountPage();
  const logPage = useEffectEvent((readPage: number) => {
    if (countPage(readPage)) pageLogQueue.enqueue(createSoloLog(1));
  });

  useEffect(() => {
    if (page === null || !isVisible) return undefined;
    const timer = setTimeout(() => logPage(page), PAGE_DWELL_MS);
    return () => clearTimeout(timer);
  }, [page, isVisible]);
}
