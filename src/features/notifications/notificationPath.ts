import type { NotificationPayload } from './notification';

/** Returns the link path of the screen that a notification opens. */
export function getNotificationPath(notification: NotificationPayload): string {
  const groupPath = `groups/${notification.groupId}`;
  switch (notification.type) {
    case 'groupCompleted':
    case 'closingPrayerReceived':
      return `${groupPath}/completion`;
    case 'removedFromGroup':
      return 'inbox';
    default:
      return groupPath;
  }
}
