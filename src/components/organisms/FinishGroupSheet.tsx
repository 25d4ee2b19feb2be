import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinishConfirmation } from '../../hooks/usePageLogger';
import { ConfirmSheet } from './ConfirmSheet';

export function FinishGroupSheet({ onConfirm, ...sheetProps }: FinishConfirmation): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('finishTitle')}
      message={t('finishMessage')}
      actions={[{ label: t('finishConfirm'), onPress: onConfirm }]}
      cancelLabel={t('notYet')}
    />
  );
}
