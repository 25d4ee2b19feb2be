import { z } from 'zod';
import { normalizeDigits } from '../text/normalizeDigits';
import { displayNameSchema } from './profile';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** A valid address is ASCII, so each replacement repairs an input that would be refused. */
function normalizeEmail(text: string): string {
  return (
    normalizeDigits(text)
      // An address copied from a contact or a chat carries invisible format characters.
      .replace(/[\s\p{Cf}]/gu, '')
      // A Turkish keyboard has ı on the key of i, and capitalizes i as İ.
      .replace(/[ıİ]/g, 'i')
      .replace(/。/g, '.')
      // Two spaces on a phone's keyboard type a full stop.
      .replace(/\.$/, '')
      .toLowerCase()
  );
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254, 'emailInvalid')
  .regex(z.regexes.email, 'emailInvalid');

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'passwordTooLong');

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'passwordRequired'),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export type Credentials = z.infer<typeof signInSchema>;
