import { jest } from '@jest/globals';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  type Event,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { NativeModules } from 'react-native';

type PendingTrigger = { notification: Notification; trigger: TimestampTrigger };

export type NotifeeSimulation = {
  pending: Map<string, PendingTrigger>;
  displayed: Map<string, Notification>;
  settings: NotificationSettings;
  /** Sends `event` to the background handler and waits for it, as a headless task does. */
  emitEvent: (event: Event) => Promise<void>;
  /** Sets Jest's clock and delivers the triggers that are due by then. */
  advanceClock: (timestamp: number) => Promise<void>;
};

/** Jest loads notifee as on iOS, where its validator skips the Android options. */
function validateForBothPlatforms(notification: Notification): Notification {
  return {
    ...validateNotification(notification),
    android: validateAndroidNotification(notification.android),
  };
}

/** Gives notifee's Jest mock state and the library's own validators. Mock the library first. */
export function simulateNotifee(): NotifeeSimulation {
  const mock = jest.mocked(notifee);
  const pending = new Map<string, PendingTrigger>();
  const displayed = new Map<string, Notification>();
  const settings = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
    ios: { sound: IOSNotificationSetting.ENABLED },
  } as NotificationSettings;

  NativeModules.HalqaAlarm = {
    createAlarmChannel: jest.fn(async () => undefined),
    canUseFullScreen: jest.fn(async () => true),
  };
  mock.getNotificationSettings.mockImplementation(async () => settings);
  mock.createTriggerNotification.mockClear().mockImplementation(async (notification, trigger) => {
    const id = String(notification.id);
    pending.set(id, {
      notification: validateForBothPlatforms(notification),
      trigger: validateTrigger(trigger) as TimestampTrigger,
    });
    return id;
  });
  mock.getTriggerNotifications.mockImplementation(async () => [...pending.values()]);
  mock.getTriggerNotificationIds.mockImplementation(async () => [...pending.keys()]);
  mock.cancelTriggerNotifications.mockImplementation(async ids =>
    ids?.forEach(id => pending.delete(id)),
  );
  mock.displayNotification.mockImplementation(async notification => {
    displayed.set(String(notification.id), validateForBothPlatforms(notification));
    return String(notification.id);
  });
  mock.getDisplayedNotifications.mockImplementation(async () =>
    [...displayed].map(([id, notification]) => ({
      id,
      notification,
      trigger: {} as TimestampTrigger,
    })),
  );
  mock.cancelDisplayedNotification.mockImplementation(async id => void displayed.delete(id));
  mock.cancelDisplayedNotifications.mockImplementation(async ids =>
    ids?.forEach(id => displayed.delete(id)),
  );

  async function emitEvent(event: Event): Promise<void> {
    await mock.onBackgroundEvent.mock.lastCall?.[0](event);
  }

  async function advanceClock(timestamp: number): Promise<void> {
    jest.setSystemTime(timestamp);
    for (const [id, { notification, trigger }] of [...pending]) {
      if (trigger.timestamp > timestamp) continue;
      pending.delete(id);
      displayed.set(id, notification);
      await emitEvent({ type: EventType.DELIVERED, detail: { notification } });
    }
  }

  return { pending, displayed, settings, emitEvent, advanceClock };
}
