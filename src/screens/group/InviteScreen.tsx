import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { useGroup } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { InviteCard } from './InviteCard';
import { ResetCodeButton } from './ResetCodeButton';

export function InviteScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { userId } = useSession();
  const query = useGroup(route.params.groupId);
  return (
    <Screen header={{ title: query.data?.title }}>
      <PageTitle title={t('inviteTitle')} subtitle={t('inviteHint')} />
      <QueryView query={query} skeletonHeights={[360, 56, 56]}>
        {group => <InviteCard group={group} />}
      </QueryView>
      <Button variant="plain" label={t('openGroup')} onPress={navigation.goBack} />
      {query.data?.creatorId === userId && <ResetCodeButton groupId={query.data.id} />}
    </Screen>
  );
}
