import { MINUTE_MS } from '../location/timeZones';
import { isDiyanetMethod, type MethodId } from './methods';
import type { DailyTimes, VoluntaryPrayer } from './prayerDay';

const DIYANET_ISHRAQ_MINUTES = 45;
const ISHRAQ_MINUTES = 20;
const AWWABIN_MINUTES = 15;

function findTimeBetween(start: number, end: number, fraction: number): number {
  return Math.round((start + (end - start) * fraction) / MINUTE_MS) * MINUTE_MS;
}

/** Tahajjud begins with the last third of the night from `previousMaghrib` to the Fajr of `day`. */
export function calculateVoluntaryTimes(
  day: DailyTimes,
  previousMaghrib: number,
  method: MethodId,
): Record<VoluntaryPrayer, number> {
  const ishraqMinutes = isDiyanetMethod(method) ? DIYANET_ISHRAQ_MINUTES : ISHRAQ_MINUTES;
  return {
    tahajjud: findTimeBetween(previousMaghrib, day.fajr, 2 / 3),
    ishraq: day.sunrise + ishraqMinutes * MINUTE_MS,
    duha: findTimeBetween(day.sunrise, day.dhuhr, 1 / 2),
    awwabin: day.maghrib + AWWABIN_MINUTES * MINUTE_MS,
  };
}
