import { useMemo } from 'react';
import { isFromBlockedUser } from '../features/discover/blockedUsers';
import type { InboxNotification } from '../features/notifications/notification';
import { useBlockedUsersStore } from '../store/blockedUsersStore';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useInbox(): LiveQuery<InboxNotification[]> {
  const { inbox } = useServices();
  const { userId } = useSession();
  const blockedUserIds = useBlockedUsersStore(state => state.userIds);
  const query = useLiveQuery<InboxNotification[]>('inbox', observer =>
    inbox.watchNotifications(userId, observer),
  );
  const data = useMemo(
    () => query.data?.filter(notification => !isFromBlockedUser(notification, blockedUserIds)),
    [query.data, blockedUserIds],
  );
  return { ...query, data };
}
