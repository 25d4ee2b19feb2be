import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  findRowIndex,
  getVerseAtFraction,
  getWordFraction,
  type TextRow,
} from '../../../features/reader/verseBlocks';
import type { ReaderCursor } from '../useReaderCursor';
import { useRecitationFollower } from '../useRecitationFollower';

export type VerseScrolling = {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Reports the height of a block's Arabic text, by the block's first verse. */
  onTextLayout: (firstVerse: number, height: number) => void;
};

/** A row that shows less than this many points at the top of the list is no longer being read. */
const MIN_VISIBLE_HEIGHT = 72;
/** Fractions of the list's height. A recited word below the limit is scrolled up to the target. */
const FOLLOW_LIMIT = 0.65;
const FOLLOW_TARGET = 0.2;

/** Moves the cursor with the scroll position, and the scroll position with the recitation. */
export function useVerseScrolling(
  listRef: RefObject<FlashListRef<TextRow> | null>,
  rows: TextRow[],
  cursor: ReaderCursor,
  isEnabled: boolean,
): VerseScrolling {
  const [textHeights] = useState(() => new Map<number, number>());
  const isMotionReduced = useReducedMotion();

  useRecitationFollower(cursor, ({ surah, verse, words }) => {
    if (!isEnabled) return;
    const list = listRef.current;
    const index = findRowIndex(rows, verse);
    const block = rows[index];
    if (!list || !block || block === 'opening' || block[0].surah !== surah) return;
    const textHeight = textHeights.get(block[0].verse) ?? 0;
    const wordOffset = getWordFraction(block, verse, words?.first ?? 0) * textHeight;
    const rowTop = list.getLayout(index)?.y ?? 0;
    const wordTop = rowTop + wordOffset - list.getAbsoluteLastScrollOffset();
    const { height } = list.getWindowSize();
    if (wordTop >= -1 && wordTop <= height * FOLLOW_LIMIT) return;
    const viewOffset = Math.max(wordOffset - height * FOLLOW_TARGET, 0);
    void list.scrollToIndex({ index, viewOffset, animated: !isMotionReduced });
  });

  return {
    onScroll: event => {
      const list = listRef.current;
      if (!list || !isEnabled) return;
      const top = event.nativeEvent.contentOffset.y;
      for (let index = Math.max(list.getFirstVisibleIndex(), 0); index < rows.length; index++) {
        const block = rows[index];
        const box = list.getLayout(index);
        if (!block || block === 'opening' || !box) continue;
        const isLast = index === rows.length - 1;
        if (isLast || box.y >= top - 1 || box.y + box.height - top >= MIN_VISIBLE_HEIGHT) {
          cursor.controls.trackVerseInSurah(getVerseAtFraction(block, (top - box.y) / box.height));
          return;
        }
      }
    },

    onTextLayout: useCallback(
      (firstVerse, height) => void textHeights.set(firstVerse, height),
      [textHeights],
    ),
  };
}
