import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { toLocalNoon, type CalendarDate } from '../../src/features/dates/calendarDate';
import type { PrayerLocation } from '../../src/features/location/location';
import { mapDailyTimes, type DailyTimes } from '../../src/features/prayerTimes/prayerDay';

export type PresetName = keyof typeof CalculationMethod;

/** The baseline: what an app gets from `adhan` with a preset and no other setting. */
export function calculatePresetTimes(
  presetName: PresetName,
  { latitude, longitude }: Pick<PrayerLocation, 'latitude' | 'longitude'>,
  date: CalendarDate,
): DailyTimes {
  const coordinates = new Coordinates(latitude, longitude);
  const times = new PrayerTimes(coordinates, toLocalNoon(date), CalculationMethod[presetName]());
  return mapDailyTimes(name => times[name].getTime());
}
