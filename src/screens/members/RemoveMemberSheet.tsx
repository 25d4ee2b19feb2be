import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Member, Unit } from '../../features/groups/group';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';

/** `heldUnits` are the units that the removal would free. */
type Props = { member: Member; heldUnits: Unit[]; sheet: Disclosure };

export function RemoveMemberSheet({ member, heldUnits, sheet }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const removal = useServerAction(groups.removeMember, { onSuccess: sheet.close });
  const { groupId, userId } = member;
  const finishedCount = heldUnits.filter(unit => unit.status === 'done').length;
  const sentences = [
    heldUnits.length > 0 && t('removeFreesParts'),
    finishedCount > 0 && t('removeFinished', { count: finishedCount }),
    t('removeMessage'),
  ];

  function createAction(label: string, keepFinishedUnits: boolean): ButtonProps {
    return {
      label,
      variant: keepFinishedUnits ? 'primary' : 'danger',
      isBusy: removal.isPending && removal.variables.keepFinishedUnits === keepFinishedUnits,
      isDisabled: removal.isPending,
      onPress: () => removal.mutate({ groupId, userId, keepFinishedUnits }),
    };
  }

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('removeTitle', { name: member.displayName })}
      message={sentences.filter(Boolean).join(' ')}
      error={removal.error}
      actions={
        finishedCount > 0
          ? [createAction(t('removeKeep'), true), createAction(t('removeAll'), false)]
          : [createAction(t('remove'), false)]
      }
    />
  );
}
