import type { FirebaseError } from 'firebase/app';
import { AppError, isErrorReason, type ErrorReason } from '../../features/errors/AppError';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * A callable's refusal always has `details.reason`. Any other callable failure comes from the
 * infrastructure, so it maps to a transient reason and queued pages are kept.
 */
const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'emailInvalid',
  'auth/network-request-failed': 'unavailable',
  'auth/requires-recent-login': 'signedOut',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-token-expired': 'signedOut',
  'auth/weak-password': 'passwordTooShort',
  'auth/wrong-password': 'wrongCredentials',
  'functions/deadline-exceeded': 'timeout',
  'functions/internal': 'unavailable',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unauthenticated': 'signedOut',
  'functions/unavailable': 'unavailable',
  'permission-denied': 'permissionDenied',
  'resource-exhausted': 'rateLimited',
  unauthenticated: 'signedOut',
  unavailable: 'unavailable',
};

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code, details } = error as FirebaseError & { details?: { reason?: unknown } };
  const reason = isErrorReason(details?.reason) ? details.reason : REASONS_BY_CODE[code];
  return new AppError(reason ?? 'unknown', { cause: error });
}

/** Awaits a Firebase request with a timeout, and converts its failure to an AppError. */
export function awaitRequest<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('timeout')), REQUEST_TIMEOUT_MS);
    request.then(resolve, error => reject(toAppError(error))).finally(() => clearTimeout(timer));
  });
}
