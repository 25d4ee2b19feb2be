import * as adhan from 'adhan';
import type { Coordinates } from '../location/location';
import { DAY_MS, MINUTE_MS } from '../location/timeZones';
import { ADHAN_METHODS, type AdhanMethodId } from './methods';
import { mapDailyTimes, type MethodDay } from './prayerDay';
import { usesHighLatitudeRule, type AsrSchool, type HighLatitudeRule } from './prayerSettings';
import {
  getAsrHourAngle,
  getHourAngle,
  getNoonAltitude,
  HORIZON_ALTITUDE,
  MINUTES_PER_DAY,
  type SunPosition,
} from './sun';

const UMM_AL_QURA_RAMADAN_ISHA_INTERVAL = 120;

/** With a lower noon sun, the Asr of `adhan` diverges by up to an hour and can precede Dhuhr. */
const MIN_NOON_ALTITUDE = 5;

/** In degrees, between a twilight angle and the sun's depression at midnight. */
const MIN_TWILIGHT_CLEARANCE = 0.05;

const ADHAN_RULES = {
  twilightAngle: adhan.HighLatitudeRule.TwilightAngle,
  seventhOfNight: adhan.HighLatitudeRule.SeventhOfTheNight,
  middleOfNight: adhan.HighLatitudeRule.MiddleOfTheNight,
} satisfies Record<HighLatitudeRule, string>;

type AdhanInput = Coordinates & {
  method: AdhanMethodId;
  asrSchool: AsrSchool;
  highLatitudeRule: HighLatitudeRule;
  /** Umm al-Qura delays Isha in Ramadan. */
  hasRamadanIsha: boolean;
  /** On the calculated day. */
  sun: SunPosition;
};

/**
 * If the sun barely reaches `angle` at midnight, the Fajr or Isha of `adhan` diverges by an hour
 * or more. Returns an angle that the sun then does not reach, so that the high-latitude rule applies.
 */
function getStableAngle(angle: number, { sun, latitude }: AdhanInput): number {
  // The sun's depression at midnight equals its noon altitude at the opposite latitude.
  const clearance = Math.abs(getNoonAltitude(sun, -latitude) - angle);
  return clearance < MIN_TWILIGHT_CLEARANCE ? angle + 2 * MIN_TWILIGHT_CLEARANCE : angle;
}

function createParameters(input: AdhanInput): adhan.CalculationParameters {
  const parameters = ADHAN_METHODS[input.method]();
  parameters.fajrAngle = getStableAngle(parameters.fajrAngle, input);
  parameters.ishaAngle = getStableAngle(parameters.ishaAngle, input);
  parameters.madhab = input.asrSchool === 'hanafi' ? adhan.Madhab.Hanafi : adhan.Madhab.Shafi;
  parameters.polarCircleResolution = adhan.PolarCircleResolution.AqrabBalad;
  // `adhan` applies its rule at every latitude. The middle of the night never overrides a true time.
  const hasRule = usesHighLatitudeRule(input.method, input.latitude);
  parameters.highLatitudeRule = ADHAN_RULES[hasRule ? input.highLatitudeRule : 'middleOfNight'];
  if (input.hasRamadanIsha) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_INTERVAL;
  }
  return parameters;
}

/** Whether twilight outlasts the rule's portion of the night, which `adhan` does not report. */
function isTwilightLimited(
  sun: SunPosition,
  latitude: number,
  parameters: adhan.CalculationParameters,
): boolean {
  const halfDay = getHourAngle(sun, latitude, HORIZON_ALTITUDE);
  const nightLength = MINUTES_PER_DAY - 2 * halfDay;
  const fitsPortion = (angle: number, portion: number): boolean =>
    getHourAngle(sun, latitude, -angle) - halfDay <= portion * nightLength;
  const portions = parameters.nightPortions();
  const isIshaTrue =
    parameters.ishaInterval > 0 || fitsPortion(parameters.ishaAngle, portions.isha);
  return !isIshaTrue || !fitsPortion(parameters.fajrAngle, portions.fajr);
}

/** Returns the times around the transit of `epochDay`, in epoch milliseconds. */
export function calculateAdhanTimes(epochDay: number, input: AdhanInput): MethodDay {
  const parameters = createParameters(input);
  // `adhan` reads the date's fields in the phone's time zone.
  const utcDate = new Date(epochDay * DAY_MS);
  const phoneNoon = new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    12,
  );
  const coordinates = new adhan.Coordinates(input.latitude, input.longitude);
  const result = new adhan.PrayerTimes(coordinates, phoneNoon, parameters);
  // `adhan` rounds the seconds of a time but leaves its milliseconds.
  const times = mapDailyTimes(name => Math.floor(result[name].getTime() / MINUTE_MS) * MINUTE_MS);

  const { sun, latitude, asrSchool } = input;
  if (getNoonAltitude(sun, latitude) < MIN_NOON_ALTITUDE) {
    times.asr = times.dhuhr + Math.ceil(getAsrHourAngle(sun, latitude, asrSchool)) * MINUTE_MS;
  }
  return { times, isEstimated: isTwilightLimited(sun, latitude, parameters) };
}
