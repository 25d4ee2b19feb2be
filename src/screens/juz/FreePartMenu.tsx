import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Files from 'lucide-react-native/icons/files';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Scissors from 'lucide-react-native/icons/scissors';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import { Sheet } from '../../components/organisms/Sheet';
import type { MyPart } from '../../features/groups/myParts';
import { countPages } from '../../features/groups/unitProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { MenuSheet } from '../group/MenuSheet';
import { GuestForm } from './GuestForm';
import { SplitForm } from './SplitForm';

/** `onTakeSome` is given where the card has no room for that action. */
type Props = MyPart & { onTakeSome?: () => void };

export function FreePartMenu({ group, unit, onTakeSome }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const menu = useDisclosure();
  const guestSheet = useDisclosure();
  const splitSheet = useDisclosure();
  const isCreator = group.creatorId === useSession().userId;
  const partName = useGroupText().getPartName(group.type, unit);
  const openAssign = (): void => navigation.navigate('Assign', { type: group.type, unit });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        fill="track"
        label={t('partMenu', { part: partName })}
        onPress={menu.open}
      />
      <MenuSheet
        title={partName}
        isOpen={menu.isOpen}
        onClose={menu.close}
        sections={[
          [
            !!onTakeSome && { icon: Files, title: t('takeSomePages'), onPress: onTakeSome },
            isCreator && { icon: UserPlus, title: t('assign'), onPress: openAssign },
            isCreator && {
              icon: HeartHandshake,
              title: t('assignGuest'),
              onPress: guestSheet.open,
            },
            isCreator &&
              countPages(unit) > 1 && {
                icon: Scissors,
                title: t('split'),
                onPress: splitSheet.open,
              },
          ],
        ]}
      />
      <Sheet title={partName} isOpen={guestSheet.isOpen} onClose={guestSheet.close}>
        <GuestForm unit={unit} onDone={guestSheet.close} />
      </Sheet>
      <Sheet title={t('split')} isOpen={splitSheet.isOpen} onClose={splitSheet.close}>
        <SplitForm unit={unit} onDone={splitSheet.close} />
      </Sheet>
    </>
  );
}
