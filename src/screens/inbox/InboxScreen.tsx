import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner';
import { EmptyState } from '../../components/molecules/EmptyState';
import { QueryView } from '../../components/molecules/QueryView';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import type { InboxNotification } from '../../features/notifications/notification';
import { useInbox } from '../../hooks/useInbox';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { NotificationCard } from './NotificationCard';

/** Marks `notifications` as read while the screen is visible, and returns the ids that it marked. */
function useMarkAsRead(notifications: InboxNotification[] = []): string[] {
  const { inbox } = useServices();
  const { userId } = useSession();
  const isVisible = useIsScreenVisible();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  useEffect(() => {
    const ids = notifications
      .filter(({ id, readAt }) => !readAt && !markedIds.includes(id))
      .map(({ id }) => id);
    if (!isVisible || ids.length === 0) return;
    setMarkedIds([...markedIds, ...ids]);
    inbox.markAsRead(userId, ids).catch(error => console.warn('Setting readAt failed.', error));
  }, [notifications, isVisible, markedIds, inbox, userId]);
  return markedIds;
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const today = useToday();
  const inbox = useInbox();
  const newIds = useMarkAsRead(inbox.data);
  const permission = useNotificationPermission();

  return (
    <Screen header={{ title: t('title') }} hasOwnScroll>
      <ItemList
        data={inbox.data}
        keyExtractor={notification => notification.id}
        renderItem={({ item }) => (
          <NotificationCard notification={item} isNew={newIds.includes(item.id)} today={today} />
        )}
        ListHeaderComponent={
          permission.isGranted === false ? (
            <Banner
              icon={BellOff}
              message={t('permissionDenied')}
              action={{ label: t('enable'), onPress: permission.enable }}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={inbox} skeletonHeights={[88, 88, 88]}>
            {() => (
              <EmptyState
                icon={Bell}
                title={t('emptyTitle')}
                message={t('empty')}
                action={{
                  label: t('seeGroups'),
                  onPress: () =>
                    navigation.navigate('Tabs', { screen: 'GroupsTab' }, { pop: true }),
                }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
