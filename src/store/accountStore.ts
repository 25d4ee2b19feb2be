import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const schema = z.object({
  account: z.object({ userId: z.string(), email: z.string() }).nullable(),
});

/**
 * The last account that Auth reported. Auth asks its server before its first report, which takes
 * up to a minute on a stalled connection, so the app starts with this account instead of waiting.
 */
export const useAccountStore = createPersistedStore(
  { key: 'account', version: 1, schema },
  { account: null },
);
