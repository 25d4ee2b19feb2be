import { z } from 'zod';
import { normalizeDigits } from '../text/normalizeDigits';
import { emailSchema } from './credentials';
import { languageSchema } from './profile';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_INTERVAL_MS = 60_000;

/** Keeps only the digits, so that a code typed with spaces or copied with its sentence is accepted. */
export const emailCodeSchema = z
  .string()
  .overwrite(text => normalizeDigits(text).replace(/\D/g, ''))
  .length(EMAIL_CODE_LENGTH, 'emailCodeFormat');

export const requestEmailCodeSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});

export const verifyEmailCodeSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export type RequestEmailCodeInput = z.input<typeof requestEmailCodeSchema>;
export type VerifyEmailCodeInput = z.input<typeof verifyEmailCodeSchema>;

export type VerifiedEmailCode = {
  /** For signInWithCustomToken. */
  token: string;
  /** True if the account had a password that was set before anyone had proved the address. */
  isPasswordRevoked: boolean;
};
