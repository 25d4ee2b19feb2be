import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { QueryView } from '../../components/molecules/QueryView';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { Screen } from '../../components/organisms/Screen';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { GroupFooter } from './GroupFooter';
import { GroupMenu } from './GroupMenu';
import { GroupOverview } from './GroupOverview';

export function GroupScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const query = useGroupWithUnits(groupId);
  const group = query.data?.group;

  const actions = query.data && (
    <>
      {group?.status === 'active' && (
        <IconButton
          icon={Share}
          label={t('invite')}
          onPress={() => navigation.navigate('Invite', { groupId })}
        />
      )}
      <GroupMenu {...query.data} />
    </>
  );

  return (
    <Screen
      header={{ title: group?.title, actions }}
      footer={query.data && <GroupFooter {...query.data} />}
    >
      {group && <OfflineBanner />}
      <QueryView query={query} skeletonHeights={[168, 24, 400]}>
        {data => <GroupOverview {...data} />}
      </QueryView>
    </Screen>
  );
}
