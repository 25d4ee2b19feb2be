import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason, isTransientError } from '../../features/errors/AppError';
import { Banner } from './Banner';

type Props = { error: unknown; onRetry?: () => void };

/** Explains a failed action inline, with a retry if one can help. Renders nothing without an error. */
export function ErrorBanner({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation(['common', 'errors']);
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={t(`errors:${getErrorReason(error)}`)}
      action={
        onRetry && isTransientError(error) ? { label: t('retry'), onPress: onRetry } : undefined
      }
    />
  );
}
