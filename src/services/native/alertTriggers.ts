import notifee, {
  AndroidNotificationSetting,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { REFILL_ALERT_ID } from '../../features/alerts/planAlerts';
import { listRetainedAlerts, type ScheduledAlert } from '../../features/alerts/scheduledAlert';
import type { AlertService } from '../alerts';
import type { Clock } from '../device';
import { readAlert, registerSignals, toNotification, toTrigger } from './alertNotification';
import { isAuthorized } from './notifications';

/** notifee throws for a timestamp that has passed by the time it validates it. */
const MIN_LEAD_MS = 1_000;

export function canScheduleExactly({ android }: NotificationSettings): boolean {
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function getPendingAlerts(): Promise<ScheduledAlert[]> {
  const pending = await notifee.getTriggerNotifications();
  return pending.flatMap(({ notification }) => readAlert(notification) ?? []);
}

export function createAlertTriggers(clock: Clock): Pick<AlertService, 'applyPlan' | 'schedule'> {
  // In memory only: a force stop cancels Android's alarms but keeps notifee's records of them, so
  // each new process sets every trigger again.
  let appliedFingerprints = new Set<string>();

  async function createTriggers(
    alerts: ScheduledAlert[],
    settings: NotificationSettings,
  ): Promise<void> {
    // iOS can refuse requests until the user allows notifications.
    if (Platform.OS === 'ios' && !isAuthorized(settings)) return;
    await registerSignals(alerts);
    await Promise.all(
      alerts
        .filter(alert => alert.timestamp > clock.now() + MIN_LEAD_MS)
        .map(alert =>
          notifee.createTriggerNotification(
            toNotification(alert),
            toTrigger(alert, canScheduleExactly(settings)),
          ),
        ),
    );
  }

  async function applyPlan(plan: ScheduledAlert[]): Promise<void> {
    const [settings, pendingIds, pendingAlerts] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.getTriggerNotificationIds(),
      getPendingAlerts(),
    ]);
    const retainedAlerts = listRetainedAlerts(pendingAlerts, clock.now());
    const keptIds = new Set([...plan, ...retainedAlerts].map(({ id }) => id));
    await notifee.cancelTriggerNotifications(pendingIds.filter(id => !keptIds.has(id)));

    // iOS holds a trigger as a wall-clock time, which is another instant in another time zone.
    const conditions = [canScheduleExactly(settings), clock.getTimeZone()];
    const getFingerprint = (alert: ScheduledAlert): string => JSON.stringify([alert, conditions]);
    const alerts = [...plan, ...retainedAlerts];
    const changedAlerts = alerts.filter(
      alert => !pendingIds.includes(alert.id) || !appliedFingerprints.has(getFingerprint(alert)),
    );
    // If a call fails, the next plan must not rely on what was applied before.
    appliedFingerprints = new Set();
    await createTriggers(changedAlerts, settings);
    appliedFingerprints = new Set(alerts.map(getFingerprint));
    await notifee.cancelDisplayedNotification(REFILL_ALERT_ID);
  }

  return {
    applyPlan,
    schedule: async alert => createTriggers([alert], await notifee.getNotificationSettings()),
  };
}
