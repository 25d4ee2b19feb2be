import BellRing from 'lucide-react-native/icons/bell-ring';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Unit } from '../../features/groups/group';
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure';
import { MenuSheet } from '../group/MenuSheet';
import { useReminders } from '../members/useReminders';
import { ReleaseSheet } from './ReleaseSheet';

type Props = { unit: Unit; partName: string; menu: Disclosure };

/** The creator's tools for an unfinished part of another member. */
export function HeldPartMenu({ unit, partName, menu }: Props): ReactElement {
  const { t } = useTranslation(['groupTools', 'groups']);
  const releaseSheet = useDisclosure();
  const reminders = useReminders(unit.groupId);
  const { holderId } = unit;

  return (
    <>
      <MenuSheet
        title={partName}
        isOpen={menu.isOpen}
        onClose={menu.close}
        sections={[
          [
            holderId !== null && {
              icon: BellRing,
              title: t('remind'),
              onPress: () => reminders.send([holderId]),
            },
            { icon: Undo, title: t('groups:release'), onPress: releaseSheet.open },
          ],
        ]}
      />
      <ReleaseSheet unit={unit} sheet={releaseSheet} />
    </>
  );
}
