import { foldTownName, splitFoldedWords, toSearchKey } from './townName';
import type { Country, RegionKey } from './towns';

/** Limits the number of readings, which grows with its square. */
const MAX_WORD_COUNT = 8;

/** Folded words that name a kind of area: "Konya Merkez", "Osaka city", "مدينة الرياض". */
const AREA_KINDS = new Set([
  ...['city', 'merkez', 'merkezi', 'ili', 'ilcesi', 'shi', 'ku', 'مدينه', 'محافظه', 'ولايه'],
  ...'都道府県郡市区町村',
]);
/** An initial, as in "K. Maraş", or a postcode. */
const INITIAL_OR_POSTCODE = /^([a-z]|\d{3,})$/;
const TWO_LETTER_CODE = /^[a-z]{2}$/;

/** A way to read the typed text: the key of a town's name, and words of its region or country. */
export type TownQuery = {
  key: string;
  areaWords: string[];
  /** Accepts any region of a country in which `areaWords` name none. */
  allowsUnknownArea?: boolean;
};

function isSignificant(word: string): boolean {
  return !AREA_KINDS.has(word) && !INITIAL_OR_POSTCODE.test(word);
}

/**
 * Reads all of `text` as a name, then each shorter run of its words as a name in the area that the
 * other words give. Turkish and Japanese put the area first, the other languages last.
 */
export function listTownQueries(text: string): TownQuery[] {
  const words = splitFoldedWords(text).slice(0, MAX_WORD_COUNT);
  const queries: TownQuery[] = [];
  for (let length = words.length; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const nameWords = words.slice(start, start + length);
      const otherWords = [...words.slice(0, start), ...words.slice(start + length)];
      if (otherWords.length > 0 && !nameWords.some(isSignificant)) continue;
      queries.push({ key: toSearchKey(nameWords), areaWords: otherWords.filter(isSignificant) });
    }
  }
  return queries.filter(({ key }) => key !== '');
}

/** Whether each area word is part of a name of the region or its country, in any language. */
export type AreaTest = (region: RegionKey, query: TownQuery) => boolean;

/** The returned function keeps the names that it has folded. */
export function createAreaTest(countries: Country[]): AreaTest {
  const countriesByCode = new Map(countries.map(country => [country.code, country]));
  const foldedNamesByCountry = new Map<string, string[]>();

  /** Each region's names and, last, the country's, as `;name;name;`. */
  function getFoldedNames(countryCode: string): string[] {
    const cachedNames = foldedNamesByCountry.get(countryCode);
    if (cachedNames) return cachedNames;
    const { regionNames = [], searchNames = [] } = countriesByCode.get(countryCode) ?? {};
    // One call folds all names far faster than one call each.
    const text = [...regionNames, searchNames].map(names => `;${names.join(';')};`).join('\n');
    const foldedNames = foldTownName(text).split('\n');
    foldedNamesByCountry.set(countryCode, foldedNames);
    return foldedNames;
  }

  return ({ countryCode, regionIndex }, { areaWords, allowsUnknownArea }) => {
    if (areaWords.length === 0) return true;
    const foldedNames = getFoldedNames(countryCode);
    const countryNames = foldedNames.at(-1);
    // "OR" is Oregon's code, and must not match a part of "Georgia".
    const patterns = areaWords.map(word => (TWO_LETTER_CODE.test(word) ? `;${word};` : word));
    const isNamed = (regionNames = ''): boolean =>
      patterns.every(pattern => regionNames.includes(pattern) || countryNames?.includes(pattern));
    return isNamed(foldedNames[regionIndex]) || (!!allowsUnknownArea && !foldedNames.some(isNamed));
  };
}
