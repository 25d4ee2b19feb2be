import { emailCodeSchema } from './emailCode';

test.each(['123456', '123 456', '١٢٣٤٥٦', '１２３４５６', ' 123-456\n', 'Your Halqa code: 123456'])(
  'the code "%s" is read as 123456',
  text => expect(emailCodeSchema.parse(text)).toBe('123456'),
);

test.each(['', '12345', '1234567', 'abcdef'])('the code "%s" is refused for its format', text => {
  expect(emailCodeSchema.safeParse(text).error.issues[0].message).toBe('emailCodeFormat');
});

test('the code is found in the copied text of the mail', () => {
  expect(emailCodeSchema.parse('It works once, within 10 minutes.\n\n123456')).toBe('123456');
});
