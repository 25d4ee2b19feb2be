import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import type { TextRow } from '../../../features/reader/verseBlocks';

export type OpeningRow = {
  rows: TextRow[];
  /** False while the list may still shift by itself, when scroll events must not move the cursor. */
  isSettled: boolean;
  onLoad: () => void;
  /** Call it when the user starts to scroll. */
  markSettled: () => void;
};

/** FlashList ignores scroll events for 100 ms after it has corrected its offset for new data. */
const ALIGNMENT_DELAY_MS = 200;

/**
 * Opens a list at row `openingIndex`. Row heights vary too much for initialScrollIndex, which relies
 * on estimates and misses the row. So the list starts with that row as its first; the earlier rows
 * are then prepended while FlashList keeps it in position, and any remaining shift is corrected.
 */
export function useOpeningRow(
  listRef: RefObject<FlashListRef<TextRow> | null>,
  allRows: TextRow[],
  openingIndex: number,
): OpeningRow {
  const [isLoaded, setIsLoaded] = useState(false);
  const [isSettled, setIsSettled] = useState(openingIndex === 0);
  const firstIndex = isLoaded ? 0 : openingIndex;

  useEffect(() => {
    if (!isLoaded || isSettled) return undefined;
    const timer = setTimeout(() => {
      // Unlike scrollToIndex, this can scroll into the footer, which the last rows need.
      const offset = listRef.current?.getLayout(openingIndex)?.y ?? 0;
      listRef.current?.scrollToOffset({ offset, animated: false });
      setIsSettled(true);
    }, ALIGNMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isSettled, listRef, openingIndex]);

  return {
    rows: useMemo(() => allRows.slice(firstIndex), [allRows, firstIndex]),
    isSettled,
    onLoad: () => setIsLoaded(true),
    markSettled: () => setIsSettled(true),
  };
}
