import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import './admin';

/**
 * Runs a callable's handler in this process as `userId`, against the emulators. The Functions
 * emulator starts a process for each concurrent call, which makes a burst over HTTP slow.
 */
export function runCallable<Result>(
  callable: CallableFunction<unknown, Promise<Result>>,
  userId: string,
  input: unknown,
): Promise<Result> {
  return callable.run({ auth: { uid: userId }, data: input } as CallableRequest);
}
