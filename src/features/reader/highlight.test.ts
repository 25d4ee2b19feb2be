import { shouldFollow } from './highlight';

const IN_VIEW = { surah: 2, verse: 286 };
const createHighlight = (surah, verse) => ({ surah, verse, words: null });

test('a recitation that starts elsewhere is followed', () => {
  expect(shouldFollow(IN_VIEW, null, createHighlight(36, 1))).toBe(true);
});

test('a skip from the verse in view is followed', () => {
  expect(shouldFollow(IN_VIEW, createHighlight(2, 286), createHighlight(36, 1))).toBe(true);
});

test('a recitation that the user has left is not followed', () => {
  expect(shouldFollow(IN_VIEW, createHighlight(36, 1), createHighlight(36, 2))).toBe(false);
});
