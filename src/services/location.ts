import type { Coordinates } from '../features/location/location';

/** 'unavailable' covers a timeout and location services that are turned off. */
export type PositionFailure = 'denied' | 'unavailable';

export type PositionResult = { position: Coordinates } | { failure: PositionFailure };

export type LocationService = {
  /** Asks for permission if needed. Never rejects. */
  getCurrentPosition: () => Promise<PositionResult>;
};
