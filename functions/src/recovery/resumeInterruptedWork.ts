import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { finishStaleDeletions } from '../accounts/deleteAccountData';
import { deliverStaleMessages } from '../push/deliverStaleMessages';
import { region } from '../settings';

/** Twice the default timeout of a function, so that the run that began the work has ended. */
const STALE_AGE_MS = 120_000;

/** Finishes the work of callables that stopped after a commit. Triggers are retried instead. */
export const resumeInterruptedWork = onSchedule(
  { schedule: 'every 5 minutes', region, timeoutSeconds: 240 },
  async () => {
    const cutoffTime = Timestamp.fromMillis(Date.now() - STALE_AGE_MS);
    await deliverStaleMessages(cutoffTime);
    await finishStaleDeletions(cutoffTime);
  },
);
