import { INITIAL_POSITION, movePosition, positionSchema } from './position';

test('a move is newer than the position that it replaces, even on a slow clock', () => {
  const synced = { ...INITIAL_POSITION, updatedAt: 1000 };
  expect(movePosition(synced, { surah: 2, verse: 255 }, 'mushaf', 5)).toEqual({
    mode: 'mushaf',
    surah: 2,
    verse: 255,
    page: 42,
    updatedAt: 1001,
  });
});

test('a stored position with a verse that does not exist is refused', () => {
  expect(positionSchema.safeParse({ ...INITIAL_POSITION, verse: 8 }).success).toBe(false);
});
