import type { Unit } from './group';

export type PageRange = Pick<Unit, 'startPage' | 'endPage'>;

/** A relative change (+1, undo) or an absolute value (typed number, "finished"). */
export type PageChange = { pageDelta: number } | { pagesRead: number };

export function countPages(range: PageRange): number {
  return range.endPage - range.startPage + 1;
}

/** Returns the held `unit` after `change`, with `pagesRead` clamped and `status` updated. */
export function applyPageChange<T extends PageRange & Pick<Unit, 'pagesRead' | 'status'>>(
  unit: T,
  change: PageChange,
): T {
  const pageCount = countPages(unit);
  const requested = 'pageDelta' in change ? unit.pagesRead + change.pageDelta : change.pagesRead;
  const pagesRead = Math.min(Math.max(requested, 0), pageCount);
  return { ...unit, pagesRead, status: pagesRead === pageCount ? 'done' : 'taken' };
}

/** Rounds down, so 100 means that every page is read. */
export function calculatePercent(progress: { pagesRead: number; totalPages: number }): number {
  return Math.floor((progress.pagesRead * 100) / progress.totalPages);
}
