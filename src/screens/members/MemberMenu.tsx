import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../features/groups/group';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { MenuSheet } from '../group/MenuSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { useReminders } from './useReminders';

type Props = GroupWithUnits & { member: Member; menu: Disclosure };

export function MemberMenu({ group, units, member, menu }: Props): ReactElement {
  const { t } = useTranslation(['groupTools', 'discover']);
  const navigation = useNavigation();
  const removeSheet = useDisclosure();
  const { groupId, userId, displayName } = member;
  const reminders = useReminders(groupId);
  const isCreator = group.creatorId === useSession().userId;
  const heldUnits = group.status === 'active' ? units.filter(unit => unit.holderId === userId) : [];
  const canRemind = isCreator && heldUnits.some(unit => unit.status === 'taken');

  return (
    <>
      <MenuSheet
        title={displayName}
        isOpen={menu.isOpen}
        onClose={menu.close}
        sections={[
          [
            canRemind && {
              icon: BellRing,
              title: t('remind'),
              onPress: () => reminders.send([userId]),
            },
            {
              icon: Flag,
              title: t('discover:reportOrBlock'),
              onPress: () =>
                navigation.navigate('Report', { groupId, userId, subjectName: displayName }),
            },
            isCreator && {
              icon: UserMinus,
              title: t('remove'),
              isDestructive: true,
              onPress: removeSheet.open,
            },
          ],
        ]}
      />
      <RemoveMemberSheet group={group} member={member} heldUnits={heldUnits} sheet={removeSheet} />
    </>
  );
}
