import { z } from 'zod';
import { normalizeDigits } from '../text/normalizeDigits';
import { emailSchema } from './credentials';
import { languageSchema } from './profile';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_INTERVAL_MS = 60_000;

const UNBROKEN_CODE = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

/** Accepts a code typed with separators, or copied with the mail's text, which has other digits. */
function extractEmailCode(input: string): string {
  const text = normalizeDigits(input);
  return UNBROKEN_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '');
}

export const emailCodeSchema = z
  .string()
  .overwrite(extractEmailCode)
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
