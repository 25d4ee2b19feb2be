import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type Notification,
  type NotificationAndroid,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { getSoundFileName } from '../../features/alerts/adhanRecordings';
import type { AlertSignal } from '../../features/alerts/alertSignal';
import { scheduledAlertSchema, type ScheduledAlert } from '../../features/alerts/scheduledAlert';
import { HOUR_MS, MINUTE_MS } from '../../features/location/timeZones';
import { ALARM_ACTIVITY, getAlarmModule } from './alarmModule';
import { PRESS_ACTION, SMALL_ICON, toPlatformText } from './notifications';

export const PREVIEW_ID = 'preview';
const STOP_ACTION_ID = 'stop';
export const SNOOZE_ACTION_ID = 'snooze';

/** Android fixes a channel's sound and importance at creation: increase this to change them. */
const CHANNEL_VERSION = 1;
const ALARM_CATEGORY_ID = 'alarm';

const ALARM_TIMEOUT_MS = 10 * MINUTE_MS;
/** Android drops an app's new notifications while it shows too many, so old ones must expire. */
const NOTIFICATION_TIMEOUT_MS = 12 * HOUR_MS;

export function getChannelId({ urgency, sound }: AlertSignal): string {
  return `${urgency}-${sound}-v${CHANNEL_VERSION}`;
}

function getSoundName({ sound }: AlertSignal, extension = ''): string {
  return sound === 'system' ? 'default' : getSoundFileName(sound) + extension;
}

function getImportance({ urgency }: AlertSignal): AndroidImportance {
  return urgency === 'reminder' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
}

async function createChannel({ signal, labels }: ScheduledAlert): Promise<void> {
  const [id, name, sound] = [getChannelId(signal), labels.channel, getSoundName(signal)];
  // notifee's channels follow the ringer, which an alarm must not.
  if (signal.urgency === 'alarm') await getAlarmModule().createAlarmChannel(id, name, sound);
  else await notifee.createChannel({ id, name, sound, importance: getImportance(signal) });
}

/** Creates or renames the Android channels, or the iOS action category, that `alerts` name. */
export async function registerSignals(alerts: ScheduledAlert[]): Promise<void> {
  if (Platform.OS === 'android') {
    const alertsByChannel = new Map(alerts.map(alert => [getChannelId(alert.signal), alert]));
    await Promise.all([...alertsByChannel.values()].map(createChannel));
  } else if (alerts[0]) {
    const { snooze, stop } = alerts[0].labels;
    const actions = [
      { id: SNOOZE_ACTION_ID, title: snooze },
      { id: STOP_ACTION_ID, title: stop },
    ];
    await notifee.setNotificationCategories([{ id: ALARM_CATEGORY_ID, actions }]);
  }
}

/** A notification that plays the alert's sound once. */
function toPlainNotification({ id, signal, title, body }: ScheduledAlert): Notification {
  return {
    id,
    title: toPlatformText(title),
    body: toPlatformText(body),
    android: {
      channelId: getChannelId(signal),
      smallIcon: SMALL_ICON,
      style: { type: AndroidStyle.BIGTEXT, text: toPlatformText(body) },
      pressAction: PRESS_ACTION,
      showTimestamp: true,
      timeoutAfter: NOTIFICATION_TIMEOUT_MS,
      // Android 7 has no channels and reads these two instead.
      sound: getSoundName(signal),
      importance: getImportance(signal),
    },
    ios: {
      sound: getSoundName(signal, '.caf'),
      interruptionLevel: signal.urgency === 'reminder' ? 'active' : 'timeSensitive',
    },
  };
}

export function toPreviewNotification(alert: ScheduledAlert): Notification {
  return toPlainNotification({ ...alert, id: PREVIEW_ID });
}

/** Android removes a notification, which ends its sound, when one of its actions is pressed. */
function getAndroidControls({ signal, labels }: ScheduledAlert): NotificationAndroid {
  const stopAction = { title: labels.stop, pressAction: { id: STOP_ACTION_ID } };
  if (signal.urgency !== 'alarm') return signal.sound === 'system' ? {} : { actions: [stopAction] };
  return {
    actions: [{ title: labels.snooze, pressAction: { id: SNOOZE_ACTION_ID } }, stopAction],
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    fullScreenAction: { id: 'alarm', launchActivity: ALARM_ACTIVITY },
    loopSound: true,
    timeoutAfter: ALARM_TIMEOUT_MS,
  };
}

export function toNotification(alert: ScheduledAlert): Notification {
  const { android, ios, ...content } = toPlainNotification(alert);
  return {
    ...content,
    data: { url: alert.url, alert: JSON.stringify(alert) },
    android: { ...android, ...getAndroidControls(alert) },
    ios: alert.signal.urgency === 'alarm' ? { ...ios, categoryId: ALARM_CATEGORY_ID } : ios,
  };
}

/** The inverse of `toNotification`. Null for a group's notification and for a preview. */
export function readAlert(notification: Notification | undefined): ScheduledAlert | null {
  const json = notification?.data?.alert;
  if (typeof json !== 'string') return null;
  return scheduledAlertSchema.safeParse(JSON.parse(json)).data ?? null;
}

/** notifee silently drops an exact trigger without the permission, so `isExact` must reflect it. */
export function toTrigger(
  { timestamp, signal }: ScheduledAlert,
  isExact: boolean,
): TimestampTrigger {
  const exactType =
    signal.urgency === 'alarm'
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: isExact ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}
