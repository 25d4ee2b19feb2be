import { DAY_MS } from '../location/timeZones';
import type { AsrSchool } from './prayerSettings';

/** The sun's centre at sunrise and sunset, in degrees: refraction plus the disc's radius. */
export const HORIZON_ALTITUDE = -0.833;
export const MINUTES_PER_DAY = 1440;

const RADIANS_PER_DEGREE = Math.PI / 180;
const MINUTES_PER_DEGREE = 4;
const J2000_EPOCH_DAY = Date.UTC(2000, 0, 1, 12) / DAY_MS;
const SHADOW_FACTORS: Record<AsrSchool, number> = { standard: 1, hanafi: 2 };

/** `declination` is in radians and `equationOfTime` in minutes. */
export type SunPosition = { declination: number; equationOfTime: number };

/** The US Naval Observatory's approximation, at 00:00 UT of `epochDay` (days since 1970-01-01). */
export function getSunPosition(epochDay: number): SunPosition {
  const days = epochDay - J2000_EPOCH_DAY;
  const meanAnomaly = (357.529 + 0.98560028 * days) * RADIANS_PER_DEGREE;
  const meanLongitude = 280.459 + 0.98564736 * days;
  const eclipticLongitude =
    (meanLongitude + 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly)) *
    RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 0.00000036 * days) * RADIANS_PER_DEGREE;
  const rightAscension =
    Math.atan2(Math.cos(obliquity) * Math.sin(eclipticLongitude), Math.cos(eclipticLongitude)) /
    RADIANS_PER_DEGREE;
  const difference = meanLongitude - rightAscension;
  return {
    declination: Math.asin(Math.sin(obliquity) * Math.sin(eclipticLongitude)),
    equationOfTime: MINUTES_PER_DEGREE * (difference - 360 * Math.round(difference / 360)),
  };
}

/** Minutes after 00:00 UT at which the mean sun crosses `longitude`. */
export function getMeanNoon(longitude: number): number {
  return (MINUTES_PER_DAY / 2 - MINUTES_PER_DEGREE * longitude) % MINUTES_PER_DAY;
}

/** Minutes between transit and the sun's passing `altitude` degrees; NaN if it never does. */
export function getHourAngle(
  { declination }: SunPosition,
  latitude: number,
  altitude: number,
): number {
  const latitudeRadians = latitude * RADIANS_PER_DEGREE;
  const cosine =
    (Math.sin(altitude * RADIANS_PER_DEGREE) - Math.sin(latitudeRadians) * Math.sin(declination)) /
    (Math.cos(latitudeRadians) * Math.cos(declination));
  return (Math.acos(cosine) / RADIANS_PER_DEGREE) * MINUTES_PER_DEGREE;
}

/** Degrees above the horizon at transit. */
export function getNoonAltitude({ declination }: SunPosition, latitude: number): number {
  return 90 - Math.abs(latitude - declination / RADIANS_PER_DEGREE);
}

/** Minutes after transit at which a shadow has grown by the school's number of object heights. */
export function getAsrHourAngle(sun: SunPosition, latitude: number, asrSchool: AsrSchool): number {
  const noonShadow = 1 / Math.tan(getNoonAltitude(sun, latitude) * RADIANS_PER_DEGREE);
  const altitude = Math.atan(1 / (SHADOW_FACTORS[asrSchool] + noonShadow)) / RADIANS_PER_DEGREE;
  return getHourAngle(sun, latitude, altitude);
}
