import type { DisplayedUnit } from '../pageLog/pendingProgress';
import type { Group, Unit, UnitStatus } from './group';
import { groupItems } from '../collections/groupItems';
import { listIndexRanges } from './planUnits';
import { countPages } from './unitProgress';

/** The state of one juz or section, over all of its units. */
export type IndexProgress = {
  index: number;
  status: UnitStatus;
  fraction: number;
  readerNames: string[];
  /** The user holds an unfinished unit of it. */
  isMine: boolean;
  isPending: boolean;
};

/** The person who reads `unit`; null if it is free or its reader deleted their account. */
export function getReaderName(unit: Unit): string | null {
  return unit.guestName ?? unit.holderName;
}

/** Whether `userId` has yet to finish `unit`, and reads it for themselves rather than for a guest. */
export function isOwnOpenUnit(unit: Unit, userId: string): boolean {
  return unit.holderId === userId && unit.guestName === null && unit.status === 'taken';
}

export function sumPagesRead(units: Unit[]): number {
  return units.reduce((sum, unit) => sum + unit.pagesRead, 0);
}

export function sumPageCounts(units: Unit[]): number {
  return units.reduce((sum, unit) => sum + countPages(unit), 0);
}

export function countReaders(units: Unit[]): number {
  return new Set(units.map(unit => unit.guestName ?? unit.holderId)).size;
}

/** A juz with a free range shows as free, so that members can find it, unless it is the user's. */
function getIndexStatus(units: Unit[], isMine: boolean): UnitStatus {
  if (units.every(unit => unit.status === 'done')) return 'done';
  return !isMine && units.some(unit => unit.status === 'free') ? 'free' : 'taken';
}

function summarizeIndex(index: number, units: DisplayedUnit[], userId: string): IndexProgress {
  const isMine = units.some(unit => isOwnOpenUnit(unit, userId));
  return {
    index,
    status: getIndexStatus(units, isMine),
    fraction: sumPagesRead(units) / sumPageCounts(units),
    readerNames: [...new Set(units.flatMap(unit => getReaderName(unit) ?? []))],
    isMine,
    isPending: units.some(unit => unit.confirmed),
  };
}

/** `units` are in page order. */
export function summarizeIndexes(units: DisplayedUnit[], userId: string): IndexProgress[] {
  return [...groupItems(units, unit => unit.index)].map(([index, indexUnits]) =>
    summarizeIndex(index, indexUnits, userId),
  );
}

/** The fraction read of each juz or section, from the group's counters alone. */
export function listIndexFractions(
  group: Pick<Group, 'type' | 'pagesReadByIndex'>,
): { fraction: number }[] {
  return listIndexRanges(group.type).map(range => ({
    fraction: (group.pagesReadByIndex[range.index] ?? 0) / countPages(range),
  }));
}
