import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import type { Unit } from '../../features/groups/group';
import { countPages } from '../../features/groups/unitProgress';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useUnitAction } from '../../hooks/useUnitAction';

export function ReleaseButton({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation('groups');
  const { groups } = useServices();
  const sheet = useDisclosure();
  const release = useUnitAction(groups.releaseUnit, { onSuccess: sheet.close });
  const count = unit.pagesRead;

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
      ? [
          createAction(t('releaseKeep', { count, rest: countPages(unit) - count }), true),
          createAction(t('releaseAll'), false),
        ]
      : [createAction(t('release'), false)];

  return (
    <>
      <Button
        variant="plain"
        size="small"
        label={t('release')}
        onPress={() => {
          release.reset();
          sheet.open();
        }}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('releaseTitle')}
        message={count > 0 ? t('releaseLoss', { count }) : t('releaseMessage')}
        actions={actions}
        error={release.error}
      />
    </>
  );
}
