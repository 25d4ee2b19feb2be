import * as adhan from 'adhan';
import type { Coordinates } from '../location/location';
import { DAY_MS } from '../location/timeZones';
import { ADHAN_METHODS, type AdhanMethodId } from './methods';
import { mapDailyTimes, type DailyTimes } from './prayerDay';
import { usesHighLatitudeRule, type AsrSchool, type HighLatitudeRule } from './prayerSettings';
import { getHourAngle, getSunPosition, HORIZON_ALTITUDE, MINUTES_PER_DAY } from './sun';

const UMM_AL_QURA_RAMADAN_ISHA_INTERVAL = 120;

const ADHAN_RULES = {
  twilightAngle: adhan.HighLatitudeRule.TwilightAngle,
  seventhOfNight: adhan.HighLatitudeRule.SeventhOfTheNight,
  middleOfNight: adhan.HighLatitudeRule.MiddleOfTheNight,
} satisfies Record<HighLatitudeRule, string>;

type AdhanInput = Coordinates & {
  method: AdhanMethodId;
  asrSchool: AsrSchool;
  highLatitudeRule: HighLatitudeRule;
  isRamadan: boolean;
};

function createParameters(input: AdhanInput): adhan.CalculationParameters {
  const parameters = ADHAN_METHODS[input.method]();
  parameters.madhab = input.asrSchool === 'hanafi' ? adhan.Madhab.Hanafi : adhan.Madhab.Shafi;
  parameters.polarCircleResolution = adhan.PolarCircleResolution.AqrabBalad;
  // `adhan` applies its rule at every latitude. The middle of the night never overrides a true time.
  const hasRule = usesHighLatitudeRule(input.method, input.latitude);
  parameters.highLatitudeRule = ADHAN_RULES[hasRule ? input.highLatitudeRule : 'middleOfNight'];
  if (input.method === 'ummAlQura' && input.isRamadan) {
    parameters.ishaInterval = UMM_AL_QURA_RAMADAN_ISHA_INTERVAL;
  }
  return parameters;
}

/** Whether twilight outlasts the rule's portion of the night, which `adhan` does not report. */
function isTwilightLimited(
  epochDay: number,
  latitude: number,
  parameters: adhan.CalculationParameters,
): boolean {
  const sun = getSunPosition(epochDay);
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
export function calculateAdhanTimes(
  epochDay: number,
  input: AdhanInput,
): DailyTimes & { isEstimated: boolean } {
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
  const times = new adhan.PrayerTimes(coordinates, phoneNoon, parameters);
  return {
    ...mapDailyTimes(name => times[name].getTime()),
    isEstimated: isTwilightLimited(epochDay, input.latitude, parameters),
  };
}
