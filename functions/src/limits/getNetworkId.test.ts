import { getNetworkId } from './getNetworkId';

test.each([
  ['an entry that the caller sent', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['the host part of an IPv6 address', '2001:db8:1:2:a:b:c:d', '2001:db8:1:2::1'],
  ['the shortening of an IPv6 address', '2001:db8::1', '2001:db8:0:0:1:2:3:4'],
])('ignores %s', (_, first, second) => {
  expect(getNetworkId(first)).toBe(getNetworkId(second));
});

test.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:1:2::1', '2001:db8:1:3::1'],
])('distinguishes %s from %s', (first, second) => {
  expect(getNetworkId(first)).not.toBe(getNetworkId(second));
});
