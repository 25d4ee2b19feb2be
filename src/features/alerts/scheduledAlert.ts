import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../location/timeZones';
import { alertSignalSchema } from './alertSignal';

/** An alert with all of its text, so that Stop and Snooze need no other state. */
export const scheduledAlertSchema = z.object({
  id: z.string(),
  timestamp: z.number(),
  signal: alertSignalSchema,
  title: z.string(),
  /** Replaces a title such as "Asr in 15 minutes", which is wrong after a snooze. */
  snoozedTitle: z.string(),
  body: z.string(),
  /** The halqa:// link that a press opens. */
  url: z.string(),
  labels: z.object({ channel: z.string(), stop: z.string(), snooze: z.string() }),
});

export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;

const SNOOZE_ALERT_ID = 'snooze';
export const TEST_ALERT_ID = 'test';
export const SNOOZE_MINUTES = 5;

/** Android delivers an inexact trigger within one hour. A later alert would announce a wrong time. */
const MAX_DELAY_MS = HOUR_MS;
const MAX_DELAYED_COUNT = 2;
const TRIGGER_LIMITS = { android: 50, ios: 64 };

export type AlertPlatform = keyof typeof TRIGGER_LIMITS;

/** The snoozed alarm, the test alert and delayed alerts hold triggers beside the plan. */
export function getPlanCapacity(platform: AlertPlatform): number {
  return TRIGGER_LIMITS[platform] - [SNOOZE_ALERT_ID, TEST_ALERT_ID].length - MAX_DELAYED_COUNT;
}

export function createSnoozedAlert(alert: ScheduledAlert, now: number): ScheduledAlert {
  const timestamp = now + SNOOZE_MINUTES * MINUTE_MS;
  return { ...alert, id: SNOOZE_ALERT_ID, title: alert.snoozedTitle, timestamp };
}

export function isExpired(alert: ScheduledAlert, now: number): boolean {
  return now - alert.timestamp > MAX_DELAY_MS;
}

/**
 * Returns the pending alerts that a new plan must not cancel although it lacks them. A plan holds
 * only future alerts, so this includes one that is due and that the system has yet to deliver.
 */
export function listRetainedAlerts(pendingAlerts: ScheduledAlert[], now: number): ScheduledAlert[] {
  const isUnplanned = ({ id }: ScheduledAlert): boolean =>
    id === SNOOZE_ALERT_ID || id === TEST_ALERT_ID;
  const currentAlerts = pendingAlerts.filter(alert => !isExpired(alert, now));
  const delayedAlerts = currentAlerts
    .filter(
      alert => !isUnplanned(alert) && alert.timestamp <= now && alert.signal.urgency !== 'reminder',
    )
    .sort((a, b) => b.timestamp - a.timestamp);
  return [...currentAlerts.filter(isUnplanned), ...delayedAlerts.slice(0, MAX_DELAYED_COUNT)];
}
