import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { isFromBlockedUser } from '../features/discover/blockedUsers';
import { buildAppUrl } from '../features/links/appLinks';
import type { InboxNotification } from '../features/notifications/notification';
import { getNotificationPath } from '../features/notifications/notificationPath';
import { useNotificationText } from '../hooks/useNotificationText';
import { useServices } from '../hooks/useServices';
import { useBlockedUsersStore } from '../store/blockedUsersStore';

/** Shows each push message as a system notification in the user's language. */
export function usePushMessages(): void {
  const { push, notifications } = useServices();
  const { t } = useTranslation('inbox');
  const getText = useNotificationText();

  const displayMessage = useEffectEvent((message: InboxNotification) => {
    if (isFromBlockedUser(message, useBlockedUsersStore.getState().userIds)) return;
    notifications
      .display({
        id: message.id,
        title: message.groupTitle,
        body: getText(message),
        channelName: t('channelName'),
        url: buildAppUrl(getNotificationPath(message)),
      })
      .catch(error => console.warn(`Displaying notification ${message.id} failed.`, error));
  });

  useEffect(() => push.onMessage(message => displayMessage(message)), [push]);
}
