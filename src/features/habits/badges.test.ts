import { findNewBadge, getNextBadgeProgress, listBadges, listReachedStreakBadges } from './badges';

const NOW = Date.parse('2027-01-10T12:00Z');
const DAY_MS = 86_400_000;

test.each([
  [6, []],
  [7, ['streak7']],
  [29, ['streak7']],
  [30, ['streak7', 'streak30']],
  [100, ['streak7', 'streak30', 'streak100']],
])('a best streak of %i reaches %j', (bestStreak, expectedCodes) => {
  expect(listReachedStreakBadges(bestStreak)).toEqual(expectedCodes);
});

test('a badge reached offline is earned before the server awards it', () => {
  expect(listBadges({}, 7)[0]).toMatchObject({ code: 'streak7', isEarned: true, earnedAt: null });
});

test('the first-group badge comes only from the server', () => {
  expect(listBadges({}, 500).at(-1).isEarned).toBe(false);
  expect(listBadges({ firstGroup: NOW }, 0).at(-1).isEarned).toBe(true);
});

test('progress toward the next badge counts the current streak, not the best', () => {
  expect(getNextBadgeProgress({ current: 2, best: 12 })).toEqual({
    dayCount: 30,
    remainingDayCount: 28,
  });
});

test('no badge follows the one for 100 days', () => {
  expect(getNextBadgeProgress({ current: 3, best: 100 })).toBeNull();
});

test('a badge is new until it has been celebrated', () => {
  const badges = listBadges({ streak7: NOW - DAY_MS }, 7);
  expect(findNewBadge(badges, [], NOW).code).toBe('streak7');
  expect(findNewBadge(badges, ['streak7'], NOW)).toBeUndefined();
});

test('an old badge is not celebrated again on a new phone', () => {
  expect(findNewBadge(listBadges({ streak7: NOW - 8 * DAY_MS }, 7), [], NOW)).toBeUndefined();
});
