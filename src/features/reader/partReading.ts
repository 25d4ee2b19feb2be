import type { Unit } from '../groups/group';
import { getPageOfVerse, getPageVerseRange, isSameVerse, type VerseKey } from '../quran/verses';
import type { ReaderMode } from './position';

type PartProgress = Pick<Unit, 'startPage' | 'endPage' | 'pagesRead'>;

/** The reader's route parameters. `openingVerse` defaults to the first of the next unread page. */
export type PartParams = { groupId: string; unitId: string; openingVerse?: VerseKey };

/** What the reader offers on the page in view. */
export type PartAction =
  /** `pageCount` is more than 1 if the user turned past pages without logging them. */
  | { type: 'log'; pageCount: number }
  /** Text mode shows one surah, and the page goes on in the next. */
  | { type: 'nextSurah'; verse: VerseKey }
  | { type: 'return'; page: number }
  | { type: 'finished' };

export function isPartParams(params: object | undefined): params is PartParams {
  return params !== undefined && 'unitId' in params;
}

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

/** In text mode, a page that the user has only just reached, or that spans surahs, is not logged early. */
export function getPartAction(
  part: PartProgress,
  verseInView: VerseKey,
  mode: ReaderMode,
): PartAction {
  const page = getPageOfVerse(verseInView);
  const firstUnreadPage = part.startPage + part.pagesRead;
  if (firstUnreadPage > part.endPage) return { type: 'finished' };
  if (page < firstUnreadPage || page > part.endPage)
    return { type: 'return', page: firstUnreadPage };

  const passedPageCount = page - firstUnreadPage;
  if (mode === 'text') {
    const { first, last } = getPageVerseRange(page);
    if (passedPageCount > 0 && isSameVerse(verseInView, first)) {
      return { type: 'log', pageCount: passedPageCount };
    }
    if (last.surah > verseInView.surah) {
      return { type: 'nextSurah', verse: { surah: verseInView.surah + 1, verse: 1 } };
    }
  }
  return { type: 'log', pageCount: passedPageCount + 1 };
}
