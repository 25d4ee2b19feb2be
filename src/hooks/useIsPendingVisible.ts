import { useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';

const PENDING_DELAY_MS = 700;

/** Whether to show a pending mark. Online it waits a moment, so that it does not flash on each tap. */
export function useIsPendingVisible(isPending: boolean): boolean {
  const isOnline = useIsOnline();
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), PENDING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isPending]);
  return isPending && (isOverdue || !isOnline);
}
