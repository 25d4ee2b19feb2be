import { planUnits } from './planUnits';
import { getFreeRange, listFreeRun, mergeAdjacentUnits } from './unitRuns';

const createUnits = (options, heldPage) =>
  planUnits(options).map(range => ({
    ...range,
    pagesRead: 0,
    status: range.startPage === heldPage ? 'taken' : 'free',
  }));

test('free pages merge within a juz, on both sides of a taken page', () => {
  const units = createUnits({ type: 'quran', splitMode: 'pageRange', pagesPerUnit: 1 }, 10);
  expect(mergeAdjacentUnits(units).slice(0, 4)).toMatchObject([
    { startPage: 1, endPage: 9 },
    { startPage: 10, endPage: 10 },
    { startPage: 11, endPage: 21 },
    { startPage: 22, endPage: 41 },
  ]);
});

test.each([
  [3, 9],
  [11, 100],
])('with section 10 taken, the free run from section %i ends at %i', (startPage, endPage) => {
  const units = createUnits({ type: 'jawshan', splitMode: 'juz' }, 10);
  expect(getFreeRange('jawshan', units, units[startPage - 1])).toEqual({ startPage, endPage });
});

test.each([
  [6, [1, 6]],
  [16, [16, 21]],
  [27, [22, 27, 32, 37]],
])('with pages 11–15 taken, the free run around page %i starts on pages %j', (page, expected) => {
  const units = createUnits({ type: 'quran', splitMode: 'pageRange', pagesPerUnit: 5 }, 11);
  const unit = units.find(({ startPage }) => startPage === page);
  expect(listFreeRun(units, unit).map(({ startPage }) => startPage)).toEqual(expected);
});
