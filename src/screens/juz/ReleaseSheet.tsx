import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps, ButtonVariant } from '../../components/atoms/Button';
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
        message: [
          t('groupTools:releaseForOther', { name: unit.holderName ?? t('formerMember') }),
          count > 0 && t('groupTools:releaseLossForOther', { total: count }),
        ]
          .filter(Boolean)
          .join(' '),
        keepLabel: t('groupTools:releaseUnread'),
      };

  function createAction(
    label: string,
    keepPagesRead: boolean,
    variant: ButtonVariant,
  ): ButtonProps {
    return {
      label,
      variant,
      isBusy: release.isPending && release.variables.keepPagesRead === keepPagesRead,
      isDisabled: release.isPending,
      onPress: () => release.mutate({ groupId: unit.groupId, unitId: unit.id, keepPagesRead }),
    };
  }

  // With no page on screen, a page that is logged in the meantime must be kept.
  const actions =
    count > 0
      ? [
          createAction(text.keepLabel, true, 'primary'),
          createAction(t('releaseAll'), false, 'danger'),
        ]
      : [createAction(t('release'), true, 'danger')];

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
