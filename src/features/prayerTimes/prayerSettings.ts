import { z } from 'zod';
import { MAX_HIJRI_OFFSET } from '../hijri/hijriDate';
import { getDefaultAsrSchool, getDefaultMethod } from './countryDefaults';
import { isDiyanetMethod, METHOD_IDS, type MethodId } from './methods';
import { DAILY_TIMES, mapDailyTimes } from './prayerDay';

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = ['twilightAngle', 'seventhOfNight', 'middleOfNight'] as const;
export const MAX_ADJUSTMENT_MINUTES = 30;

/** Nearer the equator, every night has a true dawn and dusk. */
export const MIN_HIGH_LATITUDE = 45;

export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const prayerSettingsSchema = z.object({
  /** Null follows the location's country. */
  method: z.enum(METHOD_IDS).nullable(),
  /** Null follows the location's country. */
  asrSchool: z.enum(ASR_SCHOOLS).nullable(),
  highLatitudeRule: z.enum(HIGH_LATITUDE_RULES),
  /** Minutes added to each time. */
  adjustments: z.record(
    z.enum(DAILY_TIMES),
    z.int().min(-MAX_ADJUSTMENT_MINUTES).max(MAX_ADJUSTMENT_MINUTES),
  ),
  hijriOffset: z.int().min(-MAX_HIJRI_OFFSET).max(MAX_HIJRI_OFFSET),
});

export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;
export type ResolvedSettings = PrayerSettings & { method: MethodId; asrSchool: AsrSchool };

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  method: null,
  asrSchool: null,
  highLatitudeRule: 'twilightAngle',
  adjustments: mapDailyTimes(() => 0),
  hijriOffset: 0,
};

export function resolveSettings(
  settings: Partial<PrayerSettings>,
  countryCode: string,
): ResolvedSettings {
  return {
    ...DEFAULT_PRAYER_SETTINGS,
    ...settings,
    method: settings.method ?? getDefaultMethod(countryCode),
    asrSchool: settings.asrSchool ?? getDefaultAsrSchool(countryCode),
  };
}

/** Diyanet and the Moonsighting Committee have rules of their own for short nights. */
export function usesHighLatitudeRule(method: MethodId, latitude: number): boolean {
  const hasOwnRule = isDiyanetMethod(method) || method === 'moonsighting';
  return !hasOwnRule && Math.abs(latitude) >= MIN_HIGH_LATITUDE;
}

export function hasAdjustments({ adjustments }: PrayerSettings): boolean {
  return DAILY_TIMES.some(name => adjustments[name] !== 0);
}
