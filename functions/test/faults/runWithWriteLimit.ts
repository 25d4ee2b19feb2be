import { AsyncLocalStorage } from 'node:async_hooks';
import { WriteBatch } from 'firebase-admin/firestore';
import { createTransport, type Transporter } from 'nodemailer';
import { auth } from '../../../dev/testing/admin';

type Run = { writeCount: number; maxWriteCount: number };

const currentRun = new AsyncLocalStorage<Run>();

class StoppedError extends Error {}

/** Makes `target[methodName]` count against the limit of the run that calls it. */
function limitCalls<Name extends string>(
  target: Record<Name, (...parameters: never[]) => Promise<unknown>>,
  methodName: Name,
): void {
  const original = target[methodName];
  target[methodName] = function (this: unknown, ...parameters) {
    const run = currentRun.getStore();
    if (run && run.writeCount++ >= run.maxWriteCount) return Promise.reject(new StoppedError());
    return original.apply(this, parameters);
  };
}

// Every Firestore write, also that of a single document, ends in WriteBatch.commit.
limitCalls(WriteBatch.prototype, 'commit');
for (const name of ['createUser', 'updateUser', 'revokeRefreshTokens', 'deleteUser'] as const) {
  limitCalls(auth, name);
}
limitCalls(Object.getPrototypeOf(createTransport({})) as Transporter, 'sendMail');

/**
 * Runs `operation` like a function instance that stops after `maxWriteCount` writes: every later
 * write or mail fails. Returns the number of writes that it attempted.
 */
export async function runWithWriteLimit(
  operation: () => Promise<unknown>,
  maxWriteCount = Infinity,
): Promise<number> {
  const run = { writeCount: 0, maxWriteCount };
  await currentRun.run(run, operation).catch((error: unknown) => {
    if (!(error instanceof StoppedError)) throw error;
  });
  return run.writeCount;
}
