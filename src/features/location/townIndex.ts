/**
 * A search file has one line per entry, best ranked first: `key|label|country|region|town`. Each
 * line follows a line break, so that `indexOf` finds a key without parsing the file. `label` is
 * empty if it is the capitalized key, and `town` is omitted if it equals the label.
 */
import { isWithinEditDistance } from '../text/isWithinEditDistance';
import type { TownKey } from './towns';

/** The largest towns, which every search reads, so that they are found by any part of the name. */
export const MAJOR_TOWNS_PATH = 'towns/search/major.txt';

const FIELD_SEPARATOR = '|';
const NON_LATIN_SHARD_COUNT = 16;
const MIN_INFIX_LENGTH = 3;

/** `label` is the town's name or one of its alternate names. */
export type TownEntry = TownKey & { label: string };

/** How a typed name relates to an entry's key. */
export type MatchKind = 'exact' | 'prefix' | 'infix' | 'misspelling';

/** Returns the file of the keys that begin like `key`, or null if it is too short to tell. */
export function getShardPath(key: string): string | null {
  if (/^[a-z]{2}/.test(key)) return `towns/search/prefix-${key.slice(0, 2)}.txt`;
  if (/^[a-z]?$/.test(key)) return null;
  return `towns/search/other-${key.charCodeAt(0) % NON_LATIN_SHARD_COUNT}.txt`;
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

function capitalize(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}

export function formatIndexLine(key: string, entry: TownEntry): string {
  const { label, countryCode, regionIndex, townName } = entry;
  const fields = [key, label === capitalize(key) ? '' : label, countryCode, regionIndex];
  return `\n${(label === townName ? fields : [...fields, townName]).join(FIELD_SEPARATOR)}`;
}

function parseLineAt(indexText: string, start: number): TownEntry {
  const end = indexText.indexOf('\n', start);
  const fields = indexText.slice(start, end < 0 ? undefined : end).split(FIELD_SEPARATOR);
  // Indexing is several times faster than destructuring in an interpreter.
  const label = fields[1] || capitalize(fields[0] ?? '');
  const townName = fields[4] ?? label;
  return { label, countryCode: fields[2] ?? '', regionIndex: Number(fields[3]), townName };
}

/** Returns the start of each line that begins with `prefix`. */
function findLinesByPrefix(indexText: string, prefix: string): number[] {
  const pattern = `\n${prefix}`;
  const starts = [];
  let offset = indexText.indexOf(pattern);
  while (offset >= 0) {
    starts.push(offset + 1);
    offset = indexText.indexOf(pattern, offset + 1);
  }
  return starts;
}

/** Returns the start of each line whose key has `infix` after its first character. */
function findLinesByInfix(indexText: string, infix: string): number[] {
  if (infix.length < MIN_INFIX_LENGTH) return [];
  const starts = [];
  let offset = indexText.indexOf(infix);
  while (offset >= 0) {
    const start = indexText.lastIndexOf('\n', offset) + 1;
    if (offset > start && offset < indexText.indexOf(FIELD_SEPARATOR, start)) starts.push(start);
    offset = indexText.indexOf(infix, offset + 1);
  }
  return starts;
}

function getAllowedEditCount(key: string): number {
  if (key.length >= 8) return 2;
  return key.length >= 4 ? 1 : 0;
}

/** Returns the start of each line whose key differs from `key` by one or two typing errors. */
function findLinesByMisspelling(indexText: string, key: string): number[] {
  const editCount = getAllowedEditCount(key);
  if (editCount === 0) return [];
  // An edit adds at most one letter that `key` lacks. This rejects most lines in native code.
  const letters = key.replace(/[\\\]^]/g, '\\$&');
  const candidatePattern = new RegExp(
    `\\n(?=[^|]{${key.length - editCount},${key.length + editCount}}\\|)` +
      `([${letters}]*(?:[^|${letters}][${letters}]*){0,${editCount}})\\|`,
    'g',
  );
  return [...indexText.matchAll(candidatePattern)]
    .filter(match => isWithinEditDistance(match[1] ?? '', key, editCount))
    .map(match => match.index + 1);
}

const LINE_FINDERS: Record<MatchKind, (indexText: string, key: string) => number[]> = {
  exact: (indexText, key) => findLinesByPrefix(indexText, key + FIELD_SEPARATOR),
  prefix: findLinesByPrefix,
  infix: findLinesByInfix,
  misspelling: findLinesByMisspelling,
};

export type EntryFilter = { isAllowed: (entry: TownEntry) => boolean; maxCount: number };

/** Returns the first allowed entries of `indexText` that match `key`, in the order of the file. */
export function findEntries(
  indexText: string,
  key: string,
  kind: MatchKind,
  { isAllowed, maxCount }: EntryFilter,
): TownEntry[] {
  const entries: TownEntry[] = [];
  for (const start of LINE_FINDERS[kind](indexText, key)) {
    const entry = parseLineAt(indexText, start);
    if (isAllowed(entry) && entries.push(entry) === maxCount) break;
  }
  return entries;
}
