import type { LocationService } from '../../src/services/location';

const TIMEOUT_MS = 10_000;

/** The browser's position. Tests set it, or withhold the permission, through Playwright. */
export const browserLocation: LocationService = {
  getCurrentPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) => resolve({ position: { latitude, longitude } }),
        ({ code, PERMISSION_DENIED }) =>
          resolve({ failure: code === PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: TIMEOUT_MS },
      ),
    ),
};
