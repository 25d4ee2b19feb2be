import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import { useServices } from '../../hooks/useServices';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { display } = useServices();
  useEffect(() => display.hideSplash(), [display]);
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
