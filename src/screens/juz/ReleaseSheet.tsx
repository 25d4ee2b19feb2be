import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Unit } from '../../features/groups/group';
import { countPages } from '../../features/groups/unitProgress';
import type { Disclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useUnitAction } from '../../hooks/useUnitAction';

type Props = { unit: Unit; sheet: Disclosure };

/** Releases the user's own unit or, for the creator, another member's. */
export function ReleaseSheet({ unit, sheet }: Props): ReactElement {
  const { t } = useTranslation(['groups', 'groupTools']);
  const { groups } = useServices();
  const release = useUnitAction(groups.releaseUnit, { onSuccess: sheet.close });
  const count = unit.pagesRead;
  const isOwn = unit.holderId === useSession().userId;
  const text = isOwn
    ? {
        message: count > 0 ? t('releaseLoss', { count }) : t('releaseMessage'),
        keepLabel: t('releaseKeep', { count, rest: countPages(unit) - count }),
      }
    : {
        message: t('groupTools:releaseForOther', { name: unit.holderName ?? t('formerMember') }),
        keepLabel: t('groupTools:releaseUnread'),
      };

  function createAction(label: string, keepPagesRead: boolean): ButtonProps {
    return {
      label,
      variant: keepPagesRead ? 'primary' : 'danger',
      isBusy: release.isPending && release.variables.keepPagesRead === keepPagesRead,
      isDisabled: release.isPending,
      onPress: () => release.mutate({ groupId: unit.groupId, unitId: unit.id, keepPagesRead }),
    };
  }

  const actions =
    count > 0
      ? [createAction(text.keepLabel, true), createAction(t('releaseAll'), false)]
      : [createAction(t('release'), false)];

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={() => {
        release.reset();
        sheet.close();
      }}
      title={t('releaseTitle')}
      message={text.message}
      actions={actions}
      error={release.error}
    />
  );
}
