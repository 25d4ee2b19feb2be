import { getLinkPath } from './appLinks';

const INVITE_BASE_URL = 'https://halqa.example';

test.each(['halqa://join/ABCDEFGH', 'https://halqa.example/join/ABCDEFGH'])(
  '%s leads to the invite',
  url => {
    expect(getLinkPath(url, INVITE_BASE_URL)).toBe('join/ABCDEFGH');
  },
);

test('a link of another host leads nowhere', () => {
  expect(getLinkPath('https://halqa.example.org/join/ABCDEFGH', INVITE_BASE_URL)).toBeNull();
});
