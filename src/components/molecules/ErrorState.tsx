import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason } from '../../features/errors/AppError';
import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

/** The cause and a retry, in place of content that failed to load. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const reason = getErrorReason(error);
  return (
    <EmptyState
      icon={reason === 'offline' ? WifiOff : CircleAlert}
      message={t(`errors:${reason}`)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
