import { getName } from 'i18n-iso-countries';
import { LANGUAGES, type Language } from '../../src/features/accounts/profile';
import { formatCountryFile, getCountryPath } from '../../src/features/location/countryFile';
import {
  COUNTRIES_PATH,
  COUNTRY_BOUNDS_PATH,
  type Bounds,
  type Country,
  type Region,
} from '../../src/features/location/towns';
import type { ContentStep, StepContext } from '../contentStep';
import { readSharedTables, readSourceTables } from '../diyanet/sourceTables';
import { readTowns, type SourceTown } from '../towns/geoNames';
import { groupItems } from '../../src/features/collections/groupItems';
import { toRegion, getBounds, groupByRegion } from '../towns/regions';
import { buildSearchFiles, type IndexedTown } from '../towns/searchFiles';
import { buildTurkishDistricts } from '../towns/turkishDistricts';

/** Such as "UK", "EE. UU." and "ABD". */
const ABBREVIATION = /^[A-Z.\s]+$/;

/** Returns CLDR's name, its short form, the official name, and then ISO's other names. */
function listCountryNames(code: string, language: Language): string[] {
  const cldrNames = (['long', 'short'] as const).map(
    style => new Intl.DisplayNames(language, { type: 'region', style }).of(code) ?? code,
  );
  return [...cldrNames, ...(getName(code, language, { select: 'all' }) ?? [])];
}

/** Prefers "Syria" to "Syrian Arab Republic", and "Hong Kong" to "Hong Kong SAR China". */
function getCountryName(code: string, language: Language): string {
  const [name = code, shortName = name] = listCountryNames(code, language);
  return ABBREVIATION.test(shortName) ? name : shortName;
}

/** A phone can report either name of a renamed zone: Asia/Kolkata, or CLDR's Asia/Calcutta. */
function getCldrName(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

function describeCountry(code: string, regions: Region[], regionNames: string[][]): Country {
  const names = LANGUAGES.map(language => [language, getCountryName(code, language)]);
  const timeZones = [...new Set(regions.map(region => region.timeZone))];
  return {
    code,
    names: Object.fromEntries(names),
    searchNames: [...new Set(LANGUAGES.flatMap(language => listCountryNames(code, language)))],
    timeZones: [...new Set([...timeZones, ...timeZones.map(getCldrName)])],
    regionNames,
  };
}

/** Turkey is listed by district, as Diyanet's tables are. */
function readWorldTowns(context: StepContext): SourceTown[] {
  const towns = readTowns();
  const districts = buildTurkishDistricts(towns, {
    tables: context.hasSource('diyanetTables') ? readSourceTables(context) : [],
    sharedTables: context.hasSource('diyanetDistricts') ? readSharedTables(context) : [],
  });
  return [...towns.filter(town => town.countryCode !== 'TR'), ...districts];
}

export const step: ContentStep = {
  optionalSources: ['diyanetTables', 'diyanetDistricts'],
  run(context) {
    const countries: Country[] = [];
    const countryBounds: Record<string, Bounds> = {};
    const indexedTowns: IndexedTown[] = [];
    for (const [code, towns] of groupItems(readWorldTowns(context), town => town.countryCode)) {
      const townsByRegion = groupByRegion(towns, code);
      const entries = townsByRegion.map(regionTowns => ({
        region: toRegion(regionTowns),
        bounds: getBounds(regionTowns),
      }));
      const regions = entries.map(({ region }) => region);
      context.writeContent(getCountryPath(code), formatCountryFile(entries));
      countryBounds[code] = getBounds(towns);
      const regionNames = townsByRegion.map(([town]) =>
        town ? [town.region, ...town.regionAliases] : [],
      );
      countries.push(describeCountry(code, regions, regionNames));
      townsByRegion.forEach((regionTowns, regionIndex) =>
        indexedTowns.push(...regionTowns.map(town => ({ ...town, regionIndex }))),
      );
    }
    context.writeContent(COUNTRIES_PATH, JSON.stringify(countries));
    context.writeContent(COUNTRY_BOUNDS_PATH, JSON.stringify(countryBounds));
    for (const [path, text] of buildSearchFiles(indexedTowns)) context.writeContent(path, text);
  },
};
