import { createRepeat, getListeningRange } from './playbackPlan';

const JUZ_5 = { startPage: 82, endPage: 101 };

test.each([
  [0, 24],
  [12, 95],
  [20, 24],
])('juz 5 with %i pages read plays from 4:%i to 4:147', (pagesRead, verse) => {
  expect(getListeningRange({ ...JUZ_5, pagesRead })).toEqual({
    first: { surah: 4, verse },
    last: { surah: 4, verse: 147 },
  });
});

test('a new repeat range ends within the surah', () => {
  expect(createRepeat('range', { surah: 1, verse: 6 }, null).range.last).toEqual({
    surah: 1,
    verse: 7,
  });
});

test('a new repeat range is the selection, if there is one', () => {
  const selection = getListeningRange({ ...JUZ_5, pagesRead: 0 });
  expect(createRepeat('range', { surah: 4, verse: 30 }, selection).range).toBe(selection);
});
