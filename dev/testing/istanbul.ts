import { DEFAULT_PRAYER_SETTINGS } from '../../src/features/prayerTimes/prayerSettings';

/** The prayer store's state for İstanbul, with calculated times. */
export const ISTANBUL_PRAYER_STATE = {
  location: {
    name: 'İstanbul',
    region: '',
    countryCode: 'TR',
    latitude: 41.01384,
    longitude: 28.94966,
    timeZone: 'Europe/Istanbul',
    diyanetTable: null,
  },
  settings: DEFAULT_PRAYER_SETTINGS,
  confirmedTimeZone: 'Europe/Istanbul',
};

/** Returns `time` in İstanbul on 1 January 2027, when Asr is at 15:32 and Maghrib at 17:53. */
export function getIstanbulTimestamp(time: string): number {
  return Date.parse(`2027-01-01T${time}+03:00`);
}
