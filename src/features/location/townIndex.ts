import { foldCharacters } from '../text/foldForSearch';
import type { TownKey } from './towns';

/** The largest towns, which every search reads, so that they are found by any part of the name. */
export const MAJOR_TOWNS_PATH = 'towns/search/major.txt';

const FIELD_SEPARATOR = '|';
const FIELDS_AFTER_LABEL = /\|.*/g;
const NON_LATIN_SHARD_COUNT = 16;
const IGNORED_IN_NAMES = /[ .,()/\u00a0\u2013\u30fb-]/g;
const ARABIC_ARTICLE = /^ال/gm;

/** `label` is the town's name or one of its alternate names. */
export type TownEntry = TownKey & { label: string };

/** One line per entry, largest town first. `foldedLabels[i]` is the folded label of `lines[i]`. */
export type TownIndex = { lines: string[]; foldedLabels: string[] };

/** Like `foldForSearch`, also without spaces, punctuation and the Arabic article. Keeps line breaks. */
export function foldTownName(text: string): string {
  return foldCharacters(text).replace(IGNORED_IN_NAMES, '').replace(ARABIC_ARTICLE, '');
}

/** Returns the file of the names that begin like `foldedName`, or null if it is too short to tell. */
export function getShardPath(foldedName: string): string | null {
  if (/^[a-z]{2}/.test(foldedName)) return `towns/search/prefix-${foldedName.slice(0, 2)}.txt`;
  if (/^[a-z]?$/.test(foldedName)) return null;
  return `towns/search/other-${foldedName.charCodeAt(0) % NON_LATIN_SHARD_COUNT}.txt`;
}

/** Every path that `getShardPath` can return. */
export function listShardPaths(): string[] {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const prefixes = letters.flatMap(first => letters.map(second => first + second));
  const others = Array.from({ length: NON_LATIN_SHARD_COUNT }, (_, code) =>
    String.fromCharCode(code),
  );
  return [...prefixes, ...others].flatMap(name => getShardPath(name) ?? []);
}

export function formatTownEntry({ label, countryCode, regionIndex, townName }: TownEntry): string {
  const fields = [label, countryCode, regionIndex];
  return (label === townName ? fields : [...fields, townName]).join(FIELD_SEPARATOR);
}

export function parseTownEntry(line: string): TownEntry {
  const [label = '', countryCode = '', regionIndex, townName = label] = line.split(FIELD_SEPARATOR);
  return { label, countryCode, regionIndex: Number(regionIndex), townName };
}

/** Folds the file in one pass, which is far faster than folding each name. */
export function parseTownIndex(text: string): TownIndex {
  const labels = text.replace(FIELDS_AFTER_LABEL, '');
  return { lines: text.split('\n'), foldedLabels: foldTownName(labels).split('\n') };
}
