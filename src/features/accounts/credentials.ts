import { z } from 'zod';
import { displayNameSchema } from './profile';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(/[\s\u200e\u200f]/g, ''))
  // Lower-casing İ, which a Turkish keyboard types at the start of a field, adds a combining dot.
  .overwrite(text => text.replace(/İ/g, 'i').toLowerCase())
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
