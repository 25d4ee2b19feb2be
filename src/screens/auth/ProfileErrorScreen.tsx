import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorState } from '../../components/molecules/ErrorState';
import { Screen } from '../../components/organisms/Screen';
import { useServices } from '../../hooks/useServices';

type Props = { error: unknown; onRetry: () => void };

/** Leaving from here keeps the account's data on the phone, since it may hold unsent pages. */
export function ProfileErrorScreen({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  return (
    <Screen>
      <ErrorState error={error} onRetry={onRetry} />
      <Button variant="plain" label={t('useAnotherAccount')} onPress={auth.signOut} />
    </Screen>
  );
}
