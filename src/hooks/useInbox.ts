import type { InboxNotification } from '../features/notifications/notification';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useInbox(): LiveQuery<InboxNotification[]> {
  const { inbox } = useServices();
  const { userId } = useSession();
  return useLiveQuery<InboxNotification[]>('inbox', observer =>
    inbox.watchNotifications(userId, observer),
  );
}
