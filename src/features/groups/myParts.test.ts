import { listMyParts } from './myParts';

test("the user's own part comes before earlier parts that they hold for guests", () => {
  const unit = { groupId: 'family', status: 'taken' };
  const units = [
    { ...unit, id: '1', startPage: 1, guestName: 'Hatice' },
    { ...unit, id: '82', startPage: 82, guestName: null },
  ];
  const parts = listMyParts([{ id: 'family', status: 'active' }], units);
  expect(parts.map(part => part.unit.id)).toEqual(['82', '1']);
});

test('an unfinished part of an earlier round comes before the part of the next round', () => {
  const rounds = [3, 2].map(roundNumber => ({
    id: `weekly_${roundNumber}`,
    seriesId: 'weekly',
    roundNumber,
    status: 'active',
  }));
  const units = rounds.map(round => ({ groupId: round.id, id: '1', status: 'taken' }));
  expect(listMyParts(rounds, units).map(part => part.group.roundNumber)).toEqual([2, 3]);
});
