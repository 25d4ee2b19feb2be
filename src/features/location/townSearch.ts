import { findEntries, type MatchKind, type TownEntry } from './townIndex';
import { listTownQueries, type TownQuery } from './townQuery';
import { formatTownKey } from './towns';

const MAX_RESULT_COUNT = 40;
/** Per index file. One town can match by many of its names. */
const MAX_MATCH_COUNT = 120;
/** A search with fewer results than this also looks for misspellings. */
const ENOUGH_RESULT_COUNT = 5;
/** A shorter Latin part of the text, such as "San", begins too many names to be a useful match. */
const MIN_INEXACT_LENGTH = 4;
const LATIN_START = /^[a-z]/;

/** `displayName` is an alternate name if the user typed it in full or in another script. */
export type TownResult = TownEntry & { displayName: string };

export type SearchContext = {
  /** Resolves to the text of each index file that can hold `key`. */
  loadIndexTexts: (key: string) => Promise<string[]>;
  isAllowed: (entry: TownEntry, query: TownQuery) => boolean;
};

async function findResults(
  query: TownQuery,
  kind: MatchKind,
  { loadIndexTexts, isAllowed }: SearchContext,
): Promise<TownResult[]> {
  const { key } = query;
  const filter = {
    isAllowed: (entry: TownEntry) => isAllowed(entry, query),
    maxCount: MAX_MATCH_COUNT,
  };
  const indexTexts = await loadIndexTexts(key);
  const matches = indexTexts.flatMap(indexText => findEntries(indexText, key, kind, filter));
  if (kind === 'exact' || !LATIN_START.test(key)) {
    return matches.map(entry => ({ ...entry, displayName: entry.label }));
  }
  // A match on a name that is not shown comes after those on a town's own name.
  return [
    ...matches.filter(entry => entry.label === entry.townName),
    ...matches.filter(entry => entry.label !== entry.townName),
  ].map(entry => ({ ...entry, displayName: entry.townName }));
}

/** Returns each town that matches `text` once, best match first, and equal matches in index order. */
export async function searchTowns(text: string, context: SearchContext): Promise<TownResult[]> {
  const queries = listTownQueries(text);
  const [wholeQueries, partialQueries] = [queries.slice(0, 1), queries.slice(1)];
  const longPartialQueries = partialQueries.filter(
    ({ key }) => key.length >= MIN_INEXACT_LENGTH || !LATIN_START.test(key),
  );
  const results = new Map<string, TownResult>();

  /** Adds the results of the first of `candidates` that has any, and returns whether one had. */
  async function collect(candidates: TownQuery[], kind: MatchKind): Promise<boolean> {
    if (results.size >= MAX_RESULT_COUNT) return false;
    for (const query of candidates) {
      const queryResults = await findResults(query, kind, context);
      for (const result of queryResults) {
        const townKey = formatTownKey(result);
        if (!results.has(townKey)) results.set(townKey, result);
      }
      if (queryResults.length > 0) return true;
    }
    return false;
  }
  const needsMore = (): boolean => results.size < ENOUGH_RESULT_COUNT;

  const isName = await collect(wholeQueries, 'exact');
  const isNameWithArea = !isName && (await collect(partialQueries, 'exact'));
  await collect(wholeQueries, 'prefix');
  await collect(wholeQueries, 'infix');
  if (!isName && needsMore()) await collect(longPartialQueries, 'prefix');

  const hasLiteralMatch = results.size > 0;
  if (!isNameWithArea && needsMore()) await collect(wholeQueries, 'misspelling');
  if (results.size === 0) await collect(longPartialQueries, 'misspelling');
  if (!hasLiteralMatch) {
    // The other words can name a county, a quarter or a river, which the index does not have.
    const lenientQueries = partialQueries.map(query => ({ ...query, allowsUnknownArea: true }));
    await collect(lenientQueries, 'exact');
  }
  return [...results.values()].slice(0, MAX_RESULT_COUNT);
}
