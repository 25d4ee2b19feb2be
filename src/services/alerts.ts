import type { AlertBlocker } from '../features/alerts/alertBlockers';
import type { AlertPlatform, ScheduledAlert } from '../features/alerts/scheduledAlert';
import type { Unsubscribe } from './subscription';

/** Alerts that the system delivers at a set time, also when the app is closed. */
export type AlertService = {
  platform: AlertPlatform;
  /** Makes `plan` the pending triggers, beside those of `listRetainedAlerts`. Calls must not overlap. */
  applyPlan: (plan: ScheduledAlert[]) => Promise<void>;
  /** `refill` runs after each delivery that the app learns of; a background task waits for it. */
  subscribeToDeliveries: (refill: () => Promise<void>) => Unsubscribe;
  /** Schedules one alert outside the plan. */
  schedule: (alert: ScheduledAlert) => Promise<void>;
  /** Removes the shown notifications that can name a group. */
  dismissAccountNotifications: () => Promise<void>;

  /** Shows `alert` now with its sound, once and without the alarm screen. */
  playPreview: (alert: ScheduledAlert) => Promise<void>;
  stopPreview: () => Promise<void>;

  /** The active blockers, in the order of `PLATFORM_BLOCKERS`. */
  getBlockers: () => Promise<AlertBlocker[]>;
  openBlockerSettings: (blocker: AlertBlocker) => Promise<void>;

  getRingingAlarm: () => Promise<ScheduledAlert | null>;
  stopAlarm: (alarm: ScheduledAlert) => Promise<void>;
  snoozeAlarm: (alarm: ScheduledAlert) => Promise<void>;
  /** Android only: iOS has no alarm screen. */
  closeAlarmScreen: () => void;
};
