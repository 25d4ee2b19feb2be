import { parsePageNumber } from './parsePageNumber';

test.each([
  [' 12 ', 12],
  ['٦٠٤', 604],
  ['１', 1],
  ['0', null],
  ['605', null],
  ['2.5', null],
  ['', null],
])('"%s" parses to %s', (text, expected) => {
  expect(parsePageNumber(text)).toBe(expected);
});
