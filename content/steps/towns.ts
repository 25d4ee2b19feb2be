import { getName } from 'i18n-iso-countries';
import { LANGUAGES } from '../../src/features/accounts/profile';
import { COUNTRIES_PATH, getCountryPath, type Country } from '../../src/features/location/towns';
import type { ContentStep, StepContext } from '../contentStep';
import { readSharedTables, readSourceTables } from '../diyanet/sourceTables';
import { readTowns, type SourceTown } from '../towns/geoNames';
import { groupItems } from '../towns/groupItems';
import { encodeRegion, getBounds, groupByRegion } from '../towns/regions';
import { buildSearchFiles, type IndexedTown } from '../towns/searchFiles';
import { buildTurkishDistricts } from '../towns/turkishDistricts';

function getCountryNames(code: string): Country['names'] {
  const entries = LANGUAGES.map(language => [language, getName(code, language) ?? code]);
  return Object.fromEntries(entries);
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
    const indexedTowns: IndexedTown[] = [];
    for (const [code, towns] of groupItems(readWorldTowns(context), town => town.countryCode)) {
      const townsByRegion = groupByRegion(towns, code);
      const regions = townsByRegion.map(encodeRegion);
      context.writeContent(getCountryPath(code), JSON.stringify(regions));
      countries.push({
        code,
        names: getCountryNames(code),
        bounds: getBounds(towns),
        regionNames: regions.map(region => region.name),
      });
      townsByRegion.forEach((regionTowns, regionIndex) =>
        indexedTowns.push(...regionTowns.map(town => ({ ...town, regionIndex }))),
      );
    }
    context.writeContent(COUNTRIES_PATH, JSON.stringify(countries));
    for (const [path, text] of buildSearchFiles(indexedTowns)) context.writeContent(path, text);
  },
};
