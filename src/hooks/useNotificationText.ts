import { useTranslation } from 'react-i18next';
import type { NotificationPayload } from '../features/notifications/notification';
import { useGroupText } from './useGroupText';

/** Returns a function that puts a notification into words. */
export function useNotificationText(): (notification: NotificationPayload) => string {
  const { t } = useTranslation('inbox');
  const { getPartName } = useGroupText();
  return notification => {
    switch (notification.type) {
      case 'unitTaken':
      case 'unitAssigned':
      case 'unitReleased': {
        const first = getPartName(notification.groupType, notification);
        const count = notification.unitCount - 1;
        const part = count > 0 ? t('andMore', { part: first, count }) : first;
        const text = t(notification.type, { name: notification.actorName, part });
        const { othersUnitCount } = notification;
        return othersUnitCount ? t('andOthers', { text, count: othersUnitCount }) : text;
      }
      case 'closingPrayerReceived':
      case 'readingReminder':
        return t(notification.type, { name: notification.actorName });
      case 'groupCompleted':
        return t(notification.isClosingHolder ? 'groupCompletedForHolder' : 'groupCompleted');
      default:
        return t(notification.type);
    }
  };
}
