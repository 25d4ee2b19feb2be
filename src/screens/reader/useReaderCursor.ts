import { useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  getPageOfVerse,
  getPageVerseRange,
  isSameVerse,
  type VerseKey,
} from '../../features/quran/verses';
import { useServices } from '../../hooks/useServices';

/** Each function keeps its identity between renders. */
export type CursorControls = {
  /** Records a verse that scrolling or the recitation brought into view. */
  trackVerse: (verse: VerseKey) => void;
  /** Like `trackVerse`, but ignores a late scroll event from a surah that the cursor has left. */
  trackVerseInSurah: (verse: VerseKey) => void;
  /** Brings a verse into view at the user's request. */
  jumpToVerse: (verse: VerseKey) => void;
  jumpToPage: (page: number) => void;
  /** Spread them on each scroll view, to feed `isUserScrolling`. */
  dragHandlers: Required<Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>>;
  /** True during a drag, and for a few seconds after a drag or a jump. */
  isUserScrolling: () => boolean;
};

export type ReaderCursor = {
  verse: VerseKey;
  page: number;
  jumpCount: number;
  controls: CursorControls;
};

const SCROLL_GRACE_MS = 5_000;
/** A drag that a pinch cancels, or whose list is unmounted, reports no end. */
const MAX_DRAG_MS = 30_000;

type CursorState = Pick<ReaderCursor, 'verse' | 'jumpCount'>;

function moveCursor(state: CursorState, { surah, verse }: VerseKey): CursorState {
  return isSameVerse(state.verse, { surah, verse }) ? state : { ...state, verse: { surah, verse } };
}

/** The verse in view, which both modes share. */
export function useReaderCursor(initialVerse: VerseKey): ReaderCursor {
  const { clock } = useServices();
  const [state, setState] = useState({ verse: initialVerse, jumpCount: 0 });

  const controls = useMemo((): CursorControls => {
    let scrollEndTime = 0;
    const startGracePeriod = (): void => {
      scrollEndTime = clock.now() + SCROLL_GRACE_MS;
    };
    const jumpToVerse = (verse: VerseKey): void => {
      startGracePeriod();
      setState(({ jumpCount }) => ({ verse, jumpCount: jumpCount + 1 }));
    };
    return {
      trackVerse: verse => setState(previous => moveCursor(previous, verse)),
      trackVerseInSurah: verse =>
        setState(previous =>
          previous.verse.surah === verse.surah ? moveCursor(previous, verse) : previous,
        ),
      jumpToVerse,
      jumpToPage: page => jumpToVerse(getPageVerseRange(page).first),
      dragHandlers: {
        onScrollBeginDrag: () => {
          scrollEndTime = clock.now() + MAX_DRAG_MS;
        },
        onScrollEndDrag: startGracePeriod,
      },
      isUserScrolling: () => clock.now() < scrollEndTime,
    };
  }, [clock]);

  return { ...state, page: getPageOfVerse(state.verse), controls };
}
