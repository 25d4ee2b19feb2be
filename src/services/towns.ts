import { AppError } from '../features/errors/AppError';
import {
  getCountryPath,
  parseCountryFile,
  type CountryFile,
} from '../features/location/countryFile';
import type { Coordinates, PrayerLocation } from '../features/location/location';
import { findNearestTown, listCandidates } from '../features/location/nearestTown';
import { getShardPath, MAJOR_TOWNS_PATH } from '../features/location/townIndex';
import { createAreaTest } from '../features/location/townQuery';
import {
  COUNTRIES_PATH,
  COUNTRY_BOUNDS_PATH,
  toLocation,
  type Bounds,
  type Country,
  type Region,
  type RegionKey,
  type TownKey,
} from '../features/location/towns';
import { searchTowns, type TownResult } from '../features/location/townSearch';
import type { ContentService } from './content';
import { loadContentJson } from './contentFiles';

export function loadCountries(content: ContentService): Promise<Country[]> {
  return loadContentJson<Country[]>(content, COUNTRIES_PATH, Array.isArray);
}

async function loadCountryFile(content: ContentService, countryCode: string): Promise<CountryFile> {
  return parseCountryFile(await content.readText(getCountryPath(countryCode)));
}

export async function loadRegion(
  content: ContentService,
  { countryCode, regionIndex }: RegionKey,
): Promise<Region> {
  const region = (await loadCountryFile(content, countryCode)).getRegion(regionIndex);
  if (!region) throw new AppError('contentUnavailable');
  return region;
}

export async function loadTown(content: ContentService, key: TownKey): Promise<PrayerLocation> {
  const region = await loadRegion(content, key);
  const town = region.towns.find(([name]) => name === key.townName);
  if (!town) throw new AppError('contentUnavailable');
  return toLocation(key.countryCode, region, town);
}

/** Returns `position` with the name, country, time zone and table of the nearest town. */
export async function locateNearestTown(
  content: ContentService,
  position: Coordinates,
): Promise<PrayerLocation> {
  const countryBounds = await loadContentJson<Record<string, Bounds>>(
    content,
    COUNTRY_BOUNDS_PATH,
    Boolean,
  );
  let location: PrayerLocation | undefined;
  let distance = Infinity;
  for (const country of listCandidates(position, Object.entries(countryBounds))) {
    if (country.minDistance >= distance) break;
    const { regionBounds, getRegion } = await loadCountryFile(content, country.key);
    for (const candidate of listCandidates(position, [...regionBounds.entries()])) {
      if (candidate.minDistance >= distance) break;
      const region = getRegion(candidate.key);
      const nearest = region && findNearestTown(position, [region]);
      if (!nearest || nearest.distance >= distance) continue;
      location = toLocation(country.key, nearest.region, nearest.town);
      distance = nearest.distance;
    }
  }
  if (!location) throw new AppError('contentUnavailable');
  return { ...location, latitude: position.latitude, longitude: position.longitude };
}

/** `countryCode` limits the search to one country. */
export type TownSearch = (text: string, countryCode?: string) => Promise<TownResult[]>;

/** The returned function keeps the index files that it has read. */
export function createTownSearch(content: ContentService, countries: Country[]): TownSearch {
  const isInArea = createAreaTest(countries);
  const indexTextsByPath = new Map<string, string>();

  async function loadIndexText(path: string): Promise<string> {
    const indexText = indexTextsByPath.get(path) ?? (await content.readText(path));
    indexTextsByPath.set(path, indexText);
    return indexText;
  }

  function loadIndexTexts(key: string): Promise<string[]> {
    const shardPath = getShardPath(key);
    const paths = shardPath ? [MAJOR_TOWNS_PATH, shardPath] : [MAJOR_TOWNS_PATH];
    return Promise.all(paths.map(loadIndexText));
  }

  return (text, countryCode) =>
    searchTowns(text, {
      loadIndexTexts,
      isAllowed: (entry, query) =>
        (!countryCode || entry.countryCode === countryCode) && isInArea(entry, query),
    });
}
