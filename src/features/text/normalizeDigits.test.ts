import { parseTypedInteger } from './normalizeDigits';

test.each(['12', ' 12 ', '١٢', '۱۲', '１２'])('%s is twelve', text => {
  expect(parseTypedInteger(text)).toBe(12);
});

test.each(['', '-1', '1.5', '1 2', 'twelve'])('"%s" is not a count', text => {
  expect(parseTypedInteger(text)).toBeNull();
});
