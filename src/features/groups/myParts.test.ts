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
