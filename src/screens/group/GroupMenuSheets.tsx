import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { ExitGroupSheet } from './ExitGroupSheet';
import type { MenuSection } from './MenuList';
import { MenuSheet } from './MenuSheet';
import { useNextRound } from './useNextRound';
import { useShareList } from './useShareList';
import { useTakeNext } from './useTakeNext';

/** Everything beyond reading, so that the group's screen stays calm. */
export function GroupMenuSheets({
  group,
  units,
  menu,
}: GroupWithUnits & { menu: Disclosure }): ReactElement {
  const { t } = useTranslation(['groupTools', 'groups', 'discover']);
  const navigation = useNavigation();
  const leaveSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const shareList = useShareList({ group, units });
  const takeNext = useTakeNext(group);
  const nextRound = useNextRound(group);
  const isCreator = group.creatorId === useSession().userId;
  const canOrganise = isCreator && group.status === 'active';
  const groupId = group.id;

  const openScreen = (name: 'Members' | 'ShareOut' | 'Behind' | 'EditGroup') => (): void =>
    navigation.navigate(name, { groupId });

  function openReport(): void {
    const creator = { userId: group.creatorId, displayName: group.creatorName };
    navigation.navigate('Report', { groupId, subjectName: group.title, creator });
  }

  const sections: MenuSection[] = [
    [
      { icon: Users, title: t('groups:members'), onPress: openScreen('Members') },
      { icon: ListChecks, title: t('shareList'), keepsMenuOpen: true, onPress: shareList },
      !isCreator && takeNext && { icon: Plus, title: takeNext.label, onPress: takeNext.onPress },
      canOrganise &&
        group.freeUnitCount > 0 && {
          icon: Split,
          title: t('shareOut'),
          onPress: openScreen('ShareOut'),
        },
      canOrganise && { icon: Hourglass, title: t('behind'), onPress: openScreen('Behind') },
      nextRound && { icon: Repeat, title: nextRound.label, onPress: nextRound.onPress },
      canOrganise && { icon: Pencil, title: t('edit'), onPress: openScreen('EditGroup') },
    ],
    [
      !isCreator && { icon: Flag, title: t('discover:reportOrBlock'), onPress: openReport },
      // For the last member, leaving is deleting.
      group.memberCount > 1 && {
        icon: LogOut,
        title: t('leave'),
        isDestructive: true,
        onPress: leaveSheet.open,
      },
      isCreator && {
        icon: Trash,
        title: t('delete'),
        isDestructive: true,
        onPress: deleteSheet.open,
      },
    ],
  ];

  return (
    <>
      <MenuSheet title={t('menu')} isOpen={menu.isOpen} onClose={menu.close} sections={sections} />
      <ExitGroupSheet exit="leave" group={group} sheet={leaveSheet} />
      <ExitGroupSheet exit="delete" group={group} sheet={deleteSheet} />
    </>
  );
}
