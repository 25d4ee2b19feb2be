import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  findBlockIndex,
  getVerseAtFraction,
  getWordFraction,
  type VerseBlock,
} from '../../../features/reader/verseBlocks';
import type { ReaderCursor } from '../useReaderCursor';
import { useRecitationFollower } from '../useRecitationFollower';

export type VerseScrolling = {
  listRef: RefObject<FlashListRef<VerseBlock> | null>;
  onLoad: () => Promise<void>;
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
  blocks: VerseBlock[],
  initialIndex: number,
  cursor: ReaderCursor,
): VerseScrolling {
  const listRef = useRef<FlashListRef<VerseBlock>>(null);
  const isPositioned = useRef(false);
  const [textHeights] = useState(() => new Map<number, number>());
  const isMotionReduced = useReducedMotion();

  useRecitationFollower(cursor, ({ surah, verse, words }) => {
    const list = listRef.current;
    const index = findBlockIndex(blocks, verse);
    const block = blocks[index];
    if (!list || !isPositioned.current || block?.[0].surah !== surah) return;
    const textHeight = textHeights.get(block[0].verse) ?? 0;
    const wordOffset = getWordFraction(block, verse, words?.first ?? 0) * textHeight;
    const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    const wordTop = rowTop + wordOffset - list.getAbsoluteLastScrollOffset();
    const { height } = list.getWindowSize();
    if (wordTop >= -1 && wordTop <= height * FOLLOW_LIMIT) return;
    const viewOffset = Math.max(wordOffset - height * FOLLOW_TARGET, 0);
    void list.scrollToIndex({ index, viewOffset, animated: !isMotionReduced });
  });

  return {
    listRef,

    // The initial offset comes from estimated heights. Scroll events move the cursor only after
    // it has been corrected, or opening the reader could change the saved position.
    onLoad: async () => {
      if (initialIndex > 0) await listRef.current?.scrollToIndex({ index: initialIndex });
      isPositioned.current = true;
    },

    onScroll: event => {
      const list = listRef.current;
      if (!list || !isPositioned.current) return;
      const top = event.nativeEvent.contentOffset.y - list.getFirstItemOffset();
      for (let index = Math.max(list.getFirstVisibleIndex(), 0); index < blocks.length; index++) {
        const block = blocks[index];
        const row = list.getLayout(index);
        if (!block || !row) return;
        const isLast = index === blocks.length - 1;
        if (isLast || row.y >= top - 1 || row.y + row.height - top >= MIN_VISIBLE_HEIGHT) {
          cursor.controls.trackVerse(getVerseAtFraction(block, (top - row.y) / row.height));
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
