import type { Language } from '../accounts/profile';
import type { DiyanetTableKey, PrayerLocation } from './location';

export const COUNTRIES_PATH = 'towns/countries.json';
/** Holds the `Bounds` of each country's towns, by country code. */
export const COUNTRY_BOUNDS_PATH = 'towns/bounds.json';

export type Bounds = [south: number, north: number, west: number, east: number];

export type Country = {
  code: string;
  names: Record<Language, string>;
  /** Its names in every language, with their short and former forms. */
  searchNames: string[];
  timeZones: string[];
  /**
   * In the order of the country's file: each region's name, then its other names. The name is
   * empty if the source gives no region.
   */
  regionNames: string[][];
};

export type TownDetails = {
  /** Present if it differs from the region's. */
  timeZone?: string;
  diyanetTable?: DiyanetTableKey;
  /** The other settlements of a Turkish district, which resolve to it as the nearest town. */
  villages?: [latitude: number, longitude: number][];
};

/** A tuple, because there are 170,000 of them. */
export type Town = [name: string, latitude: number, longitude: number, details?: TownDetails];

/** `towns` are in alphabetical order, after a Turkish province's centre. Their names are unique. */
export type Region = { name: string; timeZone: string; towns: Town[] };

export type RegionKey = { countryCode: string; regionIndex: number };

/** Identifies a town in the content files. */
export type TownKey = RegionKey & { townName: string };

export function formatTownKey({ countryCode, regionIndex, townName }: TownKey): string {
  return `${countryCode}/${regionIndex}/${townName}`;
}

export function toLocation(countryCode: string, region: Region, town: Town): PrayerLocation {
  const [name, latitude, longitude, details] = town;
  return {
    name,
    region: region.name,
    countryCode,
    latitude,
    longitude,
    timeZone: details?.timeZone ?? region.timeZone,
    diyanetTable: details?.diyanetTable ?? null,
  };
}
