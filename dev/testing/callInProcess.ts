import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import * as functions from '../../functions/src/index';
import { CallableError } from './callFunction';

export type FunctionName = keyof typeof functions;

type Refusal = { code: string; details?: { reason: CallableError['reason'] } };

/**
 * Like `TestUser.call`, but runs the handler in this process; a null `caller` is signed out. The
 * Functions emulator starts a process for each concurrent call, which makes a burst over HTTP slow.
 */
export async function callInProcess<Result = unknown>(
  caller: { userId: string } | null,
  name: FunctionName,
  input: unknown,
): Promise<Result> {
  const callable = functions[name] as CallableFunction<unknown, Promise<Result>>;
  const request = { auth: caller ? { uid: caller.userId } : undefined, data: input };
  try {
    return await callable.run(request as CallableRequest);
  } catch (error) {
    const { code, details } = error as Refusal;
    throw details?.reason ? new CallableError(name, code, details.reason) : error;
  }
}
