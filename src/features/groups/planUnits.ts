import { getJuzPages, JUZ_COUNT } from '../quran/juzPages';
import type { Group, GroupType, SplitMode, Unit } from './group';
import { countPages, type PageRange } from './unitProgress';

export const JAWSHAN_SECTION_COUNT = 100;
/** Juz 30 is the longest. */
export const MAX_JUZ_PAGE_COUNT = countPages(getJuzPages(JUZ_COUNT));
export const MAX_PAGES_PER_UNIT = 20;
export const DEFAULT_PAGES_PER_UNIT = 5;

export type UnitRange = Pick<Unit, 'index' | 'startPage' | 'endPage'>;

/** Returns one range per juz, or per section for a Jawshan group. */
export function listIndexRanges(type: GroupType): UnitRange[] {
  const length = type === 'quran' ? JUZ_COUNT : JAWSHAN_SECTION_COUNT;
  return Array.from({ length }, (_, offset) => {
    const index = offset + 1;
    return {
      index,
      ...(type === 'quran' ? getJuzPages(index) : { startPage: index, endPage: index }),
    };
  });
}

/** Splits `range` into ranges of `pageCount` pages; the last one holds the remaining pages. */
function splitRange(range: PageRange, pageCount: number): PageRange[] {
  const ranges: PageRange[] = [];
  for (let startPage = range.startPage; startPage <= range.endPage; startPage += pageCount) {
    ranges.push({ startPage, endPage: Math.min(startPage + pageCount - 1, range.endPage) });
  }
  return ranges;
}

/** Returns the units of a new group, in reading order. */
export function planUnits(options: {
  type: GroupType;
  splitMode: SplitMode;
  pagesPerUnit?: number;
}): UnitRange[] {
  const { type, splitMode, pagesPerUnit = DEFAULT_PAGES_PER_UNIT } = options;
  const indexRanges = listIndexRanges(type);
  if (type === 'jawshan' || splitMode === 'juz') return indexRanges;
  return indexRanges.flatMap(juz =>
    splitRange(juz, pagesPerUnit).map(range => ({ index: juz.index, ...range })),
  );
}

export function isWholeJuz(range: UnitRange): boolean {
  return countPages(range) === countPages(getJuzPages(range.index));
}

/** A preview has no `unitCount`, and is then judged by its split mode alone. */
export type GroupShape = Pick<Group, 'type' | 'splitMode'> & Partial<Pick<Group, 'unitCount'>>;

export function hasWholeJuzUnits({ type, splitMode, unitCount = JUZ_COUNT }: GroupShape): boolean {
  return type === 'quran' && splitMode === 'juz' && unitCount === JUZ_COUNT;
}
