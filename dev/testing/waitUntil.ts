import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls until `isMet` returns true, such as for the effect of a trigger. */
export async function waitUntil(
  isMet: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`Not met within ${timeoutMs} ms: ${String(isMet)}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
