import { requestEmailCodeSchema } from '../../../src/features/accounts/emailCode';
import { createPublicCallable } from '../callables/createCallable';
import { smtpUrl } from '../settings';
import { sendEmailCode } from './sendEmailCode';

export const requestEmailCode = createPublicCallable(
  requestEmailCodeSchema,
  ({ email, language }) => sendEmailCode(email, language),
  { secrets: [smtpUrl] },
);
