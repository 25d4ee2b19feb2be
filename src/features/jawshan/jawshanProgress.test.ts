import { hasMark } from '../preferences/markSet';
import {
  EMPTY_PROGRESS,
  findNextSection,
  mergeProgress,
  resetProgress,
  setLastSection,
  setSectionRead,
} from './jawshanProgress';
import { JAWSHAN_SECTIONS } from './jawshanText';

const markSections = (sections, now, progress = EMPTY_PROGRESS) =>
  sections.reduce((marked, section) => setSectionRead(marked, section, true, now), progress);
const listReadSections = progress => JAWSHAN_SECTIONS.filter(section => hasMark(progress, section));

describe('findNextSection', () => {
  test.each([
    ['section 1 at first', [], null, 1],
    ['the last opened section while it is unread', [1], 40, 40],
    ['the next unread section after a read one', [40, 41], 40, 42],
    ['the final prayer after section 100', [100], 100, 101],
    ['a skipped section after the end', JAWSHAN_SECTIONS.filter(section => section !== 7), 101, 7],
    ['nothing when all are read', JAWSHAN_SECTIONS, 101, null],
  ])('returns %s', (_, readSections, lastSection, expected) => {
    expect(findNextSection({ ...markSections(readSections, 1), lastSection })).toBe(expected);
  });
});

test('unmarking a section keeps the others', () => {
  const progress = setSectionRead(markSections([3, 9], 1000), 3, false, 2000);

  expect(listReadSections(progress)).toEqual([9]);
});

describe('when two phones were changed offline', () => {
  const synced = markSections([1], 1000);

  test('the marks of both are kept', () => {
    const merged = mergeProgress(markSections([2], 2000, synced), markSections([3], 3000, synced));

    expect(listReadSections(merged)).toEqual([1, 2, 3]);
  });

  test('starting again clears the marks made before it and keeps those made after it', () => {
    const otherPhone = markSections([3], 4000, markSections([2], 2000, synced));

    expect(listReadSections(mergeProgress(resetProgress(synced, 3000), otherPhone))).toEqual([3]);
  });

  test.each([
    ['the later position', 2000, 7],
    ['the further position of the same time', 3000, 12],
  ])('%s wins in either order', (_, time, expectedSection) => {
    const first = setLastSection(synced, 12, time);
    const second = setLastSection(synced, 7, 3000);

    expect(mergeProgress(first, second).lastSection).toBe(expectedSection);
    expect(mergeProgress(second, first).lastSection).toBe(expectedSection);
  });
});

test('starting again continues at section 1', () => {
  const progress = setLastSection(markSections([1, 2], 1000), 2, 2000);

  expect(findNextSection(resetProgress(progress, 3000))).toBe(1);
});
