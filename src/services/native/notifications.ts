import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotificationService } from '../localNotifications';
import { subscribeToNotifeeEvents } from './notifeeEvents';

const GROUP_CHANNEL_ID = 'groups';
/** A drawable in android/app/src/main/res/. */
export const SMALL_ICON = 'ic_notification';
/** Without this press action, a press does not open the app. */
export const PRESS_ACTION = { id: 'default' };

export function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** On Android, notifee parses titles and bodies as HTML, and they contain names that users typed. */
export function toPlatformText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channelName, url } = notification;
  // Creating an existing channel renames it, which keeps its name in the app's language.
  await notifee.createChannel({
    id: GROUP_CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: toPlatformText(title),
    body: toPlatformText(body),
    data: { url },
    android: {
      channelId: GROUP_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      style: { type: AndroidStyle.BIGTEXT, text: toPlatformText(body) },
      pressAction: PRESS_ACTION,
    },
    ios: { sound: 'default' },
  });
}

async function getInitialUrl(): Promise<string | null> {
  const initial = await notifee.getInitialNotification();
  // Android also reports an earlier press of Stop or Snooze, which did not open the app.
  const pressActionId = initial?.pressAction?.id ?? PRESS_ACTION.id;
  return pressActionId === PRESS_ACTION.id ? getUrl(initial?.notification) : null;
}

/**
 * Keeps a press until the app subscribes. On iOS, the press that launches the app is only an event,
 * because notifee's initial notification needs launch options, which an app with scenes lacks.
 */
function createPressSubscription(): LocalNotificationService['subscribeToPresses'] {
  const listeners = new Set<(url: string) => void>();
  let unreportedUrl: string | null = null;

  subscribeToNotifeeEvents(({ type, detail }) => {
    const url = getUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) return;
    if (listeners.size === 0) unreportedUrl = url;
    listeners.forEach(listener => listener(url));
  });

  return listener => {
    listeners.add(listener);
    if (unreportedUrl !== null) listener(unreportedUrl);
    unreportedUrl = null;
    return () => listeners.delete(listener);
  };
}

export function createNotificationService(): LocalNotificationService {
  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    display: displayNotification,
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    getInitialUrl,
    subscribeToPresses: createPressSubscription(),
  };
}
