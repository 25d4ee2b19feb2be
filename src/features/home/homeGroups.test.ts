import { listHomeGroups } from './homeGroups';

const ACTIVE = { seriesId: 'family', roundNumber: 1, status: 'active', completedAt: null };
const COMPLETED = {
  seriesId: 'weekly',
  roundNumber: 1,
  status: 'completed',
  completedAt: new Date(2027, 0, 15, 12).getTime(),
};

test('a completed group follows the active ones for a week', () => {
  expect(listHomeGroups([COMPLETED, ACTIVE], '2027-01-22')).toEqual([ACTIVE, COMPLETED]);
});

test('a group completed over a week ago is omitted', () => {
  expect(listHomeGroups([COMPLETED], '2027-01-23')).toEqual([]);
});

test('the next round replaces a completed one', () => {
  const nextRound = { ...ACTIVE, seriesId: 'weekly', roundNumber: 2 };
  expect(listHomeGroups([nextRound, COMPLETED], '2027-01-15')).toEqual([nextRound]);
});
