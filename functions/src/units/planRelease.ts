import type { UnitDocument } from '../database/documents';
import { createFreeUnit } from './unitDocuments';

/**
 * Returns what replaces a released `unit`. With `keepPagesRead` it must be unfinished, and its
 * read pages stay done.
 */
export function planRelease(unit: UnitDocument, keepPagesRead: boolean): UnitDocument[] {
  if (!keepPagesRead || unit.pagesRead === 0) return [createFreeUnit(unit.groupId, unit)];
  const firstUnreadPage = unit.startPage + unit.pagesRead;
  return [
    { ...unit, endPage: firstUnreadPage - 1, status: 'done' },
    createFreeUnit(unit.groupId, { ...unit, startPage: firstUnreadPage }),
  ];
}
