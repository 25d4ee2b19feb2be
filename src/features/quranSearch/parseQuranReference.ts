import { JUZ_COUNT, PAGE_COUNT } from '../quran/juzPages';
import {
  getJuzVerseRange,
  getPageVerseRange,
  getVerseCount,
  SURAH_COUNT,
  type VerseKey,
} from '../quran/verses';
import { type QueryTokens, tokenizeQuery } from './queryTokens';
import type { NameIndex } from './surahNameIndex';
import { findNamedVerses, resolveSurahName, searchSurahNames } from './surahNameSearch';

export type QuranReference =
  | { type: 'verse'; surah: number; verse: number }
  | { type: 'surah'; surah: number }
  | { type: 'page'; page: number }
  | { type: 'juz'; juz: number };

/** The data for a message such as "Al-Baqarah has verses 1 to 286". Every range starts at 1. */
export type RangeProblem =
  { type: 'verse'; surah: number; max: number } | { type: 'surah' | 'page' | 'juz'; max: number };

/** `problems` is empty unless `matches` is. */
export type ReferenceSearchResult = { matches: QuranReference[]; problems: RangeProblem[] };

/** A longer query is no reference; it is left to word search. */
const MAX_REFERENCE_LENGTH = 100;
/** Arabic, and German or Turkish. Each can also begin a surah's name. */
const PAGE_ABBREVIATIONS = ['ص', 's'];
const MAX_NUMBERS = { surah: SURAH_COUNT, page: PAGE_COUNT, juz: JUZ_COUNT };

export function getFirstVerse(reference: QuranReference): VerseKey {
  switch (reference.type) {
    case 'verse':
      return { surah: reference.surah, verse: reference.verse };
    case 'surah':
      return { surah: reference.surah, verse: 1 };
    case 'page':
      return getPageVerseRange(reference.page).first;
    case 'juz':
      return getJuzVerseRange(reference.juz).first;
  }
}

function isInRange(number: number, max: number): boolean {
  return number >= 1 && number <= max;
}

function findRangeProblem(reference: QuranReference): RangeProblem | null {
  const type = reference.type === 'verse' ? 'surah' : reference.type;
  const number =
    'surah' in reference ? reference.surah : 'page' in reference ? reference.page : reference.juz;
  if (!isInRange(number, MAX_NUMBERS[type])) {
    return { type, max: MAX_NUMBERS[type] };
  }
  if (reference.type !== 'verse') {
    return null;
  }
  const max = getVerseCount(reference.surah);
  return isInRange(reference.verse, max) ? null : { type: 'verse', surah: reference.surah, max };
}

/** Returns what the numbers could mean, whether or not they are in range. */
function listCandidates(
  { numbers, kinds, name, hasDashedNumbers }: QueryTokens,
  nameIndex: NameIndex,
): QuranReference[] {
  const [first, second] = numbers;
  if (first === undefined || numbers.length > 2) {
    return [];
  }
  const isDivision = kinds.includes('page') || kinds.includes('juz');
  if (second !== undefined) {
    const isNameConsistent = name === '' || resolveSurahName(nameIndex, name).includes(first);
    // "bakara 285-286" is a range of verses, and the reference is its first one.
    if (hasDashedNumbers && !isNameConsistent) {
      return listCandidates({ numbers: [first], kinds, name, hasDashedNumbers }, nameIndex);
    }
    const isVerseFirst = kinds[0] === 'verse' && kinds[1] === 'surah';
    const [surah, verse] = isVerseFirst ? [second, first] : [first, second];
    return isNameConsistent && !isDivision ? [{ type: 'verse', surah, verse }] : [];
  }
  if (name !== '') {
    const verses = isDivision
      ? []
      : resolveSurahName(nameIndex, name).flatMap((surah): QuranReference[] => [
          ...(surah === first && !kinds.includes('verse')
            ? [{ type: 'surah', surah } as const]
            : []),
          { type: 'verse', surah, verse: first },
        ]);
    return PAGE_ABBREVIATIONS.includes(name) && kinds.length === 0
      ? [{ type: 'page', page: first }, ...verses]
      : verses;
  }
  const candidates: QuranReference[] = [
    { type: 'surah', surah: first },
    { type: 'page', page: first },
    { type: 'juz', juz: first },
  ];
  return candidates.filter(({ type }) => kinds.length === 0 || kinds.includes(type));
}

function resolveNumbers(tokens: QueryTokens, nameIndex: NameIndex): ReferenceSearchResult {
  const candidates = listCandidates(tokens, nameIndex);
  const matches = candidates.filter(candidate => findRangeProblem(candidate) === null);
  const problems =
    matches.length > 0 ? [] : candidates.flatMap(candidate => findRangeProblem(candidate) ?? []);
  return { matches, problems };
}

/** Returns the valid readings of a query with a number: "36", "2:255", "bakara 255", "page 42". */
export function parseQuranReference(query: string, nameIndex: NameIndex): QuranReference[] {
  return query.length > MAX_REFERENCE_LENGTH
    ? []
    : resolveNumbers(tokenizeQuery(query), nameIndex).matches;
}

/** Like `parseQuranReference`, but also finds names alone and explains numbers that are out of range. */
export function searchQuranReferences(query: string, nameIndex: NameIndex): ReferenceSearchResult {
  if (query.length > MAX_REFERENCE_LENGTH) {
    return { matches: [], problems: [] };
  }
  const tokens = tokenizeQuery(query);
  if (tokens.numbers.length > 0) {
    return resolveNumbers(tokens, nameIndex);
  }
  const matches: QuranReference[] = [
    ...findNamedVerses(query).map(key => ({ type: 'verse' as const, ...key })),
    ...searchSurahNames(nameIndex, tokens.name).map(surah => ({ type: 'surah' as const, surah })),
  ];
  return { matches, problems: [] };
}
