import type { Unit } from '../features/groups/group';
import { upsertUnits } from '../features/groups/unitRevisions';
import type { LiveCache } from './liveCache';

export const MY_OPEN_UNITS_KEY = 'myOpenUnits';

export function getUnitsKey(groupId: string): string {
  return `groups/${groupId}/units`;
}

/** Applies a callable's response at once, since its snapshot can arrive later. */
export async function cacheChangedUnits(cache: LiveCache, changedUnits: Unit[]): Promise<void> {
  const groupId = changedUnits[0]?.groupId;
  if (!groupId) return;
  await Promise.all(
    [getUnitsKey(groupId), MY_OPEN_UNITS_KEY].map(key =>
      cache.update<Unit[]>(key, units => upsertUnits(units, changedUnits)),
    ),
  );
}
