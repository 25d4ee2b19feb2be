import { SURAH_COUNT, SURAH_NUMBERS, type VerseKey } from '../quran/verses';
import { NAMED_VERSES } from './surahAliases';
import { createKeys, type NameIndex } from './surahNameIndex';

const MIN_SUBSTRING_LENGTH = 3;

/** Returns the surahs whose keys contain one of `patterns`. */
function findSurahs(keys: string[], ...patterns: string[]): number[] {
  return [0, SURAH_COUNT].flatMap(offset =>
    SURAH_NUMBERS.filter(surah =>
      patterns.some(pattern => keys[offset + surah - 1]?.includes(pattern)),
    ),
  );
}

/** Returns the surahs for each kind of match, best kind first. A surah can be in several. */
function findSurahsByRank({ exactKeys, looseKeys }: NameIndex, name: string): number[][] {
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
export function searchSurahNames(nameIndex: NameIndex, name: string): number[] {
  return removeDuplicates(findSurahsByRank(nameIndex, name).flat());
}

/** Returns only the surahs with the best kind of match, for a name that precedes a verse number. */
export function resolveSurahName(nameIndex: NameIndex, name: string): number[] {
  return removeDuplicates(
    findSurahsByRank(nameIndex, name).find(surahs => surahs.length > 0) ?? [],
  );
}

export function findNamedVerses(name: string): VerseKey[] {
  const [key = ''] = createKeys(name).loose.split('\n');
  return NAMED_VERSES.filter(
    ({ names }) => key !== '' && createKeys(names.join('\n')).loose.split('\n').includes(key),
  ).map(({ surah, verse }) => ({ surah, verse }));
}
