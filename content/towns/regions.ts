import type { Bounds, Region, Town, TownDetails } from '../../src/features/location/towns';
import type { SourceTown } from './geoNames';
import { groupItems } from '../../src/features/collections/groupItems';

/** Rounds to about 100 m, which moves a prayer time by a fraction of a second. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** The largest of a region's namesakes keeps the name; the others add their county or a number. */
function renameNamesakes(towns: SourceTown[]): SourceTown[] {
  const usedNames = new Set<string>();
  return [...towns]
    .sort((first, second) => second.population - first.population)
    .map(town => {
      let { name } = town;
      if (usedNames.has(name) && town.subregion) name = `${town.name} (${town.subregion})`;
      for (let number = 2; usedNames.has(name); number++) name = `${town.name} (${number})`;
      usedNames.add(name);
      return { ...town, name };
    });
}

/** Returns one country's towns by region, both in the order of `Region`. */
export function groupByRegion(towns: SourceTown[], countryCode: string): SourceTown[][] {
  const { compare } = new Intl.Collator(countryCode === 'TR' ? 'tr' : 'en');
  const getSortName = ({ name, region }: SourceTown): string =>
    countryCode === 'TR' && name === region ? '' : name;
  return [...groupItems(towns, town => town.region)]
    .sort(([first], [second]) => Number(!first) - Number(!second) || compare(first, second))
    .map(([, regionTowns]) =>
      renameNamesakes(regionTowns).sort((first, second) =>
        compare(getSortName(first), getSortName(second)),
      ),
    );
}

function toTown(town: SourceTown, regionTimeZone: string): Town {
  const details: TownDetails = {
    timeZone: town.timeZone === regionTimeZone ? undefined : town.timeZone,
    diyanetTable: town.diyanetTable,
    villages: town.villages?.map(({ latitude, longitude }) => [
      roundDegrees(latitude),
      roundDegrees(longitude),
    ]),
  };
  const fields = [town.name, roundDegrees(town.latitude), roundDegrees(town.longitude)] as const;
  return Object.values(details).some(Boolean) ? [...fields, details] : [...fields];
}

export function toRegion(towns: SourceTown[]): Region {
  const [[timeZone = ''] = []] = [...groupItems(towns, town => town.timeZone)].sort(
    ([, first], [, second]) => second.length - first.length,
  );
  return {
    name: towns[0]?.region ?? '',
    timeZone,
    towns: towns.map(town => toTown(town, timeZone)),
  };
}

export function getBounds(towns: SourceTown[]): Bounds {
  const points = towns.flatMap(town => [town, ...(town.villages ?? [])]);
  const latitudes = points.map(point => roundDegrees(point.latitude));
  const longitudes = points.map(point => roundDegrees(point.longitude));
  const roundDown = (values: number[]): number => Math.floor(Math.min(...values) * 10) / 10;
  const roundUp = (values: number[]): number => Math.ceil(Math.max(...values) * 10) / 10;
  return [roundDown(latitudes), roundUp(latitudes), roundDown(longitudes), roundUp(longitudes)];
}
