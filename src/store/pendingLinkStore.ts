import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** The path of a link that waits for a signed-in user. It survives a restart during sign-up. */
export const usePendingLinkStore = createPersistedStore(
  { key: 'pendingLink', version: 1, schema: z.object({ path: z.string().nullable() }) },
  { path: null },
);
