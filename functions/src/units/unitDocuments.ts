import { Timestamp } from 'firebase-admin/firestore';
import type { Unit } from '../../../src/features/groups/group';
import type { UnitRange } from '../../../src/features/groups/planUnits';
import type { PageRange } from '../../../src/features/groups/unitProgress';
import type { Caller } from '../callables/createCallable';
import type { UnitDocument } from '../database/documents';

/** A unit's id is its first page, so the first part of a split keeps the id. */
export function getUnitId(range: PageRange): string {
  return String(range.startPage);
}

export function createFreeUnit(groupId: string, range: UnitRange): UnitDocument {
  return {
    groupId,
    index: range.index,
    startPage: range.startPage,
    endPage: range.endPage,
    holderId: null,
    holderName: null,
    guestName: null,
    pagesRead: 0,
    status: 'free',
    revision: 0,
    recentOperationIds: [],
    updatedAt: Timestamp.now(),
  };
}

export function createTakenUnit(
  groupId: string,
  range: UnitRange,
  holder: Caller,
  guestName: string | null = null,
): UnitDocument {
  return {
    ...createFreeUnit(groupId, range),
    status: 'taken',
    holderId: holder.userId,
    holderName: holder.displayName,
    guestName,
  };
}

/** Returns the form of `unit` that callables respond with. */
export function toUnit(unit: UnitDocument): Unit {
  return { ...unit, id: getUnitId(unit), updatedAt: unit.updatedAt.toMillis() };
}
