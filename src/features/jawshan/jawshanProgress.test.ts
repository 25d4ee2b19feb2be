import {
  EMPTY_PROGRESS,
  findHeldSection,
  findNextSection,
  listHeldSections,
  resetProgress,
  setLastSection,
  setSectionRead,
} from './jawshanProgress';
import { JAWSHAN_SECTIONS } from './jawshanText';

const createProgress = changes => ({ ...EMPTY_PROGRESS, ...changes });

describe('findNextSection', () => {
  test.each([
    ['section 1 at first', [], null, 1],
    ['the last opened section while it is unread', [1], 40, 40],
    ['the next unread section after a read one', [40, 41], 40, 42],
    ['the final prayer after section 100', [100], 100, 101],
    ['a skipped section after the end', JAWSHAN_SECTIONS.filter(section => section !== 7), 101, 7],
    ['nothing when all are read', JAWSHAN_SECTIONS, 101, null],
  ])('returns %s', (_, readSections, lastSection, expected) => {
    expect(findNextSection(createProgress({ readSections, lastSection }))).toBe(expected);
  });
});

test('a section that is marked twice is listed once, in order', () => {
  const progress = createProgress({ readSections: [3, 9] });

  const marked = setSectionRead(setSectionRead(progress, 5, true, 1), 5, true, 2);

  expect(marked.readSections).toEqual([3, 5, 9]);
});

test('unmarking a section keeps the others', () => {
  const progress = createProgress({ readSections: [3, 9] });

  expect(setSectionRead(progress, 3, false, 1).readSections).toEqual([9]);
});

test('a mark is newer than the synced copy even if the clock is behind', () => {
  const synced = createProgress({ updatedAt: 5000 });

  expect(setSectionRead(synced, 1, true, 4000).updatedAt).toBeGreaterThan(synced.updatedAt);
});

test('opening a section is newer than the synced copy and older than a mark on another phone', () => {
  const synced = createProgress({ updatedAt: 1000 });

  const { updatedAt } = setLastSection(synced, 12);

  expect(updatedAt).toBeGreaterThan(synced.updatedAt);
  expect(updatedAt).toBeLessThan(setSectionRead(synced, 1, true, 2000).updatedAt);
});

test('starting again clears the marks and the position', () => {
  const progress = createProgress({ readSections: [1, 2], lastSection: 2, updatedAt: 1000 });

  expect(resetProgress(progress, 2000)).toEqual({ ...EMPTY_PROGRESS, updatedAt: 2000 });
});

describe('the group that a reading of section 5 counts for', () => {
  const groups = [
    { id: 'quran', type: 'quran', status: 'active' },
    { id: 'completed', type: 'jawshan', status: 'completed' },
    { id: 'family', type: 'jawshan', status: 'active' },
    { id: 'mosque', type: 'jawshan', status: 'active' },
  ];
  const createUnit = (groupId, changes) => ({
    id: '5',
    groupId,
    index: 5,
    status: 'taken',
    ...changes,
  });
  const findGroupId = (units, groupId) =>
    findHeldSection(listHeldSections(groups, units), 5, groupId)?.group.id;

  test('is the one that opened the screen', () => {
    expect(findGroupId([createUnit('family'), createUnit('mosque')], 'mosque')).toBe('mosque');
  });

  test('is otherwise the first in which the user holds it', () => {
    expect(findGroupId([createUnit('mosque'), createUnit('family')])).toBe('family');
  });

  test.each([
    ['juz 5 of a Quran group', createUnit('quran')],
    ['a completed group', createUnit('completed')],
    ['a section that is done', createUnit('family', { status: 'done' })],
    ['another section', createUnit('family', { index: 6 })],
  ])('is none for %s', (_, unit) => {
    expect(findGroupId([unit])).toBeUndefined();
  });
});
