import { NavigationContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason, type ErrorReason } from '../../features/errors/AppError';
import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => void };

/** No retry brings back a deleted group or an ended membership. */
const FINAL_REASONS: ErrorReason[] = ['groupNotFound', 'permissionDenied'];

/** The cause and the next step, in place of content that failed to load. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const reason = getErrorReason(error);
  const navigation = useContext(NavigationContext);
  const action =
    FINAL_REASONS.includes(reason) && navigation?.canGoBack()
      ? { label: t('back'), onPress: navigation.goBack }
      : { label: t('retry'), onPress: onRetry };
  return (
    <EmptyState
      icon={reason === 'offline' ? WifiOff : CircleAlert}
      message={t(`errors:${reason}`)}
      action={action}
    />
  );
}
