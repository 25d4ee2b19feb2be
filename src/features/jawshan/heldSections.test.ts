import { findHeldSection, listHeldSections } from './heldSections';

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
    ['a section held for a guest', createUnit('family', { guestName: 'Grandmother' })],
    ['another section', createUnit('family', { index: 6 })],
  ])('is none for %s', (_, unit) => {
    expect(findGroupId([unit])).toBeUndefined();
  });
});
