import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotificationService } from '../localNotifications';

const GROUP_CHANNEL_ID = 'groups';
/** A drawable in android/app/src/main/res/. */
const SMALL_ICON = 'ic_notification';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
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
function toPlatformText(text: string): string {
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
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

/** Call at the top level of an entry point: Android can deliver an event before React mounts. */
export function createNotificationService(): LocalNotificationService {
  const pressListeners = new Set<(url: string) => void>();

  function handleEvent({ type, detail }: Event): void {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) pressListeners.forEach(listener => listener(url));
  }

  notifee.onForegroundEvent(handleEvent);
  // notifee keeps one background handler for the whole app.
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    display: displayNotification,
    getInitialUrl: async () => getUrl((await notifee.getInitialNotification())?.notification),
    subscribeToPresses: listener => {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
