import type { Coordinates } from './location';
import type { Bounds, Region, Town } from './towns';

/** Returns a squared distance in degrees of latitude. It serves only to compare distances. */
export type DistanceMeasure = (latitude: number, longitude: number) => number;

export type NearestTown = { region: Region; town: Town; distance: number };

/** Uses an equirectangular projection around `origin`, which is accurate for nearby points. */
export function createDistanceMeasure(origin: Coordinates): DistanceMeasure {
  const longitudeScale = Math.cos((origin.latitude * Math.PI) / 180);
  return (latitude, longitude) => {
    const longitudeGap = Math.abs(longitude - origin.longitude);
    const eastWest = (longitudeGap > 180 ? 360 - longitudeGap : longitudeGap) * longitudeScale;
    const northSouth = latitude - origin.latitude;
    return eastWest * eastWest + northSouth * northSouth;
  };
}

/** A country or region, and the least distance that one of its towns can have. */
export type Candidate<Key> = { key: Key; minDistance: number };

/** Returns the areas in the order of the distance from `origin` to their bounds. */
export function listCandidates<Key>(origin: Coordinates, areas: [Key, Bounds][]): Candidate<Key>[] {
  const measure = createDistanceMeasure(origin);
  function measureToBounds([south, north, west, east]: Bounds): number {
    const latitude = Math.min(Math.max(origin.latitude, south), north);
    return origin.longitude >= west && origin.longitude <= east
      ? measure(latitude, origin.longitude)
      : Math.min(measure(latitude, west), measure(latitude, east));
  }
  return areas
    .map(([key, bounds]) => ({ key, minDistance: measureToBounds(bounds) }))
    .sort((first, second) => first.minDistance - second.minDistance);
}

export function findNearestTown(origin: Coordinates, regions: Region[]): NearestTown | undefined {
  const measure = createDistanceMeasure(origin);
  let nearest: NearestTown | undefined;
  for (const region of regions) {
    for (const town of region.towns) {
      // Indexing is several times faster than destructuring in an interpreter.
      let distance = measure(town[1], town[2]);
      town[3]?.villages?.forEach(village => {
        distance = Math.min(distance, measure(village[0], village[1]));
      });
      if (!nearest || distance < nearest.distance) nearest = { region, town, distance };
    }
  }
  return nearest;
}
