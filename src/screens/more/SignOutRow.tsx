import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { ConfirmSheet } from '../../components/organisms/ConfirmSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePageLogEntries } from '../../hooks/usePageLogEntries';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const sheet = useDisclosure();
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  const unsentPageCount = usePageLogEntries().reduce(
    (sum, entry) => sum + Math.abs(entry.pageCount),
    0,
  );
  const warnings = [
    unsentPageCount > 0 && t('signOutUnsynced', { count: unsentPageCount }),
    !isOnline && t('signOutOffline'),
  ].filter(Boolean);

  return (
    <>
      <ListRow icon={LogOut} title={t('signOut')} trailing={null} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('signOutTitle')}
        message={
          warnings.length > 0
            ? [...warnings, t('signOutConnectFirst')].join(' ')
            : t('signOutMessage')
        }
        actions={[
          {
            label: t('signOut'),
            variant: 'danger',
            isBusy: signOut.isPending,
            onPress: signOut.mutate,
          },
        ]}
      />
    </>
  );
}
