import {
  JUZ_FIRST_VERSE_INDEXES,
  PAGE_FIRST_VERSE_INDEXES,
  SAJDA_VERSE_INDEXES,
  SURAH_VERSE_COUNTS,
} from './quranDivisions';

export const SURAH_COUNT = 114;
export const VERSE_COUNT = 6236;

/** 1-based surah and verse numbers. */
export type VerseKey = { surah: number; verse: number };
/** Both ends are inclusive. */
export type VerseRange = { first: VerseKey; last: VerseKey };

export const SURAH_NUMBERS: readonly number[] = SURAH_VERSE_COUNTS.map((_, index) => index + 1);

const SURAH_FIRST_VERSE_INDEXES: number[] = [];
SURAH_VERSE_COUNTS.reduce((firstIndex, verseCount) => {
  SURAH_FIRST_VERSE_INDEXES.push(firstIndex);
  return firstIndex + verseCount;
}, 0);

/** Returns the entry for a 1-based `number`; throws a RangeError that names `parameterName`. */
export function getNumberedEntry<Entry>(
  table: readonly Entry[],
  number: number,
  parameterName: string,
): Entry {
  const entry = table[number - 1];
  if (entry === undefined) {
    throw new RangeError(`${parameterName} must be from 1 to ${table.length}, got ${number}.`);
  }
  return entry;
}

/** Returns the 1-based number of the division that contains `verseIndex`, by binary search. */
function findDivision(firstVerseIndexes: readonly number[], verseIndex: number): number {
  let low = 0;
  let high = firstVerseIndexes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((firstVerseIndexes[middle] ?? VERSE_COUNT) <= verseIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function getDivisionRange(
  firstVerseIndexes: readonly number[],
  number: number,
  parameterName: string,
): VerseRange {
  return {
    first: getVerseAtIndex(getNumberedEntry(firstVerseIndexes, number, parameterName)),
    last: getVerseAtIndex((firstVerseIndexes[number] ?? VERSE_COUNT) - 1),
  };
}

export function getVerseCount(surah: number): number {
  return getNumberedEntry(SURAH_VERSE_COUNTS, surah, 'surah');
}

export function isValidVerse({ surah, verse }: VerseKey): boolean {
  return Number.isInteger(verse) && verse >= 1 && verse <= (SURAH_VERSE_COUNTS[surah - 1] ?? 0);
}

/** Returns "2:255". */
export function formatVerseKey({ surah, verse }: VerseKey): string {
  return `${surah}:${verse}`;
}

/** Returns the 0-based position of the verse in the whole Quran. */
export function getVerseIndex(key: VerseKey): number {
  if (!isValidVerse(key)) {
    throw new RangeError(`Verse ${formatVerseKey(key)} does not exist.`);
  }
  return getNumberedEntry(SURAH_FIRST_VERSE_INDEXES, key.surah, 'surah') + key.verse - 1;
}

export function getVerseAtIndex(verseIndex: number): VerseKey {
  if (!Number.isInteger(verseIndex) || verseIndex < 0 || verseIndex >= VERSE_COUNT) {
    throw new RangeError(`verseIndex must be from 0 to ${VERSE_COUNT - 1}, got ${verseIndex}.`);
  }
  const surah = findDivision(SURAH_FIRST_VERSE_INDEXES, verseIndex);
  return { surah, verse: verseIndex - getVerseIndex({ surah, verse: 1 }) + 1 };
}

export function getPageOfVerse(key: VerseKey): number {
  return findDivision(PAGE_FIRST_VERSE_INDEXES, getVerseIndex(key));
}

/** Returns the verses of `page`, or of the pages from `page` to `endPage`. */
export function getPageVerseRange(page: number, endPage: number = page): VerseRange {
  return {
    first: getDivisionRange(PAGE_FIRST_VERSE_INDEXES, page, 'page').first,
    last: getDivisionRange(PAGE_FIRST_VERSE_INDEXES, endPage, 'endPage').last,
  };
}

/** Follows the juz marks, four of which are inside a page. A group's unit follows the pages. */
export function getJuzVerseRange(juz: number): VerseRange {
  return getDivisionRange(JUZ_FIRST_VERSE_INDEXES, juz, 'juz');
}

export function isSajdaVerse(key: VerseKey): boolean {
  return SAJDA_VERSE_INDEXES.includes(getVerseIndex(key));
}

export function isSameVerse(left: VerseKey, right: VerseKey): boolean {
  return left.surah === right.surah && left.verse === right.verse;
}
