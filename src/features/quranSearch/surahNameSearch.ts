import { SURAH_NAMES } from '../quran/surahs';
import { SURAH_COUNT, SURAH_NUMBERS, type VerseKey } from '../quran/verses';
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
const SURAH_DELIMITER = '|';
const SURAH_NAME_TABLES = Object.values(SURAH_NAMES);

/** Each sound with its Latin spellings, replaced in this order. Plain strings outrun patterns. */
const SPELLINGS: readonly (readonly [sound: string, spellings: string[]])[] = [
  ['j', ['dsch', 'dj']],
  ['s', ['sch', 'sh', 'th']],
  ['h', ['kh', 'ch']],
  ['j', ['c']],
  ['z', ['dh']],
  ['g', ['gh']],
  ['k', ['q']],
  ['i', ['ee', 'y']],
  ['u', ['o', 'v', 'w']],
  ['a', ['e']],
];
const REPEATED_LETTER = /([a-z])\1+/g;
const FINAL_AH = /ah$/gm;

type NameKeys = { exact: string; loose: string };
/**
 * Each list has one entry a surah, then one more a surah without articles. An entry holds all names
 * of its surah, each between two newlines.
 */
type NameIndex = { exactKeys: string[]; looseKeys: string[] };

function mergeSpellings(names: string): string {
  let merged = names;
  for (const [sound, spellings] of SPELLINGS) {
    for (const spelling of spellings) merged = merged.replaceAll(spelling, sound);
  }
  return merged.replace(REPEATED_LETTER, '$1').replace(FINAL_AH, 'a');
}

/** Returns each line of `names`, then each line again without its article. */
function createKeys(names: string): NameKeys {
  const foldedNames = foldCharacters(names);
  const exact = `${foldedNames}\n${foldedNames.replace(ARTICLE, '')}`.replace(
    IGNORED_CHARACTERS,
    '',
  );
  return { exact, loose: mergeSpellings(exact) };
}

function listNames(surah: number): string {
  const tableNames = SURAH_NAME_TABLES.map(table => table[surah - 1]?.join('\n'));
  return `\n${tableNames.concat(SURAH_ALIASES[surah] ?? []).join('\n')}\n${SURAH_DELIMITER}`;
}

function createNameIndex(): NameIndex {
  const { exact, loose } = createKeys(SURAH_NUMBERS.map(listNames).join(''));
  return { exactKeys: exact.split(SURAH_DELIMITER), looseKeys: loose.split(SURAH_DELIMITER) };
}

/** Returns the surahs whose keys contain one of `patterns`. */
function findSurahs(keys: string[], ...patterns: string[]): number[] {
  return [0, SURAH_COUNT].flatMap(offset =>
    SURAH_NUMBERS.filter(surah =>
      patterns.some(pattern => keys[offset + surah - 1]?.includes(pattern)),
    ),
  );
}

let nameIndex: NameIndex | undefined;

/** Returns the surahs for each kind of match, best kind first. A surah can be in several. */
function findSurahsByRank(name: string): number[][] {
  nameIndex ??= createNameIndex();
  const { exactKeys, looseKeys } = nameIndex;
  const keys = createKeys(name.replace(/\s+/g, ' ').trim());
  const [exact = '', bareExact = ''] = keys.exact.split('\n');
  const [loose = '', bareLoose = ''] = keys.loose.split('\n');
  if (bareExact === '') {
    return [];
  }
  const isLongEnough = bareExact.length >= MIN_SUBSTRING_LENGTH;
  return [
    findSurahs(exactKeys, `\n${exact}\n`, `\n${bareExact}\n`),
    findSurahs(looseKeys, `\n${loose}\n`, `\n${bareLoose}\n`),
    findSurahs(exactKeys, `\n${exact}`),
    isLongEnough ? findSurahs(looseKeys, `\n${bareLoose}`) : [],
    isLongEnough ? findSurahs(exactKeys, bareExact) : [],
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
