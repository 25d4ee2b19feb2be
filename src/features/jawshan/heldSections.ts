import type { Group } from '../groups/group';
import { listMyParts, type MyPart } from '../groups/myParts';
import type { DisplayedUnit } from '../pageLog/pendingProgress';

/** Returns the unread sections that the user holds in active Jawshan groups, except a guest's. */
export function listHeldSections(groups: Group[], myUnits: DisplayedUnit[]): MyPart[] {
  return listMyParts(groups, myUnits).filter(
    ({ group, unit }) => group.type === 'jawshan' && !unit.guestName,
  );
}

/** Returns the one part that a reading of `section` counts for, preferring that of `groupId`. */
export function findHeldSection(
  heldSections: MyPart[],
  section: number,
  groupId?: string,
): MyPart | undefined {
  const parts = heldSections.filter(({ unit }) => unit.index === section);
  return parts.find(({ group }) => group.id === groupId) ?? parts[0];
}
