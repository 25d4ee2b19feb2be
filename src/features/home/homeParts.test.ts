import { arrangeHomeParts } from './homeParts';

/** "a1" is unit 1 of group "a". */
function createPart(name, status = 'taken') {
  return { group: { id: name[0] }, unit: { groupId: name[0], id: name, status } };
}

function createParts(...names) {
  return names.map(name => createPart(name));
}

function listNames({ visibleParts }) {
  return visibleParts.map(part => part.unit.id);
}

test('one group with many parts does not hide the others', () => {
  const arrangement = arrangeHomeParts(createParts('a1', 'a2', 'a3', 'a4', 'b1'), [], 3);
  expect([listNames(arrangement), arrangement.hiddenCount]).toEqual([['a1', 'b1', 'a2'], 2]);
});

test('a newly assigned part follows the pinned ones', () => {
  const arrangement = arrangeHomeParts(createParts('a1', 'b1'), createParts('b1'), 3);
  expect(listNames(arrangement)).toEqual(['b1', 'a1']);
});

test('a pinned part that was released keeps its index and is closed', () => {
  const { visibleParts } = arrangeHomeParts(createParts('b1'), createParts('a1', 'b1'), 3);
  expect(visibleParts.map(part => [part.unit.id, part.isOpen])).toEqual([
    ['a1', false],
    ['b1', true],
  ]);
});

test('a finished part stays and the next one appears below', () => {
  const parts = [createPart('a1', 'done'), ...createParts('a2', 'a3')];
  expect(listNames(arrangeHomeParts(parts, createParts('a1', 'a2'), 2))).toEqual([
    'a1',
    'a2',
    'a3',
  ]);
});
