import fc from 'fast-check';
import { coversExactly, moveBoundary, splitAround, splitEvenly } from './pageRanges';
import { planShareOut } from './planShareOut';
import { planUnits } from './planUnits';
import { countPages } from './unitProgress';

const JUZ_5 = { startPage: 82, endPage: 101 };
const toPairs = ranges => ranges.map(range => [range.startPage, range.endPage]);

test('splitEvenly gives the extra pages to the first ranges', () => {
  expect(toPairs(splitEvenly(JUZ_5, 3))).toEqual([
    [82, 88],
    [89, 95],
    [96, 101],
  ]);
});

test('splitEvenly makes no empty range', () => {
  expect(splitEvenly(JUZ_5, 50)).toHaveLength(20);
});

test('moveBoundary changes two neighbours and still covers the juz', () => {
  expect(toPairs(moveBoundary(splitEvenly(JUZ_5, 3), 0, 83))).toEqual([
    [82, 83],
    [84, 95],
    [96, 101],
  ]);
});

test('splitAround omits the empty range before a selection that starts earlier', () => {
  expect(toPairs(splitAround(JUZ_5, { startPage: 70, endPage: 85 }))).toEqual([
    [82, 85],
    [86, 101],
  ]);
});

describe('planShareOut', () => {
  const juzRanges = planUnits({ type: 'quran', splitMode: 'juz' });
  const listReaders = readerCount => Array.from({ length: readerCount }, (_, index) => index);

  test('gives 7 readers 4 or 5 consecutive juz', () => {
    const readers = planShareOut(juzRanges, listReaders(7))
      .flat()
      .map(share => share.reader);
    expect(readers.join('')).toBe('000001111122223333444455556666');
  });

  test('covers every page once and includes every reader, up to 600 readers', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 600 }), readerCount => {
        const shares = planShareOut(juzRanges, listReaders(readerCount)).flat();
        expect(coversExactly(shares, { startPage: 1, endPage: 604 })).toBe(true);
        expect(new Set(shares.map(share => share.reader)).size).toBe(readerCount);
      }),
      { seed: 604 },
    );
  });

  test('splits a whole juz, not a short range, so that every reader gets a similar share', () => {
    const shares = planShareOut([JUZ_5, { startPage: 603, endPage: 604 }], listReaders(6)).flat();
    expect(shares.map(countPages)).toEqual([4, 4, 4, 4, 4, 2]);
  });

  test('gives one page each to as many readers as there are pages', () => {
    expect(planShareOut(juzRanges, listReaders(2000)).flat()).toHaveLength(604);
  });
});
