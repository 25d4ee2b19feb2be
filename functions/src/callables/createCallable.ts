import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import { AppError, isErrorReason } from '../../../src/features/errors/AppError';
import { readDocuments } from '../database/readDocuments';
import { collections } from '../database/references';
import { region } from '../settings';
import { createHttpsError, toHttpsError } from './toHttpsError';

export type Caller = { userId: string; displayName: string };

type Callable<Output> = CallableFunction<unknown, Promise<Output>>;

function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const reason = result.error.issues.map(issue => issue.message).find(isErrorReason);
  throw createHttpsError('invalid-argument', reason ?? 'invalidInput');
}

export function requireUserId(request: CallableRequest): string {
  if (!request.auth) throw new AppError('signedOut');
  return request.auth.uid;
}

/** A callable that anyone may call. An AppError from `handle` reaches the app with its reason. */
export function createPublicCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handle: (input: Input, request: CallableRequest) => Promise<Output>,
  options?: Pick<CallableOptions, 'secrets'>,
): Callable<Output> {
  return onCall({ region, ...options }, async (request: CallableRequest<unknown>) => {
    try {
      return await handle(parseInput(schema, request.data), request);
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }
  });
}

/** A callable for a signed-in user whose profile exists and is not being deleted. */
export function createCallable<Input, Output>(
  schema: z.ZodType<Input>,
  handle: (input: Input, caller: Caller) => Promise<Output>,
): Callable<Output> {
  return createPublicCallable(schema, async (input, request) => {
    const userId = requireUserId(request);
    const [profile] = await readDocuments(collections.users().doc(userId));
    if (!profile || profile.data.isDeleting) throw new AppError('profileMissing');
    return handle(input, { userId, displayName: profile.data.displayName });
  });
}
