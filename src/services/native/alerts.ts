import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  createSnoozedAlert,
  isExpired,
  type ScheduledAlert,
} from '../../features/alerts/scheduledAlert';
import type { AlertService } from '../alerts';
import type { Clock } from '../device';
import { getAlarmModule } from './alarmModule';
import { getBlockers, openBlockerSettings } from './alertBlockers';
import {
  PREVIEW_ID,
  readAlert,
  registerSignals,
  SNOOZE_ACTION_ID,
  toPreviewNotification,
} from './alertNotification';
import { createAlertTriggers } from './alertTriggers';
import { subscribeToNotifeeEvents } from './notifeeEvents';

function stopPreview(): Promise<void> {
  return notifee.cancelDisplayedNotification(PREVIEW_ID);
}

async function playPreview(alert: ScheduledAlert): Promise<void> {
  await stopPreview();
  await registerSignals([alert]);
  await notifee.displayNotification(toPreviewNotification(alert));
}

async function getRingingAlarm(): Promise<ScheduledAlert | null> {
  const alarms = (await notifee.getDisplayedNotifications())
    .flatMap(({ notification }) => readAlert(notification) ?? [])
    .filter(({ signal }) => signal.urgency === 'alarm');
  return alarms.sort((a, b) => b.timestamp - a.timestamp)[0] ?? null;
}

async function dismissAccountNotifications(): Promise<void> {
  const ids = (await notifee.getDisplayedNotifications())
    .filter(
      ({ notification }) => (readAlert(notification)?.signal.urgency ?? 'reminder') === 'reminder',
    )
    .flatMap(({ id }) => id ?? []);
  await notifee.cancelDisplayedNotifications(ids);
}

/** Call at the top level of an entry point, so that Snooze works with the app closed. */
export function createAlertService(clock: Clock): AlertService {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const triggers = createAlertTriggers(clock);

  function stopAlarm({ id }: ScheduledAlert): Promise<void> {
    return notifee.cancelDisplayedNotification(id);
  }

  async function snoozeAlarm(alarm: ScheduledAlert): Promise<void> {
    // If scheduling fails, the alarm keeps ringing rather than being lost.
    await triggers.schedule(createSnoozedAlert(alarm, clock.now()));
    await stopAlarm(alarm);
  }

  subscribeToNotifeeEvents(async ({ type, detail }) => {
    const alert = readAlert(detail.notification);
    if (!alert) return;
    // After a reboot, notifee delivers every trigger that came due while the phone was off.
    if (type === EventType.DELIVERED && isExpired(alert, clock.now())) await stopAlarm(alert);
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === SNOOZE_ACTION_ID) {
      await snoozeAlarm(alert);
    }
  });

  return {
    platform,
    ...triggers,
    subscribeToDeliveries: refill =>
      subscribeToNotifeeEvents(async ({ type, detail }) => {
        if (type === EventType.DELIVERED && readAlert(detail.notification)) await refill();
      }),
    dismissAccountNotifications,
    playPreview,
    stopPreview,
    getBlockers: () => getBlockers(platform),
    openBlockerSettings,
    getRingingAlarm,
    stopAlarm,
    snoozeAlarm,
    closeAlarmScreen: () => getAlarmModule().closeAlarmScreen(),
  };
}
