import { toLocalNoon } from '../dates/calendarDate';
import { calculatePagesPerDay, listBehindReaders } from './pace';

const TODAY = '2027-01-10';
const getTime = date => toLocalNoon(date).getTime();

function createUnit(pagesRead, activityDate = TODAY, changes = {}) {
  const status = pagesRead === 20 ? 'done' : 'taken';
  const updatedAt = getTime(activityDate);
  return {
    startPage: 82,
    endPage: 101,
    holderId: 'elif',
    guestName: null,
    pagesRead,
    status,
    updatedAt,
    ...changes,
  };
}

test.each([
  ['2027-01-10', 8],
  ['2027-01-12', 3],
  ['2027-03-01', 1],
  ['2027-01-09', null],
  [null, null],
])('8 unread pages due on %s are %s a day', (dueDate, expected) => {
  expect(calculatePagesPerDay([createUnit(12)], dueDate, TODAY)).toBe(expected);
});

describe('listBehindReaders', () => {
  const createdAt = getTime('2027-01-05');

  // With the due date 2027-01-14, an even pace is at 10 pages today.
  test.each([
    ['below the pace', '2027-01-14', createUnit(9, '2027-01-09'), 1],
    ['on the pace', '2027-01-14', createUnit(10, '2027-01-09'), 0],
    ['below the pace but active today', '2027-01-14', createUnit(1), 0],
    ['overdue', '2027-01-09', createUnit(19), 1],
    ['finished', '2027-01-09', createUnit(20, '2027-01-01'), 0],
    ['inactive for 6 days without a due date', null, createUnit(0, '2027-01-04'), 0],
    ['inactive for 7 days without a due date', null, createUnit(0, '2027-01-03'), 1],
  ])('a reader who is %s', (_, dueDate, unit, expectedCount) => {
    expect(listBehindReaders({ createdAt, dueDate }, [unit], TODAY)).toHaveLength(expectedCount);
  });

  test('lists a relative apart from the member who logs for them, longest inactive first', () => {
    const units = [
      createUnit(0, '2027-01-09'),
      createUnit(0, '2027-01-06', { guestName: 'Hatice' }),
    ];
    expect(listBehindReaders({ createdAt, dueDate: '2027-01-14' }, units, TODAY)).toMatchObject([
      { idleDayCount: 4, units: [{ guestName: 'Hatice' }] },
      { idleDayCount: 1, units: [{ guestName: null }] },
    ]);
  });
});
