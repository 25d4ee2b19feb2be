import { useCallback } from 'react';
import type { VerseKey } from '../features/quran/verses';
import { changeBookmark } from '../features/reader/bookmarks';
import { useBookmarkStore } from '../store/bookmarkStore';
import { useServices } from './useServices';

/** Returns a function that adds or removes the bookmark of a verse. */
export function useSetBookmark(): (key: VerseKey, isMarked: boolean) => void {
  const { clock } = useServices();
  return useCallback(
    (key, isMarked) =>
      useBookmarkStore.setState(bookmarks => changeBookmark(bookmarks, key, isMarked, clock.now())),
    [clock],
  );
}
