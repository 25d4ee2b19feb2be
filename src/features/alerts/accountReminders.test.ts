import { listDueGroups } from './accountReminders';

const group = { id: 'family', title: 'Family', type: 'quran', dueDate: '2027-01-15' };
const createPart = (pagesRead, partGroup = group) => ({
  group: partGroup,
  unit: { startPage: 82, endPage: 101, pagesRead },
});

test('sums the unread pages of all parts in a group', () => {
  expect(listDueGroups([createPart(12), createPart(0)])).toEqual([
    { ...group, remainingPageCount: 28 },
  ]);
});

test('omits a group without a due date', () => {
  expect(listDueGroups([createPart(0, { ...group, dueDate: null })])).toEqual([]);
});

test('omits a group whose parts are all read', () => {
  expect(listDueGroups([createPart(20)])).toEqual([]);
});
