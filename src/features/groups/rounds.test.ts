import { toLocalNoon } from '../dates/calendarDate';
import { coversExactly } from './pageRanges';
import { planUnits } from './planUnits';
import { advanceDueDate, rotateUnits, suggestNextDueDate } from './rounds';

test.each([1, 5, 7, 20])('30 rotations of %i-page units always cover pages 1–604', pagesPerUnit => {
  let units = planUnits({ type: 'quran', splitMode: 'pageRange', pagesPerUnit });
  for (let round = 0; round < 30; round++) {
    units = rotateUnits('quran', units);
    expect(coversExactly(units, { startPage: 1, endPage: 604 })).toBe(true);
  }
});

test('the reader of section 100 moves to section 1', () => {
  const units = planUnits({ type: 'jawshan', splitMode: 'juz' }).map(unit => ({
    ...unit,
    holderId: `reader${unit.index}`,
  }));
  expect(rotateUnits('jawshan', units)[0]).toEqual({
    index: 1,
    startPage: 1,
    endPage: 1,
    holderId: 'reader100',
  });
});

test.each([
  ['before the due date', '2027-01-06', '2027-01-15'],
  ['on the due date', '2027-01-08', '2027-01-15'],
  ['three weeks late', '2027-01-30', '2027-02-05'],
])('a weekly due date advanced %s keeps its weekday', (_, today, expected) => {
  expect(advanceDueDate({ startDate: '2027-01-01', dueDate: '2027-01-08' }, today)).toBe(expected);
});

test('a round that started early keeps the interval of its series', () => {
  const first = { seriesId: 'series', roundNumber: 1, dueDate: '2027-01-08' };
  const second = {
    ...first,
    roundNumber: 2,
    dueDate: '2027-01-15',
    createdAt: toLocalNoon('2027-01-05').getTime(),
  };
  expect(suggestNextDueDate(second, [first, second], '2027-01-14')).toBe('2027-01-22');
});
