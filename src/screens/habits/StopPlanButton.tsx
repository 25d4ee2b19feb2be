import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { useDisclosure } from '../../hooks/useDisclosure';

export function StopPlanButton({ onStop }: { onStop: () => void }): ReactElement {
  const { t } = useTranslation('habits');
  const sheet = useDisclosure();

  function confirm(): void {
    sheet.close();
    onStop();
  }

  return (
    <>
      <Button variant="danger" label={t('stopPlan')} onPress={sheet.open} />
      <ConfirmSheet
        title={t('stopPlanTitle')}
        message={t('stopPlanMessage')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[{ variant: 'danger', label: t('stopPlan'), onPress: confirm }]}
      />
    </>
  );
}
