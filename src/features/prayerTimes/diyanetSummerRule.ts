/**
 * Diyanet's rule for short nights, reconstructed from its German tables. The gap is the run of days
 * without an 18° dawn. Within it and on its two edge days, Fajr and Isha are fixed shares of the
 * night. On each side, a linear ramp joins them to the true times.
 */
import { DAY_MS } from '../location/timeZones';
import type { DailyTimes } from './prayerDay';
import { MINUTES_PER_DAY } from './sun';

const FAJR_TO_ISHA_SHARE_RATIO = 18 / 16;
const RAMP_MINUTES = 20;
const HALF_YEAR_DAYS = 183;

export type Site = {
  /** Equal for sites whose `getTrueMinutes` gives equal Fajr, sunrise, Maghrib and Isha. */
  key: string;
  isNorthern: boolean;
  /** Minutes after 00:00 UT of `epochDay`. */
  getTrueMinutes: (epochDay: number) => DailyTimes;
};

type Twilight = Pick<DailyTimes, 'fajr' | 'isha'>;
type RampPoint = { day: number; minutes: number };
type Ramp = { edge: RampPoint; end: RampPoint };
type SeasonSide = { edgeDay: number; fajr: Ramp; isha: Ramp };
type Season = { share: number; spring: SeasonSide; autumn: SeasonSide };

function findSummerSolstice(epochDay: number, isNorthern: boolean): number {
  if (isNorthern) return Date.UTC(new Date(epochDay * DAY_MS).getUTCFullYear(), 5, 21) / DAY_MS;
  const year = new Date((epochDay - HALF_YEAR_DAYS) * DAY_MS).getUTCFullYear();
  return Date.UTC(year, 11, 21) / DAY_MS;
}

/** Returns the first day beyond `startDay` in `direction` that matches, within half a year. */
function findDay(startDay: number, direction: 1 | -1, isMatch: (day: number) => boolean): number {
  let distance = 1;
  while (distance < HALF_YEAR_DAYS && !isMatch(startDay + direction * distance)) distance++;
  return startDay + direction * distance;
}

function getNightLength({ sunrise, maghrib }: DailyTimes): number {
  return MINUTES_PER_DAY - (maghrib - sunrise);
}

function getGapTwilight(times: DailyTimes, share: number): Twilight {
  const ishaDelay = share * getNightLength(times);
  return {
    fajr: times.sunrise - ishaDelay * FAJR_TO_ISHA_SHARE_RATIO,
    isha: times.maghrib + ishaDelay,
  };
}

function findSeason(solstice: number, { getTrueMinutes }: Site): Season {
  const hasDawn = (day: number): boolean => !Number.isNaN(getTrueMinutes(day).fajr);
  const lastTrueDay = getTrueMinutes(findDay(solstice, -1, hasDawn));
  const maghribToFajr = lastTrueDay.fajr + MINUTES_PER_DAY - lastTrueDay.maghrib;
  const share = maghribToFajr / 3 / getNightLength(lastTrueDay);

  function findSide(direction: 1 | -1): SeasonSide {
    const edgeDay = findDay(solstice, direction, hasDawn);
    const edge = getGapTwilight(getTrueMinutes(edgeDay), share);
    const fajrEnd = edge.fajr + RAMP_MINUTES;
    const ishaEnd = edge.isha - RAMP_MINUTES;
    const fajrEndDay = findDay(edgeDay, direction, day => getTrueMinutes(day).fajr >= fajrEnd);
    const ishaEndDay = findDay(edgeDay, direction, day => getTrueMinutes(day).isha <= ishaEnd);
    const createRamp = (name: keyof Twilight, endDay: number): Ramp => ({
      edge: { day: edgeDay, minutes: edge[name] },
      end: { day: endDay, minutes: getTrueMinutes(endDay)[name] },
    });
    return { edgeDay, fajr: createRamp('fajr', fajrEndDay), isha: createRamp('isha', ishaEndDay) };
  }
  return { share, spring: findSide(-1), autumn: findSide(1) };
}

// Finding a season evaluates up to 300 days, and consecutive dates need the same one.
let lastSeason: { key: string; season: Season } | undefined;

function getSeason(solstice: number, site: Site): Season {
  const key = `${site.key}/${solstice}`;
  if (lastSeason?.key !== key) lastSeason = { key, season: findSeason(solstice, site) };
  return lastSeason.season;
}

/** Returns undefined beyond the ramp's end. */
function interpolate({ edge, end }: Ramp, day: number): number | undefined {
  const progress = (day - edge.day) / (end.day - edge.day);
  return progress < 1 ? edge.minutes + progress * (end.minutes - edge.minutes) : undefined;
}

/** Returns the minutes of `epochDay`, with Fajr and Isha replaced where the rule applies. */
export function applySummerRule(epochDay: number, site: Site): DailyTimes {
  const times = site.getTrueMinutes(epochDay);
  const solstice = findSummerSolstice(epochDay, site.isNorthern);
  const { share, spring, autumn } = getSeason(solstice, site);
  if (epochDay >= spring.edgeDay && epochDay <= autumn.edgeDay) {
    return { ...times, ...getGapTwilight(times, share) };
  }
  const side = epochDay < solstice ? spring : autumn;
  return {
    ...times,
    fajr: interpolate(side.fajr, epochDay) ?? times.fajr,
    isha: interpolate(side.isha, epochDay) ?? times.isha,
  };
}
