import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import type { LogPagesInput } from '../groups/groupRequests';
import type { PageChange } from '../groups/unitProgress';
import { PAGE_COUNT } from '../quran/juzPages';

export const pageLogEntrySchema = z.object({
  operationId: z.string(),
  localDate: calendarDateSchema,
  /** Null for pages read outside a group. */
  unit: z
    .object({ groupId: z.string(), unitId: z.string(), endPage: z.int().optional() })
    .nullable(),
  /** The net change as the user saw it; negative after an undo. */
  pageCount: z.int(),
  /** The absolute count to set, after a typed number or "finished"; otherwise null. */
  pagesRead: z.int().nullable(),
  /** True for pages that the creator logs on behalf of a guest. */
  isForGuest: z.boolean().optional(),
});

export type PageLogEntry = z.infer<typeof pageLogEntrySchema>;
export type PageLog = Omit<PageLogEntry, 'operationId' | 'localDate'>;

export function createSoloLog(pageCount: number): PageLog {
  return { unit: null, pageCount, pagesRead: null };
}

/** Neither an undo nor a guest's pages make the log's date a reading date of the user. */
export function isOwnReading({ pageCount, isForGuest }: PageLog): boolean {
  return pageCount > 0 && !isForGuest;
}

export function getPageChange({ pageCount, pagesRead }: PageLog): PageChange {
  return pagesRead === null ? { pageDelta: pageCount } : { pagesRead };
}

export function toLogPagesInput(entry: PageLogEntry): LogPagesInput {
  const { operationId, localDate, unit } = entry;
  return unit
    ? { operationId, localDate, ...unit, ...getPageChange(entry) }
    : { operationId, localDate, pageDelta: Math.min(entry.pageCount, PAGE_COUNT) };
}

function hasSameUnit(a: PageLog, b: PageLog): boolean {
  return a.unit?.groupId === b.unit?.groupId && a.unit?.unitId === b.unit?.unitId;
}

function mergeEntries(earlier: PageLogEntry, later: PageLog): PageLogEntry {
  const pagesRead = earlier.pagesRead === null ? null : earlier.pagesRead + later.pageCount;
  return {
    ...earlier,
    pageCount: earlier.pageCount + later.pageCount,
    pagesRead: later.pagesRead ?? pagesRead,
  };
}

/** Merges `entry` into its unit's last entry if that has the same date and is not in `sentIds`. */
export function appendEntry(
  entries: PageLogEntry[],
  entry: PageLogEntry,
  sentIds: ReadonlySet<string>,
): PageLogEntry[] {
  const last = entries.filter(other => hasSameUnit(other, entry)).at(-1);
  if (!last || last.localDate !== entry.localDate || sentIds.has(last.operationId)) {
    return [...entries, entry];
  }
  const merged = mergeEntries(last, entry);
  return merged.pageCount === 0
    ? entries.filter(other => other !== last)
    : entries.map(other => (other === last ? merged : other));
}

/** Drops a refused entry. Pages read for a unit are queued again without it, so the day counts. */
export function replaceRefusedEntry(
  entries: PageLogEntry[],
  refused: PageLogEntry,
): PageLogEntry[] {
  const remaining = entries.filter(entry => entry !== refused);
  if (!refused.unit || !isOwnReading(refused)) return remaining;
  const operationId = `${refused.operationId}-solo`;
  return [{ ...refused, ...createSoloLog(refused.pageCount), operationId }, ...remaining];
}
