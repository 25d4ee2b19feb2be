import { addDays, toLocalNoon } from '../dates/calendarDate';
import { coversExactly } from './pageRanges';
import { planUnits } from './planUnits';
import { rotateUnits, suggestNextDueDate } from './rounds';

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

describe('suggestNextDueDate', () => {
  const FRIDAY = '2027-01-08';
  const createRound = (roundNumber, startDate, dueDate) => ({
    seriesId: 'series',
    roundNumber,
    dueDate,
    createdAt: toLocalNoon(startDate).getTime(),
  });
  const first = createRound(1, '2027-01-01', FRIDAY);

  test.each([
    ['before the due date', '2027-01-06', '2027-01-15'],
    ['on the due date', '2027-01-08', '2027-01-15'],
    ['three weeks late', '2027-01-30', '2027-02-05'],
  ])('a weekly due date advanced %s keeps its weekday', (_, today, expected) => {
    expect(suggestNextDueDate(first, [], today)).toBe(expected);
  });

  test.each([
    [0, '2027-01-09'],
    [3, '2027-01-11'],
    [5, '2027-01-15'],
    [30, '2027-02-07'],
  ])('a first round of %i days is followed by one due on %s', (dayCount, expected) => {
    const round = createRound(1, addDays(FRIDAY, -dayCount), FRIDAY);
    expect(suggestNextDueDate(round, [], FRIDAY)).toBe(expected);
  });

  test('a round that started early keeps the interval of its series', () => {
    const second = createRound(2, '2027-01-05', '2027-01-15');
    expect(suggestNextDueDate(second, [first, second], '2027-01-14')).toBe('2027-01-22');
  });

  test('rounds that share a due date count from the start of the first', () => {
    const second = createRound(2, '2027-01-06', FRIDAY);
    expect(suggestNextDueDate(second, [first, second], FRIDAY)).toBe('2027-01-15');
  });
});
