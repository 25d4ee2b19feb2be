import { getMonthStart, listMonthWeeks } from './calendarMonth';

test('the month before 31 March is February', () => {
  expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
});

test.each([
  ['Monday', 1, '2027-02-01', 4],
  ['Sunday', 0, '2027-01-31', 5],
  ['Saturday', 6, '2027-01-30', 5],
])('weeks from %s cover February 2027', (_, firstWeekday, firstDate, weekCount) => {
  const weeks = listMonthWeeks('2027-02-14', firstWeekday);
  expect([weeks[0][0], weeks.length]).toEqual([firstDate, weekCount]);
});
