import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '../../components/organisms/MemberList';
import { Screen } from '../../components/organisms/Screen';
import { useGroup } from '../../hooks/useGroups';

export function MembersScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const group = useGroup(groupId).data;
  const subtitle = group && `${group.title} · ${t('memberCount', { count: group.memberCount })}`;
  return (
    <Screen header={{ title: t('members'), subtitle }} hasOwnScroll>
      <MemberList groupId={groupId} />
    </Screen>
  );
}
