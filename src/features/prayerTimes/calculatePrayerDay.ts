import type { CalendarDate } from '../dates/calendarDate';
import type { Coordinates } from '../location/location';
import { DAY_MS, getUtcOffset, HOUR_MS, MINUTE_MS } from '../location/timeZones';
import { isRamadanDate } from '../ramadan/ramadan';
import { calculateAdhanTimes } from './adhanMethod';
import { getImsakMinutesBeforeFajr } from './countryDefaults';
import { calculateDiyanetTimes } from './diyanetMethod';
import { isDiyanetMethod } from './methods';
import {
  areInOrder,
  mapDailyTimes,
  type DailyTimes,
  type MethodDay,
  type PrayerDay,
} from './prayerDay';
import { resolveSettings, type PrayerSettings, type ResolvedSettings } from './prayerSettings';
import { getHourAngle, getMeanNoon, getSunPosition, HORIZON_ALTITUDE } from './sun';

const LATITUDE_STEP = 0.5;

/** Where times are calculated. `countryCode` is in upper case. */
export type PrayerSite = Coordinates & { timeZone: string; countryCode: string };

export type PrayerDayRequest = Coordinates & {
  /** In `timeZone`, whatever the phone's zone. */
  date: CalendarDate;
  timeZone: string;
  countryCode: string;
  /** An omitted field defaults by country. */
  settings?: Partial<PrayerSettings>;
};

function validateRequest({ date, latitude, longitude }: PrayerDayRequest): void {
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
    throw new RangeError(
      `latitude must be within ±90 and longitude within ±180; received ${latitude}, ${longitude}.`,
    );
  }
  if (new Date(date).toJSON()?.slice(0, 10) !== date) {
    throw new RangeError(`date must be an existing date as YYYY-MM-DD; received "${date}".`);
  }
}

/** Returns the UT day whose transit falls on the local date. They differ near the date line. */
function findTransitDay(utcMidnight: number, { longitude, timeZone }: PrayerSite): number {
  const meanNoon = getMeanNoon(longitude) * MINUTE_MS;
  const localNoon = meanNoon + getUtcOffset(utcMidnight + meanNoon, timeZone);
  return utcMidnight / DAY_MS - Math.floor(localNoon / DAY_MS);
}

/** Uses the nearest latitude at which the sun rises and sets and the times are in order. */
function calculateOrderedTimes(
  date: CalendarDate,
  site: PrayerSite,
  { method, asrSchool, highLatitudeRule, hijriOffset }: ResolvedSettings,
): MethodDay {
  const { longitude } = site;
  const epochDay = findTransitDay(Date.parse(date), site);
  const sun = getSunPosition(epochDay);
  const hasRamadanIsha = method === 'ummAlQura' && isRamadanDate(date, hijriOffset);
  for (let distance = 0; distance <= Math.abs(site.latitude); distance += LATITUDE_STEP) {
    const latitude = site.latitude - Math.sign(site.latitude) * distance;
    if (Number.isNaN(getHourAngle(sun, latitude, HORIZON_ALTITUDE))) continue;
    const { times, isEstimated } = isDiyanetMethod(method)
      ? calculateDiyanetTimes(epochDay, { latitude, longitude, asrSchool, method })
      : calculateAdhanTimes(epochDay, {
          latitude,
          longitude,
          asrSchool,
          method,
          highLatitudeRule,
          hasRamadanIsha,
          sun,
        });
    const isFajrAfterLastMaghrib = times.maghrib - times.fajr < DAY_MS;
    if (areInOrder(times) && isFajrAfterLastMaghrib) {
      return { times, isEstimated: isEstimated || distance > 0 };
    }
  }
  throw new Error(`Method "${method}" gives no ordered times on ${date}.`);
}

/** Adds the user's minutes, keeping each time at least a minute after the previous one. */
export function adjustPrayerDay(
  { times, isEstimated }: MethodDay,
  adjustments: DailyTimes,
  countryCode: string,
): PrayerDay {
  let previousTime = -Infinity;
  const { fajr, sunrise, dhuhr, asr, maghrib, isha } = mapDailyTimes(name => {
    previousTime = Math.max(times[name] + adjustments[name] * MINUTE_MS, previousTime + MINUTE_MS);
    return previousTime;
  });
  const imsak = fajr - getImsakMinutesBeforeFajr(countryCode) * MINUTE_MS;
  return { fajr, sunrise, dhuhr, asr, maghrib, isha, imsak, isEstimated };
}

/** Changes a day only if `timeZone` is about 12 hours off its longitude, so that noon is at midnight. */
function moveDhuhrOntoDate(day: PrayerDay, date: CalendarDate, timeZone: string): PrayerDay {
  const midnight = Date.parse(date);
  const getTimeOfDay = (time: number): number => time + getUtcOffset(time, timeZone) - midnight;
  let shift = 0;
  while (getTimeOfDay(day.dhuhr + shift) < 0) shift += HOUR_MS;
  while (getTimeOfDay(day.dhuhr + shift) >= DAY_MS) shift -= HOUR_MS;
  if (shift === 0) return day;
  return {
    ...mapDailyTimes(name => day[name] + shift),
    imsak: day.imsak + shift,
    isEstimated: true,
  };
}

/** `calculatePrayerDay` for input that is already valid, such as each date of a timetable. */
export function calculateSiteDay(
  date: CalendarDate,
  site: PrayerSite,
  settings: ResolvedSettings,
): PrayerDay {
  const methodDay = calculateOrderedTimes(date, site, settings);
  const day = adjustPrayerDay(methodDay, settings.adjustments, site.countryCode);
  return moveDhuhrOntoDate(day, date, site.timeZone);
}

/**
 * Returns six ordered times with Dhuhr on `request.date`; the others may cross midnight.
 * Throws a RangeError for invalid coordinates, an invalid date or an unknown time zone.
 */
export function calculatePrayerDay(request: PrayerDayRequest): PrayerDay {
  validateRequest(request);
  const countryCode = request.countryCode.toUpperCase();
  const settings = resolveSettings(request.settings ?? {}, countryCode);
  return calculateSiteDay(request.date, { ...request, countryCode }, settings);
}
