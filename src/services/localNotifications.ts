import type { Unsubscribe } from './subscription';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The localized name of the Android channel. */
  channelName: string;
  /** The halqa:// link that a press opens. */
  url: string;
};

export type LocalNotificationService = {
  /** Asks the user if the system still allows that; resolves to whether notifications may show. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  display: (notification: LocalNotification) => Promise<void>;
  /** Removes the app's notifications from the system tray. */
  dismissAll: () => Promise<void>;
  /** The link of the notification whose press started the app. */
  getInitialUrl: () => Promise<string | null>;
  subscribeToPresses: (listener: (url: string) => void) => Unsubscribe;
};
