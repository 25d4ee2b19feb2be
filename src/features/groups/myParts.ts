import { groupItems } from '../collections/groupItems';
import type { DisplayedUnit } from '../pageLog/pendingProgress';
import type { Group, Unit } from './group';
import { getUnitKey } from './unitRevisions';

export type MyPart = { group: Group; unit: DisplayedUnit };

/** The user's own units come before those of guests, which could otherwise fill Home. */
function compareUnits(a: Unit, b: Unit): number {
  return Number(!!a.guestName) - Number(!!b.guestName) || a.startPage - b.startPage;
}

/** A series' oldest round comes first, so starting a round moves no unfinished part down. */
function sortRoundsInSeries(groups: Group[]): Group[] {
  return [...groupItems(groups, group => group.seriesId).values()].flatMap(rounds =>
    rounds.sort((a, b) => a.roundNumber - b.roundNumber),
  );
}

/** Returns the open ones of `myUnits` and `finishedUnits`, with the series in the order of `groups`. */
export function listMyParts(
  groups: Group[],
  myUnits: DisplayedUnit[],
  finishedUnits: Unit[] = [],
): MyPart[] {
  const finishedKeys = new Set(finishedUnits.map(getUnitKey));
  const currentUnits = myUnits.filter(
    unit => unit.status === 'taken' || finishedKeys.has(getUnitKey(unit)),
  );
  const settledUnits = finishedUnits.map(unit => ({ ...unit, confirmed: undefined }));
  const unitsByKey = new Map(
    [...settledUnits, ...currentUnits].map(unit => [getUnitKey(unit), unit]),
  );
  const activeGroups = sortRoundsInSeries(groups.filter(group => group.status === 'active'));
  const unitsByGroup = new Map(activeGroups.map(group => [group.id, [] as DisplayedUnit[]]));
  for (const unit of [...unitsByKey.values()].sort(compareUnits)) {
    unitsByGroup.get(unit.groupId)?.push(unit);
  }
  return activeGroups.flatMap(
    group => unitsByGroup.get(group.id)?.map(unit => ({ group, unit })) ?? [],
  );
}
