import { z } from 'zod';
import { PRAYERS, VOLUNTARY_PRAYERS } from '../prayerTimes/prayerDay';

export const ALERT_NAMES = [...PRAYERS, ...VOLUNTARY_PRAYERS] as const;
export const ALERT_MODES = ['adhan', 'notification', 'alarm'] as const;

export type AlertName = (typeof ALERT_NAMES)[number];
export type AlertMode = (typeof ALERT_MODES)[number];

export const PRAYER_OFFSET_MINUTES = { min: 0, max: 60, step: 5 };
export const SUHUR_OFFSET_MINUTES = { min: 15, max: 120, step: 15 };

function createOffsetSchema({ min, max, step }: typeof PRAYER_OFFSET_MINUTES): z.ZodNumber {
  return z.number().min(min).max(max).multipleOf(step);
}

const prayerAlertSchema = z.object({
  isEnabled: z.boolean(),
  minutesBefore: createOffsetSchema(PRAYER_OFFSET_MINUTES),
  /** Adds a second alert at the prayer time to an early one. */
  isRepeatedOnTime: z.boolean(),
  mode: z.enum(ALERT_MODES),
});

export const alertSettingsSchema = z.object({
  prayers: z.record(z.enum(ALERT_NAMES), prayerAlertSchema),
  /** `minutesBefore` counts back from imsak. */
  suhur: z.object({
    isEnabled: z.boolean(),
    minutesBefore: createOffsetSchema(SUHUR_OFFSET_MINUTES),
  }),
  /** The time is on the phone's clock. */
  reading: z.object({
    isEnabled: z.boolean(),
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
  }),
  isDueReminderEnabled: z.boolean(),
});

export type PrayerAlertSetting = z.infer<typeof prayerAlertSchema>;
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

const ENABLED: PrayerAlertSetting = {
  isEnabled: true,
  minutesBefore: 0,
  isRepeatedOnTime: false,
  mode: 'notification',
};
const DISABLED: PrayerAlertSetting = { ...ENABLED, isEnabled: false };

/** No adhan or alarm sounds until the user has chosen it. */
export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  prayers: {
    fajr: ENABLED,
    dhuhr: ENABLED,
    asr: ENABLED,
    maghrib: ENABLED,
    isha: ENABLED,
    tahajjud: DISABLED,
    ishraq: DISABLED,
    duha: DISABLED,
    awwabin: DISABLED,
  },
  suhur: { isEnabled: false, minutesBefore: 45 },
  reading: { isEnabled: false, hour: 20, minute: 0 },
  isDueReminderEnabled: true,
};
