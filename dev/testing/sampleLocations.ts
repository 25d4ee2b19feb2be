import type { PrayerLocation } from '../../src/features/location/location';

function defineLocation(
  name: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  timeZone: string,
): PrayerLocation {
  return { name, region: '', countryCode, latitude, longitude, timeZone, diyanetTable: null };
}

export const ISTANBUL: PrayerLocation = {
  ...defineLocation('İstanbul', 'TR', 41.01384, 28.94966, 'Europe/Istanbul'),
  diyanetTable: { province: 'istanbul', id: '9541' },
};
export const BERLIN = defineLocation('Berlin', 'DE', 52.52437, 13.41053, 'Europe/Berlin');
export const CHICAGO = defineLocation('Chicago', 'US', 41.85003, -87.65005, 'America/Chicago');
export const JAKARTA = defineLocation('Jakarta', 'ID', -6.21462, 106.84513, 'Asia/Jakarta');
export const KABUL = defineLocation('Kabul', 'AF', 34.52813, 69.17233, 'Asia/Kabul');
export const MECCA = defineLocation('Mecca', 'SA', 21.4225, 39.8262, 'Asia/Riyadh');
export const TROMSO = defineLocation('Tromsø', 'NO', 69.6489, 18.95508, 'Europe/Oslo');
