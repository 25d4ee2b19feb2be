import { z } from 'zod';
import type { BadgeCode } from '../features/habits/badges';
import { createPersistedStore } from './createPersistedStore';

export const useCelebratedBadgesStore = createPersistedStore(
  { key: 'celebratedBadges', version: 1, schema: z.object({ codes: z.array(z.string()) }) },
  { codes: [] },
);

export function markBadgeCelebrated(code: BadgeCode): void {
  useCelebratedBadgesStore.setState(({ codes }) => ({ codes: [...codes, code] }));
}
