import { AppError } from '../features/errors/AppError';
import type { Coordinates, PrayerLocation } from '../features/location/location';
import { findNearestTown, listRegionCandidates } from '../features/location/nearestTown';
import {
  foldTownName,
  getShardPath,
  MAJOR_TOWNS_PATH,
  parseTownIndex,
  type TownEntry,
  type TownIndex,
} from '../features/location/townIndex';
import {
  COUNTRIES_PATH,
  getCountryPath,
  toLocation,
  type Country,
  type Region,
  type TownKey,
} from '../features/location/towns';
import {
  isInArea,
  listTownQueries,
  searchTownIndexes,
  type TownQuery,
  type TownResult,
} from '../features/location/townSearch';
import type { ContentService } from './content';
import { loadContentJson } from './contentFiles';

export function loadCountries(content: ContentService): Promise<Country[]> {
  return loadContentJson<Country[]>(content, COUNTRIES_PATH, Array.isArray);
}

export function loadRegions(content: ContentService, countryCode: string): Promise<Region[]> {
  return loadContentJson<Region[]>(content, getCountryPath(countryCode), Array.isArray);
}

export async function loadTown(
  content: ContentService,
  { countryCode, regionIndex, townName }: TownKey,
): Promise<PrayerLocation> {
  const region = (await loadRegions(content, countryCode))[regionIndex];
  const town = region?.towns.find(([name]) => name === townName);
  if (!region || !town) throw new AppError('contentUnavailable');
  return toLocation(countryCode, region, town);
}

/** Returns `position` with the name, country, time zone and table of the nearest town. */
export async function locateNearestTown(
  content: ContentService,
  position: Coordinates,
): Promise<PrayerLocation> {
  const candidates = listRegionCandidates(position, await loadCountries(content));
  const regionsByCountry = new Map<string, Region[]>();

  let best: { location: PrayerLocation; distance: number } | undefined;
  for (const { countryCode, regionIndex, minDistance } of candidates) {
    if (best && best.distance <= minDistance) break;
    const regions = regionsByCountry.get(countryCode) ?? (await loadRegions(content, countryCode));
    regionsByCountry.set(countryCode, regions);
    const nearest = findNearestTown(position, regions.slice(regionIndex, regionIndex + 1));
    if (nearest && (!best || nearest.distance < best.distance)) {
      const location = toLocation(countryCode, nearest.region, nearest.town);
      best = { location, distance: nearest.distance };
    }
  }
  if (!best) throw new AppError('contentUnavailable');
  return { ...best.location, latitude: position.latitude, longitude: position.longitude };
}

/** `countryCode` limits the search to one country. */
export type TownSearch = (text: string, countryCode?: string) => Promise<TownResult[]>;

/** The returned function keeps the index files that it has read. */
export function createTownSearch(content: ContentService, countries: Country[]): TownSearch {
  const countriesByCode = new Map(countries.map(country => [country.code, country]));
  const indexesByPath = new Map<string, TownIndex>();

  async function loadIndex(path: string): Promise<TownIndex> {
    const index = indexesByPath.get(path) ?? parseTownIndex(await content.readText(path));
    indexesByPath.set(path, index);
    return index;
  }

  async function runQuery({ name, area }: TownQuery, countryCode?: string): Promise<TownResult[]> {
    const foldedName = foldTownName(name);
    if (foldedName === '') return [];
    const foldedArea = foldTownName(area);
    const isAllowed = (entry: TownEntry): boolean =>
      (!countryCode || entry.countryCode === countryCode) &&
      (!foldedArea ||
        isInArea(entry, countriesByCode, areaName => foldTownName(areaName).includes(foldedArea)));
    const shardPath = getShardPath(foldedName);
    const paths = shardPath ? [MAJOR_TOWNS_PATH, shardPath] : [MAJOR_TOWNS_PATH];
    return searchTownIndexes(await Promise.all(paths.map(loadIndex)), foldedName, isAllowed);
  }

  return async (text, countryCode) => {
    for (const query of listTownQueries(text)) {
      const results = await runQuery(query, countryCode);
      if (results.length > 0) return results;
    }
    return [];
  };
}
