import { z } from 'zod';
import { PRAYERS, type Prayer } from '../prayerTimes/prayerDay';
import type { AlertMode, AlertName } from './alertSettings';

/** How an alert gets attention. Each value has its own Android channel. */
export const alertSignalSchema = z.object({
  /** An alarm takes the screen and repeats its sound; a reminder does not interrupt a Focus. */
  urgency: z.enum(['reminder', 'prayer', 'alarm']),
  sound: z.enum([...PRAYERS, 'tone', 'system']),
});

export type AlertSignal = z.infer<typeof alertSignalSchema>;

export const REMINDER_SIGNAL: AlertSignal = { urgency: 'reminder', sound: 'system' };
export const NOTIFICATION_SIGNAL: AlertSignal = { urgency: 'prayer', sound: 'system' };
export const TONE_ALARM_SIGNAL: AlertSignal = { urgency: 'alarm', sound: 'tone' };

/** The voluntary prayers have no adhan of their own and use Isha's. */
export function getAdhanPrayer(name: AlertName): Prayer {
  return PRAYERS.find(prayer => prayer === name) ?? 'isha';
}

export function getPrayerSignal(name: AlertName, mode: AlertMode): AlertSignal {
  if (mode === 'notification') return NOTIFICATION_SIGNAL;
  return { urgency: mode === 'alarm' ? 'alarm' : 'prayer', sound: getAdhanPrayer(name) };
}

export function getAlertMode({ urgency, sound }: AlertSignal): AlertMode {
  if (urgency === 'alarm') return 'alarm';
  return sound === 'system' ? 'notification' : 'adhan';
}
