import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/molecules/QueryView';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { Screen } from '../../components/organisms/Screen';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { GroupFooter } from './GroupFooter';
import { GroupMenu } from './GroupMenu';
import { GroupOverview } from './GroupOverview';
import { InviteButton } from './InviteButton';

export function GroupScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groupTools');
  const query = useGroupWithUnits(groupId);
  const group = query.data?.group;

  const subtitle =
    group && group.roundNumber > 1 ? t('round', { number: group.roundNumber }) : undefined;
  const actions = query.data && (
    <>
      <InviteButton group={query.data.group} />
      <GroupMenu {...query.data} />
    </>
  );

  return (
    <Screen
      header={{ title: group?.title, subtitle, actions }}
      footer={query.data && <GroupFooter {...query.data} />}
    >
      {group && <OfflineBanner />}
      <QueryView query={query} skeletonHeights={[168, 24, 400]}>
        {data => <GroupOverview {...data} />}
      </QueryView>
    </Screen>
  );
}
