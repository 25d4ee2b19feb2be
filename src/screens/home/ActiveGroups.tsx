import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { QueryView } from '../../components/molecules/QueryView';
import { SectionHeader } from '../../components/molecules/SectionHeader';
import { GroupCard } from '../../components/organisms/GroupCard';
import type { Group } from '../../features/groups/group';
import { listHomeGroups } from '../../features/home/homeGroups';
import { useMyGroups } from '../../hooks/useGroups';
import { useToday } from '../../hooks/useToday';

const MAX_GROUP_COUNT = 3;

function ActiveGroupList({ groups }: { groups: Group[] }): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const today = useToday();
  const homeGroups = listHomeGroups(groups, today);
  const openGroup = useCallback(
    (groupId: string) => navigation.navigate('Group', { groupId }),
    [navigation],
  );

  return (
    <>
      {homeGroups.slice(0, MAX_GROUP_COUNT).map(group => (
        <GroupCard key={group.id} group={group} today={today} onOpen={openGroup} />
      ))}
      {homeGroups.length === 0 && (
        <Card>
          {groups.length === 0 && <AppText variant="subtitle">{t('emptyTitle')}</AppText>}
          <AppText color="textMuted">{t('emptyActive')}</AppText>
          <Button label={t('newGroup')} onPress={() => navigation.navigate('CreateGroup')} />
          <Button
            variant="tonal"
            label={t('enterCode')}
            onPress={() => navigation.navigate('EnterCode')}
          />
        </Card>
      )}
    </>
  );
}

export function ActiveGroups(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const query = useMyGroups();
  const seeAll = {
    label: t('common:seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'GroupsTab' }),
  };

  return (
    <Column gap="sm">
      <SectionHeader title={t('activeGroups')} action={query.data?.length ? seeAll : undefined} />
      <QueryView query={query} skeletonHeights={[104, 104]}>
        {groups => <ActiveGroupList groups={groups} />}
      </QueryView>
    </Column>
  );
}
