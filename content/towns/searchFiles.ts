import { groupItems } from '../../src/features/collections/groupItems';
import {
  formatIndexLine,
  getShardPath,
  listShardPaths,
  MAJOR_TOWNS_PATH,
} from '../../src/features/location/townIndex';
import { foldTownName, splitFoldedWords, toSearchKey } from '../../src/features/location/townName';
import { listWardNames } from './areaNames';
import type { SourceTown } from './geoNames';

const MAJOR_TOWN_COUNT = 1500;
/**
 * Many alternate names are obsolete: GeoNames lists "Corum" for Coro and "Waterloo" for Austin. One
 * precedes another town's own name only with ten times its population, as "Mecca" for Makkah does.
 */
const ALTERNATE_NAME_WEIGHT = 0.1;
/** For ranking only. GeoNames counts a Turkish district's centre alone, or nobody, as for Buca. */
const MIN_DISTRICT_POPULATION = 20_000;

/** The thresholds keep the index within its share of the app's size. */
const MIN_POPULATION_FOR_ALL_LATIN_NAMES = 200_000;
const MIN_POPULATION_FOR_OTHER_SCRIPTS = 50_000;
const MIN_POPULATION_FOR_EXONYMS = 20_000;
const MIN_POPULATION_FOR_CHINESE_NAMES = 1_000_000;

/** Excludes airport codes and GeoNames' lower-case machine transliterations. */
const LATIN_NAME = /^(?=\p{Lu}.*\p{Ll})[\p{Script=Latin} '’.-]+$/u;
/** The letters of English, German, Spanish and Turkish. A shorter name mostly matches by chance. */
const INTERFACE_SPELLING = /^[a-zäöüßáéíóúñâçğıİîşû '’.-]{4,}$/i;
/** The Arabic alphabet, without the letters that only Persian or Urdu use. */
const ARABIC_NAME = /^[\u0621-\u0652 ]+$/;
const KATAKANA_NAME = /^[\u30a1-\u30fc]+$/;
const JAPANESE_NAME = /^[\p{Script=Han}\u3041-\u30fc]+$/u;
const LEADING_ARTICLE = /^(?:(?:The|El|La|Las|Los|Le|Les|Al|A|O) |[Ll]['’])/;

const ARABIC_SPEAKING_COUNTRIES = 'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE';
const GERMAN_SPEAKING_COUNTRIES = 'AT CH DE LI';
/** Japanese writes the names of their towns in Chinese characters. */
const CHINESE_SPEAKING_COUNTRIES = 'CN HK TW';

export type IndexedTown = SourceTown & { regionIndex: number };

/** Of two lines that match equally well, the one with the higher `score` is listed first. */
type IndexLine = { key: string; text: string; score: number };

/** Europe, Cyprus and the Arab countries have the most towns with several Latin names in use. */
function isSearchableLatinName(name: string, town: SourceTown): boolean {
  const { countryCode, population, timeZone } = town;
  if (population >= MIN_POPULATION_FOR_ALL_LATIN_NAMES) return true;
  const hasExonyms =
    timeZone.startsWith('Europe/') ||
    countryCode === 'CY' ||
    ARABIC_SPEAKING_COUNTRIES.includes(countryCode);
  return hasExonyms && population >= MIN_POPULATION_FOR_EXONYMS && INTERFACE_SPELLING.test(name);
}

function isSearchableName(name: string, town: SourceTown): boolean {
  const { countryCode, population } = town;
  if (LATIN_NAME.test(name)) return isSearchableLatinName(name, town);
  if (countryCode === 'JP' && JAPANESE_NAME.test(name)) return true;
  if (ARABIC_SPEAKING_COUNTRIES.includes(countryCode) && ARABIC_NAME.test(name)) return true;
  if (ARABIC_NAME.test(name) || KATAKANA_NAME.test(name)) {
    return population >= MIN_POPULATION_FOR_OTHER_SCRIPTS;
  }
  return (
    CHINESE_SPEAKING_COUNTRIES.includes(countryCode) &&
    JAPANESE_NAME.test(name) &&
    population >= MIN_POPULATION_FOR_CHINESE_NAMES
  );
}

/** Returns the keys of `name`, and of its parts in "Gasteiz / Vitoria" and "El Ejido". */
function listKeys(name: string, { countryCode, population }: SourceTown): string[] {
  const spellings = [name, ...name.split(' / ')];
  if (population >= MIN_POPULATION_FOR_EXONYMS) spellings.push(name.replace(LEADING_ARTICLE, ''));
  if (GERMAN_SPEAKING_COUNTRIES.includes(countryCode)) {
    spellings.push(name.replace(/[äöü]/gi, '$&e'));
  }
  return spellings.flatMap(text => [foldTownName(text), toSearchKey(splitFoldedWords(text))]);
}

/** Of `labels` with the same key, the first one stays. */
function buildLines(town: IndexedTown, labels: string[]): IndexLine[] {
  const { name: townName, countryCode, regionIndex } = town;
  const textsByKey = new Map<string, string>();
  for (const label of labels) {
    const entry = { label, countryCode, regionIndex, townName };
    for (const key of listKeys(label, town)) {
      if (!textsByKey.has(key)) textsByKey.set(key, formatIndexLine(key, entry));
    }
  }
  // A word of the own name, such as "León" of "León de los Aldama", has full weight too.
  const ownKeys = [...listKeys(townName, town), ...splitFoldedWords(townName)];
  const population = Math.max(town.population, countryCode === 'TR' ? MIN_DISTRICT_POPULATION : 0);
  return [...textsByKey].map(([key, text]) => ({
    key,
    text,
    score: population * (ownKeys.includes(key) ? 1 : ALTERNATE_NAME_WEIGHT),
  }));
}

function listLabels(town: SourceTown): string[] {
  // GeoNames lists "München" after "Munchen", and "Medīna" after "Medina".
  const alternateNames = town.alternateNames.filter(name => isSearchableName(name, town)).reverse();
  const preferredNames = alternateNames.filter(name => INTERFACE_SPELLING.test(name));
  return [town.name, ...listWardNames(town), ...preferredNames, ...alternateNames];
}

/** Returns the text of each search file by its path. Empty shards exist too. */
export function buildSearchFiles(towns: IndexedTown[]): Map<string, string> {
  const largestFirst = [...towns].sort((first, second) => second.population - first.population);
  const townLines = largestFirst
    .flatMap(town => buildLines(town, listLabels(town)))
    .sort((first, second) => second.score - first.score);
  // A Turkish village leads to its district, and comes after every town of its name.
  const villageLines = largestFirst.flatMap(town =>
    buildLines(town, town.villages?.map(({ name }) => name) ?? []),
  );
  const majorLines = largestFirst
    .slice(0, MAJOR_TOWN_COUNT)
    .flatMap(town => buildLines(town, [town.name]));
  const shards = groupItems([...townLines, ...villageLines], ({ key }) => getShardPath(key) ?? '');
  const formatFile = (lines: IndexLine[] = []): string => lines.map(({ text }) => text).join('');
  return new Map([
    [MAJOR_TOWNS_PATH, formatFile(majorLines)],
    ...listShardPaths().map(path => [path, formatFile(shards.get(path))] as const),
  ]);
}
