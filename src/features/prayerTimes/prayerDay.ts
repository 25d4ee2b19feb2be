import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
/** The rows of a timetable, in order. */
export const DAILY_TIMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const VOLUNTARY_PRAYERS = ['tahajjud', 'ishraq', 'duha', 'awwabin'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type DailyTime = (typeof DAILY_TIMES)[number];
export type VoluntaryPrayer = (typeof VOLUNTARY_PRAYERS)[number];

export type DailyTimes = Record<DailyTime, number>;

/** What a method or a table gives, before the user's adjustments. */
export type MethodDay = { times: DailyTimes; isEstimated: boolean };

/** Times are epoch milliseconds at whole minutes. */
export type PrayerDay = DailyTimes & {
  /** The end of suhur. */
  imsak: number;
  /** The sun does not define every time on this date, so a high-latitude rule supplied some. */
  isEstimated: boolean;
};

const timestampSchema = z.number();

export const timetableDaySchema = z.object({
  /** In the location's time zone. */
  date: calendarDateSchema,
  fajr: timestampSchema,
  sunrise: timestampSchema,
  dhuhr: timestampSchema,
  asr: timestampSchema,
  maghrib: timestampSchema,
  isha: timestampSchema,
  imsak: timestampSchema,
  /** In the night that ends with this date's Fajr. */
  tahajjud: timestampSchema,
  ishraq: timestampSchema,
  duha: timestampSchema,
  awwabin: timestampSchema,
  isEstimated: z.boolean(),
  /** A day of fasting, by the user's Hijri offset. */
  isRamadan: z.boolean(),
  source: z.enum(['diyanetTable', 'calculation']),
});

/** A `PrayerDay` with its date, its voluntary prayers and its source. */
export type TimetableDay = z.infer<typeof timetableDaySchema>;

export function isVoluntaryPrayer(name: string): name is VoluntaryPrayer {
  return VOLUNTARY_PRAYERS.some(prayer => prayer === name);
}

export function mapDailyTimes(getValue: (name: DailyTime, index: number) => number): DailyTimes {
  return {
    fajr: getValue('fajr', 0),
    sunrise: getValue('sunrise', 1),
    dhuhr: getValue('dhuhr', 2),
    asr: getValue('asr', 3),
    maghrib: getValue('maghrib', 4),
    isha: getValue('isha', 5),
  };
}

/** False also if a time is NaN. */
export function areInOrder({ fajr, sunrise, dhuhr, asr, maghrib, isha }: DailyTimes): boolean {
  return fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
}
