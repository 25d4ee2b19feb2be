import { listBookmarks } from './bookmarks';

test('an entry that names no verse is not listed', () => {
  const entries = { '2:255': 1, '2:287': 2, text: 3 };
  expect(listBookmarks({ entries, updatedAt: 3 })).toEqual([{ surah: 2, verse: 255 }]);
});
