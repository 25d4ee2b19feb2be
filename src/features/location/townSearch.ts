import { isWithinEditDistance } from '../text/isWithinEditDistance';
import { parseTownEntry, type TownEntry, type TownIndex } from './townIndex';
import { formatTownKey, type Country } from './towns';

const MAX_RESULT_COUNT = 40;
/** One town can match by many of its names. */
const MAX_MATCH_COUNT = 200;
const MIN_INFIX_LENGTH = 3;
/** A search with fewer results than this also looks for misspellings. */
const ENOUGH_RESULT_COUNT = 5;
/** Turkish addresses call a province's central district "Konya Merkez". */
const CENTRE_SUFFIX = /[\s,/]+merkez[iİ]?$/i;
const LATIN_START = /^[a-z]/;

/** `displayName` is an alternate name if the user typed it in full or in another script. */
export type TownResult = TownEntry & { displayName: string };

/** A way to read the typed text: a town's name, and optionally its region or country. */
export type TownQuery = { name: string; area: string };

/**
 * Reads "Kale Denizli" as one name, then as Kale in Denizli, then as Denizli in Kale: Turkish and
 * Japanese name the region first. A comma marks the split.
 */
export function listTownQueries(text: string): TownQuery[] {
  const trimmed = text.trim().replace(CENTRE_SUFFIX, '');
  const [, name, area] = /^(.+?)[,،、/](.+)$/.exec(trimmed) ?? /^(.+)\s(.+)$/.exec(trimmed) ?? [];
  const wholeQuery = { name: trimmed, area: '' };
  return name && area ? [wholeQuery, { name, area }, { name: area, area: name }] : [wholeQuery];
}

/** Whether the entry's region, or its country in any language, has a name that passes `isMatch`. */
export function isInArea(
  { countryCode, regionIndex }: TownEntry,
  countries: Map<string, Country>,
  isMatch: (name: string) => boolean,
): boolean {
  const country = countries.get(countryCode);
  if (!country) return false;
  return [country.regionNames[regionIndex] ?? '', ...country.searchNames].some(isMatch);
}

function getAllowedEditCount(foldedName: string): number {
  if (foldedName.length >= 8) return 2;
  return foldedName.length >= 4 ? 1 : 0;
}

function createMisspellingTest(foldedName: string, editCount: number): (label: string) => boolean {
  // An edit adds at most one letter that the name lacks. This rejects most labels in one native call.
  const letters = foldedName.replace(/[\\\]^]/g, '\\$&');
  const fewOtherLetters = new RegExp(
    `^[${letters}]*(?:[^${letters}][${letters}]*){0,${editCount}}$`,
  );
  return label =>
    Math.abs(label.length - foldedName.length) <= editCount &&
    fewOtherLetters.test(label) &&
    isWithinEditDistance(label, foldedName, editCount);
}

/**
 * Returns each matching town once: exact names, then beginnings, then other parts of a name, then
 * misspellings. Within each of these, towns keep the order of `indexes`.
 */
export function searchTownIndexes(
  indexes: TownIndex[],
  foldedName: string,
  isAllowed: (entry: TownEntry) => boolean,
): TownResult[] {
  const results = new Map<string, TownResult>();

  /** With `showsLabel` false, a match on an alternate name comes after those on a town's own name. */
  function collect(isMatch: (foldedLabel: string) => boolean, showsLabel: boolean): void {
    const matches: TownEntry[] = [];
    for (const { lines, foldedLabels } of indexes) {
      for (let index = 0; index < lines.length && matches.length < MAX_MATCH_COUNT; index++) {
        if (!isMatch(foldedLabels[index] ?? '')) continue;
        const entry = parseTownEntry(lines[index] ?? '');
        if (isAllowed(entry)) matches.push(entry);
      }
    }
    const ownNames = showsLabel ? [] : matches.filter(entry => entry.label === entry.townName);
    for (const entry of [...ownNames, ...matches]) {
      const key = formatTownKey(entry);
      const displayName = showsLabel ? entry.label : entry.townName;
      if (!results.has(key)) results.set(key, { ...entry, displayName });
    }
  }

  const isOtherScript = !LATIN_START.test(foldedName);
  collect(label => label === foldedName, true);
  collect(label => label.startsWith(foldedName), isOtherScript);
  if (results.size < MAX_RESULT_COUNT && foldedName.length >= MIN_INFIX_LENGTH) {
    collect(label => label.includes(foldedName), isOtherScript);
  }
  const editCount = getAllowedEditCount(foldedName);
  if (results.size < ENOUGH_RESULT_COUNT && editCount > 0) {
    collect(createMisspellingTest(foldedName, editCount), isOtherScript);
  }
  return [...results.values()].slice(0, MAX_RESULT_COUNT);
}
