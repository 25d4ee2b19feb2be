import fc from 'fast-check';
import { changeBookmark, listBookmarks, mergeBookmarks, NO_BOOKMARKS } from './bookmarks';

const THRONE_VERSE = { surah: 2, verse: 255 };
const YA_SIN = { surah: 36, verse: 1 };

test('bookmarks added on two phones are both kept, newest first', () => {
  const first = changeBookmark(NO_BOOKMARKS, THRONE_VERSE, true, 10);
  const second = changeBookmark(NO_BOOKMARKS, YA_SIN, true, 20);
  expect(listBookmarks(mergeBookmarks(first, second))).toEqual([YA_SIN, THRONE_VERSE]);
});

test('a removal wins over the older copy, even on a phone with a slow clock', () => {
  const added = changeBookmark(NO_BOOKMARKS, THRONE_VERSE, true, 1000);
  const removed = changeBookmark(added, THRONE_VERSE, false, 5);
  expect(listBookmarks(mergeBookmarks(added, removed))).toEqual([]);
});

test('the merge does not depend on the order of its arguments', () => {
  const bookmarks = fc.record({
    entries: fc.dictionary(fc.constantFrom('1:1', '2:255'), fc.constantFrom(-2, -1, 1, 2)),
    updatedAt: fc.nat(3),
  });
  fc.assert(
    fc.property(bookmarks, bookmarks, (left, right) => {
      expect(mergeBookmarks(left, right)).toEqual(mergeBookmarks(right, left));
    }),
  );
});

test('an entry that names no verse is not listed', () => {
  expect(listBookmarks({ entries: { '2:287': 1, text: 2 }, updatedAt: 2 })).toEqual([]);
});
