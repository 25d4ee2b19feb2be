import { addDays, toLocalDate } from '../../src/features/dates/calendarDate';
import { ALL_PAGES, type Reader, type TestGroupOptions } from '../testing/createTestGroup';
import { createSampleReaders, pickReader } from './sampleReaders';

const MEMBER_COUNT = 13;
const FREE_JUZ = [13, 18, 23, 26, 29];
const READER_JUZ = 5;
// prettier-ignore
const PAGES_READ_BY_OPEN_JUZ: Record<number, number> = {
  5: 12, 7: 6, 10: 17, 12: 3, 15: 9, 19: 5, 21: 0, 24: 14, 27: 9,
};

/** A hatim at 66% with 5 free, 9 taken and 16 finished juz. `reader` has read 12 pages of juz 5. */
export function describeFamilyGroup(
  creator: Reader,
  reader: Reader,
  relatives: Reader[] = [],
): TestGroupOptions {
  const others = [...createSampleReaders(MEMBER_COUNT - 2 - relatives.length), ...relatives];
  return {
    title: 'Family hatim',
    description: 'In memory of our grandmother.',
    creator,
    members: [...others, reader],
    dueDate: addDays(toLocalDate(Date.now()), 4),
    getHolding: ({ index }) =>
      FREE_JUZ.includes(index)
        ? null
        : {
            holder: index === READER_JUZ ? reader : pickReader([creator, ...others], index - 1),
            pagesRead: PAGES_READ_BY_OPEN_JUZ[index] ?? ALL_PAGES,
          },
  };
}
