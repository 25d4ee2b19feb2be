import {
  foldTownName,
  formatTownEntry,
  getShardPath,
  listShardPaths,
  MAJOR_TOWNS_PATH,
  type TownEntry,
} from '../../src/features/location/townIndex';
import type { SourceTown } from './geoNames';
import { groupItems } from '../../src/features/collections/groupItems';

const MAJOR_TOWN_COUNT = 1500;

/** The thresholds keep the index within its share of the app's size. */
const MIN_POPULATION_FOR_LATIN_NAMES = 200_000;
const MIN_POPULATION_FOR_OTHER_SCRIPTS = 50_000;

/** Excludes airport codes and GeoNames' lower-case machine transliterations. */
const LATIN_NAME = /^(?=\p{Lu}.*\p{Ll})[\p{Script=Latin} '’.-]+$/u;
/** The Arabic alphabet, without the letters that only Persian or Urdu use. */
const ARABIC_NAME = /^[\u0621-\u0652 ]+$/;
const KATAKANA_NAME = /^[\u30a1-\u30fc]+$/;
const JAPANESE_NAME = /^[\p{Script=Han}\u3041-\u30fc]+$/u;

const ARABIC_SPEAKING_COUNTRIES = 'AE BH DZ EG IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE';

export type IndexedTown = SourceTown & { regionIndex: number };

function isSearchableName(name: string, { countryCode, population }: SourceTown): boolean {
  if (LATIN_NAME.test(name)) return population >= MIN_POPULATION_FOR_LATIN_NAMES;
  if (countryCode === 'JP' && JAPANESE_NAME.test(name)) return true;
  if (ARABIC_SPEAKING_COUNTRIES.includes(countryCode) && ARABIC_NAME.test(name)) return true;
  const isOtherScript = ARABIC_NAME.test(name) || KATAKANA_NAME.test(name);
  return isOtherScript && population >= MIN_POPULATION_FOR_OTHER_SCRIPTS;
}

/** Of names that fold alike, the last one stays; GeoNames lists "München" after "Munchen". */
function listAlternateNames(town: SourceTown): string[] {
  const names = town.alternateNames.filter(name => isSearchableName(name, town));
  const namesByKey = new Map(names.map(name => [foldTownName(name), name]));
  namesByKey.delete(foldTownName(town.name));
  return [...namesByKey.values()];
}

function toEntry({ name, countryCode, regionIndex }: IndexedTown, label = name): TownEntry {
  return { label, countryCode, regionIndex, townName: name };
}

/** Returns the text of each search file by its path. Empty shards exist too. */
export function buildSearchFiles(towns: IndexedTown[]): Map<string, string> {
  const largestFirst = [...towns].sort((first, second) => second.population - first.population);
  const entries = largestFirst.flatMap(town =>
    [town.name, ...listAlternateNames(town)].map(label => toEntry(town, label)),
  );
  const shards = groupItems(entries, entry => getShardPath(foldTownName(entry.label)) ?? '');
  const formatFile = (fileEntries: TownEntry[] = []): string =>
    fileEntries.map(formatTownEntry).join('\n');
  const majorEntries = largestFirst.slice(0, MAJOR_TOWN_COUNT).map(town => toEntry(town));
  return new Map([
    [MAJOR_TOWNS_PATH, formatFile(majorEntries)],
    ...listShardPaths().map(path => [path, formatFile(shards.get(path))] as const),
  ]);
}
