import type { Coordinates } from '../location/location';
import { DAY_MS, MINUTE_MS } from '../location/timeZones';
import { applySummerRule } from './diyanetSummerRule';
import { DIYANET_FAJR_ANGLE, DIYANET_ISHA_ANGLES, type DiyanetMethodId } from './methods';
import { mapDailyTimes, type DailyTimes, type MethodDay } from './prayerDay';
import { MIN_HIGH_LATITUDE, type AsrSchool } from './prayerSettings';
import {
  getAsrHourAngle,
  getHourAngle,
  getMeanNoon,
  getSunPosition,
  HORIZON_ALTITUDE,
} from './sun';

/** Diyanet's margins in minutes, plus seconds that were fitted to its tables. */
const MARGINS: DailyTimes = {
  fajr: 0 + 2 / 60,
  sunrise: -7 + 2 / 60,
  dhuhr: 5 + 1 / 60,
  asr: 4 + 4 / 60,
  maghrib: 7 + 2 / 60,
  isha: 0 + 2 / 60,
};

type DiyanetInput = Coordinates & { method: DiyanetMethodId; asrSchool: AsrSchool };

/**
 * Returns minutes after 00:00 UT, NaN where the sun does not reach the angle. Like Diyanet, it takes
 * the sun's position once per date and does not iterate; a more exact model matches its tables less.
 */
function calculateMinutes(epochDay: number, input: DiyanetInput): DailyTimes {
  const { latitude, longitude, method, asrSchool } = input;
  const sun = getSunPosition(epochDay);
  const transit = getMeanNoon(longitude) - sun.equationOfTime;
  const halfDay = getHourAngle(sun, latitude, HORIZON_ALTITUDE);
  return {
    fajr: transit - getHourAngle(sun, latitude, -DIYANET_FAJR_ANGLE) + MARGINS.fajr,
    sunrise: transit - halfDay + MARGINS.sunrise,
    dhuhr: transit + MARGINS.dhuhr,
    asr: transit + getAsrHourAngle(sun, latitude, asrSchool) + MARGINS.asr,
    maghrib: transit + halfDay + MARGINS.maghrib,
    isha: transit + getHourAngle(sun, latitude, -DIYANET_ISHA_ANGLES[method]) + MARGINS.isha,
  };
}

/** Returns the times around the transit of `epochDay`, in epoch milliseconds. */
export function calculateDiyanetTimes(epochDay: number, input: DiyanetInput): MethodDay {
  const trueMinutes = calculateMinutes(epochDay, input);
  const minutes =
    Math.abs(input.latitude) < MIN_HIGH_LATITUDE
      ? trueMinutes
      : applySummerRule(epochDay, {
          key: `${input.latitude}/${input.longitude}/${input.method}`,
          isNorthern: input.latitude > 0,
          getTrueMinutes: day => calculateMinutes(day, input),
        });
  return {
    times: mapDailyTimes(name => epochDay * DAY_MS + Math.round(minutes[name]) * MINUTE_MS),
    isEstimated: minutes.fajr !== trueMinutes.fajr || minutes.isha !== trueMinutes.isha,
  };
}
