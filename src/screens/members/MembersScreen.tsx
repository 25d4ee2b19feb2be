import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/organisms/Screen';
import type { Member } from '../../features/groups/group';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { InviteButton } from '../group/InviteButton';
import { MemberList } from './MemberList';
import { MemberMenu } from './MemberMenu';
import { RemovedMembers } from './RemovedMembers';

export function MembersScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groups');
  const { userId } = useSession();
  const { data } = useGroupWithUnits(groupId);
  const menu = useDisclosure();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const group = data?.group;
  const title = group ? t('memberCount', { count: group.memberCount }) : t('members');

  function openMenu(member: Member): void {
    setSelectedMember(member);
    menu.open();
  }

  return (
    <Screen
      header={{ title, subtitle: group?.title, actions: group && <InviteButton group={group} /> }}
      hasOwnScroll
    >
      <MemberList
        groupId={groupId}
        header={group?.creatorId === userId && <RemovedMembers group={group} />}
        getRowProps={member =>
          member.userId === userId ? undefined : { onPress: () => openMenu(member) }
        }
      />
      {data && selectedMember && (
        <MemberMenu key={selectedMember.userId} {...data} member={selectedMember} menu={menu} />
      )}
    </Screen>
  );
}
