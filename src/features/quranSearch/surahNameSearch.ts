import { SURAH_NAMES } from '../quran/surahs';
import { SURAH_NUMBERS, type VerseKey } from '../quran/verses';
import { foldCharacters } from '../text/foldForSearch';
import { NAMED_VERSES, SURAH_ALIASES } from './surahAliases';

// The functions here convert all names at once, one a line. Without a JIT compiler, a few passes over
// one string are several times faster than the same passes over each of 1,300 names.

/** The Arabic article in Latin, Arabic and kana script, and German, Spanish and English articles. */
const ARTICLE =
  /^(?:(?:[ae](?:sch|sh|dh|th|[dlnrstz])|the|der|die|das|la|las|los)[ -]|ال(?=..)|あ[るんっ]・)/gm;
/** Whitespace except newlines, punctuation, the kana length mark, and the suffix for "chapter". */
const IGNORED_CHARACTERS = /[ \-.,"・ー章]/g;
const MIN_SUBSTRING_LENGTH = 3;

/** Applied in order. They merge the Latin spellings of one Arabic sound. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [/dsch|dj|c(?!h)/g, 'j'],
  [/sch|sh|th/g, 's'],
  [/kh|ch/g, 'h'],
  [/dh/g, 'z'],
  [/gh/g, 'g'],
  [/q/g, 'k'],
  [/ee|y/g, 'i'],
  [/[ovw]/g, 'u'],
  [/e/g, 'a'],
  [/([a-z])\1+/g, '$1'],
  [/ah$/gm, 'a'],
];

type NameKeys = { exact: string; loose: string };
type NameIndex = { surahs: number[]; exactKeys: string[]; looseKeys: string[] };

/** Returns each line of `names`, then each line again without its article. */
function createKeys(names: string): NameKeys {
  const foldedNames = foldCharacters(names);
  const exact = `${foldedNames}\n${foldedNames.replace(ARTICLE, '')}`.replace(
    IGNORED_CHARACTERS,
    '',
  );
  const loose = SPELLING_RULES.reduce(
    (text, [pattern, letter]) => text.replace(pattern, letter),
    exact,
  );
  return { exact, loose };
}

function createNameIndex(): NameIndex {
  const tables = Object.values(SURAH_NAMES);
  const namesBySurah = SURAH_NUMBERS.map(surah => [
    ...new Set([
      ...tables.flatMap(table => table[surah - 1] ?? []),
      ...(SURAH_ALIASES[surah] ?? []),
    ]),
  ]).map(names => names.filter(name => name !== undefined));
  const surahs = namesBySurah.flatMap((names, index) => names.map(() => index + 1));
  const { exact, loose } = createKeys(namesBySurah.flat().join('\n'));
  return {
    surahs: [...surahs, ...surahs],
    exactKeys: exact.split('\n'),
    looseKeys: loose.split('\n'),
  };
}

let nameIndex: NameIndex | undefined;

/** Returns the surahs for each kind of match, best kind first. A surah can be in several. */
function findSurahsByRank(name: string): number[][] {
  nameIndex ??= createNameIndex();
  const { surahs, exactKeys, looseKeys } = nameIndex;
  const keys = createKeys(name.replace(/\s+/g, ' ').trim());
  const [exact = '', bareExact = ''] = keys.exact.split('\n');
  const [loose = '', bareLoose = ''] = keys.loose.split('\n');
  if (bareExact === '') {
    return [];
  }
  const select = (indexKeys: string[], isMatch: (key: string) => boolean): number[] =>
    surahs.filter((_, index) => isMatch(indexKeys[index] ?? ''));
  const isLongEnough = bareExact.length >= MIN_SUBSTRING_LENGTH;
  return [
    select(exactKeys, key => key === exact || key === bareExact),
    select(looseKeys, key => key === loose || key === bareLoose),
    select(exactKeys, key => key.startsWith(exact)),
    isLongEnough ? select(looseKeys, key => key.startsWith(bareLoose)) : [],
    isLongEnough ? select(exactKeys, key => key.includes(bareExact)) : [],
  ];
}

function removeDuplicates(surahs: number[]): number[] {
  return [...new Set(surahs)];
}

/** Returns the surahs whose name, meaning or alias in any language matches `name`, best first. */
export function searchSurahNames(name: string): number[] {
  return removeDuplicates(findSurahsByRank(name).flat());
}

/** Returns only the surahs with the best kind of match, for a name that precedes a verse number. */
export function resolveSurahName(name: string): number[] {
  return removeDuplicates(findSurahsByRank(name).find(surahs => surahs.length > 0) ?? []);
}

export function findNamedVerses(name: string): VerseKey[] {
  const [key = ''] = createKeys(name).loose.split('\n');
  return NAMED_VERSES.filter(
    ({ names }) => key !== '' && createKeys(names.join('\n')).loose.split('\n').includes(key),
  ).map(({ surah, verse }) => ({ surah, verse }));
}
