import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { ButtonRow } from '../../components/molecules/ButtonRow';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { GroupCard } from '../../components/organisms/GroupCard';
import { ItemList } from '../../components/organisms/ItemList';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { Screen } from '../../components/organisms/Screen';
import { filterGroups, type GroupFilter } from '../../features/groups/filterGroups';
import { useMyGroups } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

const EMPTY_MESSAGE_KEYS = {
  active: 'emptyActive',
  completed: 'emptyCompleted',
  created: 'emptyCreated',
} as const;

export function GroupListScreen(): ReactElement {
  const { t } = useTranslation(['groups', 'common', 'discover']);
  const navigation = useNavigation();
  const { userId } = useSession();
  const { isLargeText } = useTheme();
  const today = useToday();
  const myGroups = useMyGroups();
  const [filter, setFilter] = useState<GroupFilter>('active');
  const openGroup = useCallback(
    (groupId: string) => navigation.navigate('Group', { groupId }),
    [navigation],
  );
  const openCreateGroup = (): void => navigation.navigate('CreateGroup');

  // With large text they follow the groups, which they would otherwise push off the screen.
  const areShortcutsLast = isLargeText && myGroups.data?.length !== 0;
  const shortcuts = (
    <ButtonRow
      buttons={[
        {
          icon: Compass,
          label: t('discover:title'),
          onPress: () => navigation.navigate('Discover'),
        },
        { icon: Ticket, label: t('enterCode'), onPress: () => navigation.navigate('EnterCode') },
      ]}
    />
  );
  const header = (
    <Column gap="md" style={styles.margin}>
      <PageTitle
        title={t('common:tabGroups')}
        actions={
          <Button
            size="small"
            icon={Plus}
            label={t('new')}
            accessibleName={t('newGroup')}
            onPress={openCreateGroup}
          />
        }
      />
      <OfflineBanner />
      {!areShortcutsLast && shortcuts}
      <SegmentedControl
        label={t('common:tabGroups')}
        options={[
          { value: 'active', label: t('filterActive') },
          { value: 'completed', label: t('filterCompleted') },
          { value: 'created', label: t('filterCreated') },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </Column>
  );

  return (
    <Screen hasOwnScroll>
      <ItemList
        data={filterGroups(myGroups.data ?? [], filter, userId)}
        keyExtractor={group => group.id}
        renderItem={({ item }) => <GroupCard group={item} today={today} onOpen={openGroup} />}
        ListHeaderComponent={header}
        ListFooterComponent={areShortcutsLast ? shortcuts : null}
        ListFooterComponentStyle={styles.margin}
        ListEmptyComponent={
          <QueryView query={myGroups} skeletonHeights={[104, 104, 104]}>
            {groups => (
              <EmptyState
                icon={Users}
                title={groups.length === 0 ? t('emptyTitle') : undefined}
                message={t(EMPTY_MESSAGE_KEYS[filter])}
                action={{ label: t('create'), onPress: openCreateGroup }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  margin: { paddingTop: spacing.md },
});
