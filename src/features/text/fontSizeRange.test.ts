import { selectFontSize } from './fontSizeRange';

const RANGE = { min: 14, max: 40, step: 2, initial: 28 };

test.each([
  [0.85, 28],
  [1.3, 36],
  [2, 40],
])('at the system text size %d, the default is %i points', (fontScale, expectedSize) => {
  expect(selectFontSize(null, RANGE, fontScale)).toBe(expectedSize);
});

test('a chosen size ignores the system text size', () => {
  expect(selectFontSize(22, RANGE, 2)).toBe(22);
});
