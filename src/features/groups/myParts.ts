import type { DisplayedUnit } from '../pageLog/pendingProgress';
import type { Group, Unit } from './group';
import { getUnitKey } from './unitRevisions';

export type MyPart = { group: Group; unit: DisplayedUnit };

/** Returns the open ones of `myUnits` and `finishedUnits`, in the order of `groups`, then by page. */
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
  const units = [...unitsByKey.values()].sort((a, b) => a.startPage - b.startPage);
  return groups
    .filter(group => group.status === 'active')
    .flatMap(group =>
      units.filter(unit => unit.groupId === group.id).map(unit => ({ group, unit })),
    );
}
