import type { Unit } from '../groups/group';

type PartProgress = Pick<Unit, 'startPage' | 'endPage' | 'pagesRead'>;

/** What the reader offers on the page in view. */
export type PartAction =
  /** `pageCount` is more than 1 if the user turned past pages without logging them. */
  { type: 'log'; pageCount: number } | { type: 'return'; page: number } | { type: 'finished' };

/** Returns the first unread page, or the last page of a finished part. */
export function getResumePage({ startPage, endPage, pagesRead }: PartProgress): number {
  return Math.min(startPage + pagesRead, endPage);
}

export function isPageInPart({ startPage, endPage }: PartProgress, page: number): boolean {
  return startPage <= page && page <= endPage;
}

export function isLastLoggedPage({ startPage, pagesRead }: PartProgress, page: number): boolean {
  return pagesRead > 0 && page === startPage + pagesRead - 1;
}

export function getPartAction(part: PartProgress, page: number): PartAction {
  const firstUnreadPage = part.startPage + part.pagesRead;
  if (firstUnreadPage > part.endPage) return { type: 'finished' };
  return firstUnreadPage <= page && page <= part.endPage
    ? { type: 'log', pageCount: page - firstUnreadPage + 1 }
    : { type: 'return', page: firstUnreadPage };
}
