import type { CallableFunction } from 'firebase-functions/https';
import * as functions from '../../functions/src/index';
import { CallableError } from './callFunction';
import { runCallable } from './runCallable';

type Refusal = { code: string; details?: { reason: CallableError['reason'] } };

/** Like `TestUser.call`, but runs the handler in this process, which is faster than over HTTP. */
export async function callInProcess<Result = unknown>(
  { userId }: { userId: string },
  name: keyof typeof functions,
  input: unknown,
): Promise<Result> {
  const callable = functions[name] as CallableFunction<unknown, Promise<Result>>;
  try {
    return await runCallable(callable, userId, input);
  } catch (error) {
    const { code, details } = error as Refusal;
    throw details?.reason ? new CallableError(name, code, details.reason) : error;
  }
}
