import notifee, { IOSNotificationSetting } from '@notifee/react-native';
import { Linking } from 'react-native';
import { PLATFORM_BLOCKERS, type AlertBlocker } from '../../features/alerts/alertBlockers';
import type { AlertPlatform } from '../../features/alerts/scheduledAlert';
import { getAlarmModule } from './alarmModule';
import { getChannelId } from './alertNotification';
import { canScheduleExactly, getPendingAlerts } from './alertTriggers';
import { isAuthorized } from './notifications';

/** Returns a channel that the user has turned off and that a pending alert uses. */
async function findBlockedChannelId(): Promise<string | undefined> {
  const [channels, alerts] = await Promise.all([notifee.getChannels(), getPendingAlerts()]);
  const usedIds = new Set(alerts.map(({ signal }) => getChannelId(signal)));
  return channels.find(({ id, blocked }) => blocked && usedIds.has(id))?.id;
}

type SystemSetting = { isBlocking: () => Promise<boolean>; open: () => Promise<void> };

const SYSTEM_SETTINGS: Record<AlertBlocker, SystemSetting> = {
  notifications: {
    isBlocking: async () => !isAuthorized(await notifee.getNotificationSettings()),
    // The system shows its dialog only until the user has refused it.
    open: async () => {
      if (!isAuthorized(await notifee.requestPermission())) await Linking.openSettings();
    },
  },
  sound: {
    isBlocking: async () =>
      (await notifee.getNotificationSettings()).ios.sound === IOSNotificationSetting.DISABLED,
    open: () => Linking.openSettings(),
  },
  channel: {
    isBlocking: async () => (await findBlockedChannelId()) !== undefined,
    open: async () => notifee.openNotificationSettings(await findBlockedChannelId()),
  },
  exactTiming: {
    isBlocking: async () => !canScheduleExactly(await notifee.getNotificationSettings()),
    open: () => notifee.openAlarmPermissionSettings(),
  },
  fullScreen: {
    isBlocking: async () => !(await getAlarmModule().canUseFullScreen()),
    open: () => getAlarmModule().openFullScreenSettings(),
  },
  battery: {
    isBlocking: () => notifee.isBatteryOptimizationEnabled(),
    open: () => notifee.openBatteryOptimizationSettings(),
  },
};

export async function getBlockers(platform: AlertPlatform): Promise<AlertBlocker[]> {
  const blockers = PLATFORM_BLOCKERS[platform];
  const results = await Promise.all(blockers.map(blocker => SYSTEM_SETTINGS[blocker].isBlocking()));
  return blockers.filter((_, index) => results[index]);
}

export function openBlockerSettings(blocker: AlertBlocker): Promise<void> {
  return SYSTEM_SETTINGS[blocker].open();
}
