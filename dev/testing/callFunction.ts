import type { ErrorReason } from '../../src/features/errors/AppError';
import { EMULATOR_REGION } from '../emulators/runDirectory';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../ports';
import { ports } from './admin';

type CallableResponse<Result> = {
  result: Result;
  error?: { status: string; details?: { reason?: ErrorReason } };
};

/** A callable's failure. `code` is spelled as in the client SDK, such as 'already-exists'. */
export class CallableError extends Error {
  constructor(
    name: string,
    readonly code: string,
    readonly reason: ErrorReason | undefined,
  ) {
    super(`Callable "${name}" failed with code "${code}" and reason "${reason}".`);
  }
}

/** Calls a callable on the Functions emulator; without an Authorization header the caller is signed out. */
export async function callFunction<Result = unknown>(
  name: string,
  input: unknown,
  headers?: Record<string, string>,
): Promise<Result> {
  const origin = `http://${LOOPBACK_HOST}:${ports.functions}`;
  const response = await fetch(`${origin}/${EMULATOR_PROJECT_ID}/${EMULATOR_REGION}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      Connection: 'close',
      ...headers,
    },
    body: JSON.stringify({ data: input }),
  });
  const { result, error } = (await response.json()) as CallableResponse<Result>;
  if (!error) return result;
  const code = error.status.toLowerCase().replace(/_/g, '-');
  throw new CallableError(name, code, error.details?.reason);
}
