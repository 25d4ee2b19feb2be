import { changeMarks, hasMark, listMarks, type MarkSet } from '../preferences/markSet';
import { formatVerseKey, isValidVerse, type VerseKey } from '../quran/verses';

/** The document `preferences/bookmarks`, whose keys are such as "2:255". */
export type Bookmarks = MarkSet;

export function isBookmarked(bookmarks: Bookmarks, key: VerseKey): boolean {
  return hasMark(bookmarks, formatVerseKey(key));
}

export function changeBookmark(
  bookmarks: Bookmarks,
  key: VerseKey,
  isMarked: boolean,
  now: number,
): Bookmarks {
  return changeMarks(bookmarks, [formatVerseKey(key)], isMarked, now);
}

/** Returns the bookmarked verses, newest first. */
export function listBookmarks(bookmarks: Bookmarks): VerseKey[] {
  return listMarks(bookmarks)
    .map(key => {
      const [surah = 0, verse = 0] = key.split(':').map(Number);
      return { surah, verse };
    })
    .filter(isValidVerse);
}
