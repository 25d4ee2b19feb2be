import { isWithinEditDistance } from './isWithinEditDistance';

test.each([
  ['ankara', 'ankra', 1],
  ['ankara', 'ankaara', 1],
  ['istanbul', 'istambul', 1],
  ['berlin', 'brelin', 1],
  ['nurnberg', 'nuremberg', 2],
])('%s and %s are exactly %d edits apart', (first, second, editCount) => {
  expect(isWithinEditDistance(first, second, editCount)).toBe(true);
  expect(isWithinEditDistance(first, second, editCount - 1)).toBe(false);
});
