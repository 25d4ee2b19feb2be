import { useMemo } from 'react';
import type { Group, Member, Series, Unit } from '../features/groups/group';
import { keepNewerUnits, upsertUnits } from '../features/groups/unitRevisions';
import { applyPendingLogs, type DisplayedUnit } from '../features/pageLog/pendingProgress';
import type { Observer, Unsubscribe } from '../services/subscription';
import { getUnitsKey, MY_OPEN_UNITS_KEY } from '../services/unitCache';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { usePageLogEntries } from './usePageLogEntries';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useMyGroups(): LiveQuery<Group[]> {
  const { groups } = useServices();
  const { userId } = useSession();
  return useLiveQuery<Group[]>('myGroups', observer => groups.watchMyGroups(userId, observer));
}

export function useGroup(groupId: string): LiveQuery<Group> {
  const { groups } = useServices();
  return useLiveQuery<Group>(`groups/${groupId}`, observer => groups.watchGroup(groupId, observer));
}

export function useSeries(seriesId: string): LiveQuery<Series | null> {
  const { groups } = useServices();
  return useLiveQuery<Series | null>(`series/${seriesId}`, observer =>
    groups.watchSeries(seriesId, observer),
  );
}

/** The first `memberLimit` members in order of joining. */
export function useMembers(groupId: string, memberLimit: number): LiveQuery<Member[]> {
  const { groups } = useServices();
  return useLiveQuery<Member[]>(`groups/${groupId}/members/${memberLimit}`, observer =>
    groups.watchMembers(groupId, memberLimit, observer),
  );
}

function useDisplayedUnits(
  key: string,
  watch: (observer: Observer<Unit[]>) => Unsubscribe,
): LiveQuery<DisplayedUnit[]> {
  const { userId } = useSession();
  const entries = usePageLogEntries();
  const query = useLiveQuery(key, watch, keepNewerUnits);
  const data = useMemo(
    () => query.data?.map(unit => applyPendingLogs(unit, entries, userId)),
    [query.data, entries, userId],
  );
  return { ...query, data };
}

/** A group's units in page order, with the user's queued pages applied. */
export function useUnits(groupId: string): LiveQuery<DisplayedUnit[]> {
  const { groups } = useServices();
  return useDisplayedUnits(getUnitsKey(groupId), observer => groups.watchUnits(groupId, observer));
}

/**
 * The user's open units in all groups, with queued pages applied. Filter by `status`: a unit that
 * was just finished stays until the next snapshot.
 */
export function useMyUnits(): LiveQuery<DisplayedUnit[]> {
  const { groups } = useServices();
  const { userId } = useSession();
  const query = useDisplayedUnits(MY_OPEN_UNITS_KEY, observer =>
    groups.watchMyOpenUnits(userId, observer),
  );
  // The cache also receives the units that the user's calls gave to other members.
  const data = useMemo(
    () => query.data?.filter(unit => unit.holderId === userId),
    [query.data, userId],
  );
  return { ...query, data };
}

export type GroupWithUnits = { group: Group; units: DisplayedUnit[] };

export function useGroupWithUnits(groupId: string): LiveQuery<GroupWithUnits> {
  const group = useGroup(groupId);
  const units = useUnits(groupId);
  return {
    data: group.data && units.data && { group: group.data, units: units.data },
    error: group.error ?? units.error,
    refetch: () => {
      group.refetch();
      units.refetch();
    },
  };
}

/**
 * A group with the units for which `isSelected` holds. Home's copy of the user's open units also
 * serves, because offline the phone may have no copy of the group's units, or an older one.
 */
export function useSelectedUnits(
  groupId: string,
  isSelected: (unit: Unit) => boolean,
): LiveQuery<GroupWithUnits> {
  const groupQuery = useGroup(groupId);
  const unitsQuery = useUnits(groupId);
  const myGroup = useMyGroups().data?.find(({ id }) => id === groupId);
  const myUnits = useMyUnits().data?.filter(unit => unit.groupId === groupId && isSelected(unit));
  const group = groupQuery.data ?? myGroup;
  const units = upsertUnits(unitsQuery.data?.filter(isSelected) ?? [], myUnits ?? []);
  const hasUnits = unitsQuery.data !== undefined || units.length > 0;
  return {
    data: group && hasUnits ? { group, units } : undefined,
    error: groupQuery.error ?? unitsQuery.error,
    refetch: () => {
      groupQuery.refetch();
      unitsQuery.refetch();
    },
  };
}
