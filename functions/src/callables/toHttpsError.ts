import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { AppError, ErrorReason } from '../../../src/features/errors/AppError';

const REASONS_BY_CODE: [FunctionsErrorCode, ErrorReason[]][] = [
  ['unauthenticated', ['signedOut']],
  ['unavailable', ['unavailable']],
  ['already-exists', ['alreadyTaken']],
  ['not-found', ['groupNotFound', 'unitNotFound', 'inviteCodeNotFound']],
  ['permission-denied', ['notMember', 'notCreator', 'notHolder', 'notClosingHolder', 'banned']],
  [
    'resource-exhausted',
    [
      'rateLimited',
      'emailCodeMinuteLimit',
      'emailCodeHourLimit',
      'emailCodeDayLimit',
      'emailCodeNetworkLimit',
      'groupFull',
      'activeGroupLimit',
      'newGroupLimit',
      'inviteCodeLimit',
      'reminderLimit',
      'openUnitLimit',
    ],
  ],
];

export function createHttpsError(code: FunctionsErrorCode, reason: ErrorReason): HttpsError {
  return new HttpsError(code, `Request refused with reason "${reason}".`, { reason });
}

export function toHttpsError({ reason }: AppError): HttpsError {
  const entry = REASONS_BY_CODE.find(([, reasons]) => reasons.includes(reason));
  return createHttpsError(entry?.[0] ?? 'failed-precondition', reason);
}
