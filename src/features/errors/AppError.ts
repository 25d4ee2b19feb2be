/** Failures that a later retry can resolve without any change to the request. */
const TRANSIENT_REASONS = [
  'offline',
  'timeout',
  'unavailable',
  'rateLimited',
  'signedOut',
  'unknown',
] as const;

const REFUSAL_REASONS = [
  'invalidInput',
  'permissionDenied',
  'storageFailed',
  'pageLogsDamaged',
  'contentUnavailable',
  // Accounts
  'emailInvalid',
  'emailInUse',
  'passwordRequired',
  'passwordTooShort',
  'passwordTooLong',
  'wrongCredentials',
  'accountDisabled',
  'nameRequired',
  'nameTooLong',
  'profileMissing',
  'emailCodeFormat',
  'emailCodeWrong',
  'emailCodeExpired',
  'emailCodeMinuteLimit',
  'emailCodeHourLimit',
  'emailCodeDayLimit',
  'emailCodeNetworkLimit',
  // Groups
  'titleRequired',
  'titleTooLong',
  'descriptionTooLong',
  'dueDateInPast',
  'inviteCodeFormat',
  'inviteCodeNotFound',
  'inviteCodeLimit',
  'groupNotFound',
  'groupFull',
  'groupCompleted',
  'groupNotCompleted',
  'activeGroupLimit',
  'newGroupLimit',
  'notMember',
  'targetNotMember',
  'notCreator',
  'banned',
  'notClosingHolder',
  'reminderLimit',
  // Units
  'unitNotFound',
  'alreadyTaken',
  'notHolder',
  'noFreeUnit',
  'invalidRange',
  'openUnitLimit',
] as const;

export type ErrorReason = (typeof TRANSIENT_REASONS)[number] | (typeof REFUSAL_REASONS)[number];

/** A failure that the app can explain. Callables send `reason` in `HttpsError.details`. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Operation failed with reason "${reason}".`, options);
    this.name = 'AppError';
  }
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return [...TRANSIENT_REASONS, ...REFUSAL_REASONS].some(reason => reason === value);
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'unknown';
}

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_REASONS.some(reason => reason === getErrorReason(error));
}
