import type { Group, Unit } from '../groups/group';
import { applyPageChange, type PageChange } from '../groups/unitProgress';
import { getPageChange, type PageLog, type PageLogEntry } from './pageLogEntries';

/** A unit as its holder sees it. `confirmed` is set while the server lacks some of their taps. */
export type DisplayedUnit = Unit & { confirmed?: Pick<Unit, 'pagesRead' | 'status'> };

/** Applies the queued entries that `unit` does not include yet. */
export function applyPendingLogs(
  unit: Unit,
  entries: PageLogEntry[],
  userId: string,
): DisplayedUnit {
  if (unit.holderId !== userId) return unit;
  const pendingEntries = entries.filter(
    entry =>
      entry.unit?.groupId === unit.groupId &&
      entry.unit.unitId === unit.id &&
      !unit.recentOperationIds.includes(entry.operationId),
  );
  if (pendingEntries.length === 0) return unit;
  return {
    ...pendingEntries.map(getPageChange).reduce(applyPageChange, unit),
    confirmed: { pagesRead: unit.pagesRead, status: unit.status },
  };
}

/** Returns the log for `change` on the displayed `unit`, or null if it changes nothing. */
export function createUnitLog(unit: Unit, change: PageChange): PageLog | null {
  const { pagesRead } = applyPageChange(unit, change);
  if (pagesRead === unit.pagesRead) return null;
  return {
    unit: { groupId: unit.groupId, unitId: unit.id, endPage: unit.endPage },
    pageCount: pagesRead - unit.pagesRead,
    pagesRead: 'pagesRead' in change ? pagesRead : null,
    isForGuest: !!unit.guestName,
  };
}

/** Whether every other unit of `group` is done, counting those that the user's queue finishes. */
export function isLastOpenUnit(
  group: Pick<Group, 'unitCount' | 'doneUnitCount'>,
  unit: DisplayedUnit,
  myUnits: DisplayedUnit[],
): boolean {
  const isOpenOnServer = (other: DisplayedUnit): boolean =>
    (other.confirmed ?? other).status !== 'done';
  const finishedInQueue = myUnits.filter(
    other =>
      other.groupId === unit.groupId &&
      other.id !== unit.id &&
      other.status === 'done' &&
      isOpenOnServer(other),
  );
  const openCount = group.unitCount - group.doneUnitCount - finishedInQueue.length;
  return openCount <= (isOpenOnServer(unit) ? 1 : 0);
}
