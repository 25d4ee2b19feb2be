import { z } from 'zod';
import { formatVerseKey, isValidVerse, type VerseKey } from '../quran/verses';

/**
 * The document `preferences/bookmarks`. `entries` maps "2:255" to the time of its last change,
 * negated for a removal, so that a merge does not restore a removed bookmark.
 */
export const bookmarksSchema = z.object({
  entries: z.record(z.string(), z.int()),
  updatedAt: z.int(),
});

export type Bookmarks = z.infer<typeof bookmarksSchema>;

export const NO_BOOKMARKS: Bookmarks = { entries: {}, updatedAt: 0 };

export function isBookmarked({ entries }: Bookmarks, key: VerseKey): boolean {
  return (entries[formatVerseKey(key)] ?? 0) > 0;
}

export function changeBookmark(
  bookmarks: Bookmarks,
  key: VerseKey,
  isMarked: boolean,
  now: number,
): Bookmarks {
  const updatedAt = Math.max(now, bookmarks.updatedAt + 1);
  return {
    entries: { ...bookmarks.entries, [formatVerseKey(key)]: isMarked ? updatedAt : -updatedAt },
    updatedAt,
  };
}

/** Keeps the later change of each verse; at equal times, the bookmark. */
export function mergeBookmarks(left: Bookmarks, right: Bookmarks): Bookmarks {
  const entries = { ...left.entries };
  for (const [key, time] of Object.entries(right.entries)) {
    const leftTime = entries[key] ?? 0;
    if (Math.abs(time) > Math.abs(leftTime) || time === Math.abs(leftTime)) entries[key] = time;
  }
  return { entries, updatedAt: Math.max(left.updatedAt, right.updatedAt) };
}

/** Returns the bookmarked verses, newest first. */
export function listBookmarks({ entries }: Bookmarks): VerseKey[] {
  return Object.entries(entries)
    .filter(([, time]) => time > 0)
    .sort((left, right) => right[1] - left[1])
    .map(([key]) => {
      const [surah = 0, verse = 0] = key.split(':').map(Number);
      return { surah, verse };
    })
    .filter(isValidVerse);
}
