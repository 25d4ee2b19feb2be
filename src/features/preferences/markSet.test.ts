import fc from 'fast-check';
import { changeMarks, EMPTY_MARK_SET, listMarks, mergeMarkSets } from './markSet';

test('marks added on two phones are both kept, newest first', () => {
  const first = changeMarks(EMPTY_MARK_SET, ['2:255'], true, 10);
  const second = changeMarks(EMPTY_MARK_SET, ['36:1'], true, 20);
  expect(listMarks(mergeMarkSets(first, second))).toEqual(['36:1', '2:255']);
});

test('a removal wins over the older copy, even on a phone with a slow clock', () => {
  const added = changeMarks(EMPTY_MARK_SET, ['2:255'], true, 1000);
  const removed = changeMarks(added, ['2:255'], false, 5);
  expect(listMarks(mergeMarkSets(added, removed))).toEqual([]);
});

test('the merge does not depend on the order of its arguments', () => {
  const marks = fc.record({
    entries: fc.dictionary(fc.constantFrom('1:1', '2:255'), fc.constantFrom(-2, -1, 1, 2)),
    updatedAt: fc.nat(3),
  });
  fc.assert(
    fc.property(marks, marks, (left, right) => {
      expect(mergeMarkSets(left, right)).toEqual(mergeMarkSets(right, left));
    }),
  );
});
