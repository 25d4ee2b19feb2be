import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';

export function ResetCodeButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const sheet = useDisclosure();
  const codeReset = useServerAction(groups.resetInviteCode, { onSuccess: sheet.close });
  return (
    <>
      <Button variant="plain" size="small" label={t('resetCode')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('resetCodeTitle')}
        message={t('resetCodeMessage')}
        error={codeReset.error}
        actions={[
          {
            label: t('resetCode'),
            variant: 'danger',
            isBusy: codeReset.isPending,
            onPress: () => codeReset.mutate({ groupId }),
          },
        ]}
      />
    </>
  );
}
