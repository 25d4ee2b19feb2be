import { requestEmailCodeSchema } from '../../../src/features/accounts/emailCode';
import { createPublicCallable } from '../callables/createCallable';
import { getNetworkId } from '../limits/getNetworkId';
import { smtpUrl } from '../settings';
import { sendEmailCode } from './sendEmailCode';

export const requestEmailCode = createPublicCallable(
  requestEmailCodeSchema,
  ({ email, language }, { rawRequest }) =>
    sendEmailCode(email, language, getNetworkId(rawRequest.get('X-Forwarded-For'))),
  { secrets: [smtpUrl] },
);
