import { SURAH_NAMES } from '../quran/surahs';
import { SURAH_NUMBERS } from '../quran/verses';
import { foldCharacters } from '../text/foldForSearch';
import { SURAH_ALIASES } from './surahAliases';

/** The Arabic article in Latin, Arabic and kana script, and German, Spanish and English articles. */
const ARTICLE =
  /^(?:(?:[ae](?:sch|sh|dh|th|[dlnrstz])|the|der|die|das|la|las|los)[ -]|ال(?=..)|あ[るんっ]・)/gm;
/** Whitespace except newlines, punctuation, the kana length mark, and the suffix for "chapter". */
const IGNORED_CHARACTERS = /[ \-.,"・ー章]/g;
const SURAH_DELIMITER = '|';
const SURAH_NAME_TABLES = Object.values(SURAH_NAMES);

/** Each sound with its Latin spellings, replaced in this order. */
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
export type NameIndex = { exactKeys: string[]; looseKeys: string[] };

function mergeSpellings(names: string): string {
  let merged = names;
  for (const [sound, spellings] of SPELLINGS) {
    for (const spelling of spellings) merged = merged.replaceAll(spelling, sound);
  }
  return merged.replace(REPEATED_LETTER, '$1').replace(FINAL_AH, 'a');
}

/** Returns each line of `names`, then each line again without its article. */
export function createKeys(names: string): NameKeys {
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

/** Too slow for a keystroke without a JIT compiler, so the content build stores the result. */
export function createNameIndex(): NameIndex {
  const { exact, loose } = createKeys(SURAH_NUMBERS.map(listNames).join(''));
  return { exactKeys: exact.split(SURAH_DELIMITER), looseKeys: loose.split(SURAH_DELIMITER) };
}
