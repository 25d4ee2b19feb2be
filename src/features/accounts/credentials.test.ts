import { emailSchema } from './credentials';

test.each([
  ['spaces and upper case', ' Elif1950@Example.COM '],
  ['a dotless i', 'elıf1950@example.com'],
  ['a dotted capital I', 'ELİF1950@example.com'],
  ['Arabic-Indic digits', 'elif١٩٥٠@example.com'],
  ['Japanese punctuation', 'ｅｌｉｆ１９５０＠example。com'],
  ['a final full stop', 'elif1950@example.com. '],
  ['invisible format characters', '\u202aelif1950@example.com\u202c\u200b'],
])('an address typed with %s is normalized', (_title, text) => {
  expect(emailSchema.parse(text)).toBe('elif1950@example.com');
});

test.each(['', 'elif@', 'elif@example', 'elif@example,com', 'ayşe@example.com'])(
  'the address "%s" is refused',
  text => expect(emailSchema.safeParse(text).error.issues[0].message).toBe('emailInvalid'),
);
