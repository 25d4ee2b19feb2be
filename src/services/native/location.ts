import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import type { LocationService, PositionResult } from '../location';

const PERMISSION_DENIED_CODE = 1;
const MAX_POSITION_AGE_MS = 5 * 60_000;

/** Quick, and works indoors. */
const NETWORK_OPTIONS = { enableHighAccuracy: false, timeout: 8_000 };
/** Works without a connection. */
const SATELLITE_OPTIONS = { enableHighAccuracy: true, timeout: 20_000 };

function requestPosition(options: GeolocationOptions): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) => resolve({ position: { latitude, longitude } }),
      ({ code }) =>
        resolve({ failure: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      { ...options, maximumAge: MAX_POSITION_AGE_MS },
    ),
  );
}

/** The library asks for the while-in-use permission itself on both platforms. */
export const location: LocationService = {
  getCurrentPosition: async () => {
    const result = await requestPosition(NETWORK_OPTIONS);
    const isUnavailable = 'failure' in result && result.failure === 'unavailable';
    return isUnavailable ? requestPosition(SATELLITE_OPTIONS) : result;
  },
};
