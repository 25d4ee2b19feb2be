import { extractInviteCode } from './inviteCode';

test.each([
  'ABCDEFGH',
  'abcd efgh',
  ' abcd-efgh\n',
  'ＡＢＣＤＥＦＧＨ',
  'https://halqa.example/join/ABCDEFGH',
  'Join “Ramadan 2345 6789” on Halqa:\nhttps://halqa.example/join/abcdefgh?from=chat',
  'Dear aunt, the code is ABCD EFGH. Thursday we start.',
])('finds the code in %j', input => {
  expect(extractInviteCode(input)).toBe('ABCDEFGH');
});

test('reads Arabic-Indic digits', () => {
  expect(extractInviteCode('HATM ٢٣٤٥')).toBe('HATM2345');
});

test('prefers a lower-case code with digits to an ordinary word', () => {
  expect(extractInviteCode('use hatm2345 by thursday')).toBe('HATM2345');
});

test.each(['', 'ABC', 'ABCDEFG0', `ABCDEFGH${' '.repeat(10_000)}`])(
  'finds no code in input %#',
  input => {
    expect(extractInviteCode(input)).toBeNull();
  },
);
