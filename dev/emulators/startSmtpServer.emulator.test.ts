import { createTransport } from 'nodemailer';
import { LOOPBACK_HOST } from '../ports';
import { ports } from '../testing/admin';
import { createUniqueEmail } from '../testing/createTestUser';
import { readLastMail } from './mailbox';

test.each([
  ['Your code', 'Your code is 123456.\nIt expires in 10 minutes.'],
  [
    'Giriş kodunuz: 123456',
    `Giriş kodunuz = 123456. ${'Bu kod on dakika geçerlidir. '.repeat(5)}.`,
  ],
  ['رمز تسجيل الدخول إلى حلقة هو 123456 وهو صالح لعشر دقائق', 'رمزك هو 123456'],
])('the mail "%s" can be read back', async (subject, text) => {
  const address = createUniqueEmail();
  const transport = createTransport(`smtp://${LOOPBACK_HOST}:${ports.smtp}`);
  await transport.sendMail({ from: 'halqa@example.com', to: address, subject, text });
  expect(await readLastMail(ports, address)).toEqual({ subject, text });
});

test('an address that got no mail has none', async () => {
  expect(await readLastMail(ports, createUniqueEmail())).toBeNull();
});
