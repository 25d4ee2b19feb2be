import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps, ButtonVariant } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Group, Member, Unit } from '../../features/groups/group';
import { sumPagesRead } from '../../features/groups/indexProgress';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useMyGroups } from '../../hooks/useGroups';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';

/** `heldUnits` are the units that the removal would free. */
type Props = { group: Group; member: Member; heldUnits: Unit[]; sheet: Disclosure };

export function RemoveMemberSheet({ group, member, heldUnits, sheet }: Props): ReactElement {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const removal = useServerAction(groups.removeMember, { onSuccess: sheet.close });
  const { groupId, userId } = member;
  const finishedCount = heldUnits.filter(unit => unit.status === 'done').length;
  const lostPageCount = sumPagesRead(heldUnits.filter(unit => unit.status === 'taken'));
  const hasOtherActiveRound = useMyGroups().data?.some(
    round => round.seriesId === group.seriesId && round.id !== groupId && round.status === 'active',
  );
  const sentences = [
    heldUnits.length > 0 && t('removeFreesParts'),
    lostPageCount > 0 && t('removeLoss', { total: lostPageCount }),
    finishedCount > 0 && t('removeFinished', { count: finishedCount }),
    hasOtherActiveRound && t('removeOtherRounds'),
    t('removeMessage'),
  ];

  function createAction(
    label: string,
    keepFinishedUnits: boolean,
    variant: ButtonVariant,
  ): ButtonProps {
    return {
      label,
      variant,
      isBusy: removal.isPending && removal.variables.keepFinishedUnits === keepFinishedUnits,
      isDisabled: removal.isPending,
      onPress: () => removal.mutate({ groupId, userId, keepFinishedUnits }),
    };
  }

  // With no finished unit on screen, one that is finished in the meantime must be kept.
  const actions =
    finishedCount > 0
      ? [
          createAction(t('removeKeep'), true, 'primary'),
          createAction(t('removeAll'), false, 'danger'),
        ]
      : [createAction(t('remove'), true, 'danger')];

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('removeTitle', { name: member.displayName })}
      message={sentences.filter(Boolean).join(' ')}
      error={removal.error}
      actions={actions}
    />
  );
}
