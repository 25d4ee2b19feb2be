import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/organisms/Sheet';
import type { MyPart } from '../../features/groups/myParts';
import { countPages } from '../../features/groups/unitProgress';
import { getFreeRange, listFreeRun } from '../../features/groups/unitRuns';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useGroupAction } from '../../hooks/useUnitAction';
import { MenuList, type MenuSection } from '../group/MenuList';
import { MenuSheet } from '../group/MenuSheet';
import { GuestForm } from './GuestForm';
import { SplitForm } from './SplitForm';
import { TakeRangeSheet } from './TakeRangeSheet';

type Props = MyPart & {
  /** Shows the tools in this sheet instead of on the screen. */
  menu?: Disclosure;
};

/** What the user can do with a free part besides taking all of it. */
export function FreePartTools({ group, unit, menu }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const units = useUnits(group.id).data ?? [];
  const { groups } = useServices();
  const merge = useGroupAction(groups.mergeUnits, { onError: useErrorToast() });
  const rangeSheet = useDisclosure();
  const guestSheet = useDisclosure();
  const splitSheet = useDisclosure();
  const isCreator = group.creatorId === useSession().userId;
  const partName = useGroupText().getPartName(group.type, unit);
  const freeRange = getFreeRange(group.type, units, unit);
  const [firstFreeUnit, secondFreeUnit] = listFreeRun(units, unit);
  const openAssign = (): void => navigation.navigate('Assign', { type: group.type, unit });

  const sections: MenuSection[] = [
    [
      countPages(freeRange) > 1 && {
        icon: Files,
        title: t(group.type === 'quran' ? 'takeSomePages' : 'takeRun'),
        onPress: rangeSheet.open,
      },
      isCreator && { icon: UserPlus, title: t('assign'), onPress: openAssign },
      isCreator && { icon: HeartHandshake, title: t('assignGuest'), onPress: guestSheet.open },
      isCreator &&
        countPages(unit) > 1 && { icon: Scissors, title: t('split'), onPress: splitSheet.open },
      isCreator &&
        !!firstFreeUnit &&
        !!secondFreeUnit && {
          icon: Merge,
          title: t('merge'),
          onPress: () => merge.mutate({ groupId: group.id, unitId: firstFreeUnit.id }),
        },
    ],
  ];

  return (
    <>
      {menu ? (
        <MenuSheet title={partName} isOpen={menu.isOpen} onClose={menu.close} sections={sections} />
      ) : (
        <MenuList sections={sections} />
      )}
      <TakeRangeSheet group={group} freeRange={freeRange} sheet={rangeSheet} />
      <Sheet title={partName} isOpen={guestSheet.isOpen} onClose={guestSheet.close}>
        <GuestForm unit={unit} onDone={guestSheet.close} />
      </Sheet>
      <Sheet title={t('split')} isOpen={splitSheet.isOpen} onClose={splitSheet.close}>
        <SplitForm unit={unit} onDone={splitSheet.close} />
      </Sheet>
    </>
  );
}
