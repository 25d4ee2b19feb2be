/**
 * A country's content file. Its first line is the JSON of each region's bounds, and each further
 * line the JSON of one region, so that a reader parses only the regions that it needs.
 */
import type { Bounds, Region, Town, TownDetails } from './towns';

const NAME_SEPARATOR = '|';
const STEPS_PER_DEGREE = 1000;

/** Coordinates are whole steps from the south-west corner of the region's bounds. */
type EncodedRegion = Omit<Region, 'towns'> & {
  names: string;
  northSteps: number[];
  eastSteps: number[];
  /** By town index. */
  details: Record<number, TownDetails | undefined>;
};

export type CountryFile = {
  /** Each encloses the towns of the region with its index. */
  regionBounds: Bounds[];
  /** Undefined if the country has no region with this index. */
  getRegion: (regionIndex: number) => Region | undefined;
};

export function getCountryPath(countryCode: string): string {
  return `towns/countries/${countryCode}.jsonl`;
}

function toSteps(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE);
}

function encodeRegion({ name, timeZone, towns }: Region, [south, , west]: Bounds): EncodedRegion {
  return {
    name,
    timeZone,
    names: towns.map(([townName]) => townName).join(NAME_SEPARATOR),
    northSteps: towns.map(([, latitude]) => toSteps(latitude - south)),
    eastSteps: towns.map(([, , longitude]) => toSteps(longitude - west)),
    details: Object.fromEntries(towns.map(([, , , details], index) => [index, details])),
  };
}

function decodeRegion(encoded: EncodedRegion, [south, , west]: Bounds): Region {
  const { name, timeZone, names, northSteps, eastSteps, details } = encoded;
  const [southSteps, westSteps] = [toSteps(south), toSteps(west)];
  const towns = names
    .split(NAME_SEPARATOR)
    .map((townName, index): Town => [
      townName,
      (southSteps + (northSteps[index] ?? NaN)) / STEPS_PER_DEGREE,
      (westSteps + (eastSteps[index] ?? NaN)) / STEPS_PER_DEGREE,
      details[index],
    ]);
  return { name, timeZone, towns };
}

export function formatCountryFile(regions: { region: Region; bounds: Bounds }[]): string {
  const regionBounds = regions.map(({ bounds }) => bounds);
  const encodedRegions = regions.map(({ region, bounds }) => encodeRegion(region, bounds));
  return [regionBounds, ...encodedRegions].map(value => JSON.stringify(value)).join('\n');
}

export function parseCountryFile(text: string): CountryFile {
  const [boundsLine = '', ...regionLines] = text.split('\n');
  const regionBounds: Bounds[] = JSON.parse(boundsLine);
  return {
    regionBounds,
    getRegion(regionIndex) {
      const [line, bounds] = [regionLines[regionIndex], regionBounds[regionIndex]];
      return line && bounds ? decodeRegion(JSON.parse(line), bounds) : undefined;
    },
  };
}
