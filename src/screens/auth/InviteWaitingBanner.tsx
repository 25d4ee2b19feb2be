import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner';
import { usePendingLinkStore } from '../../store/pendingLinkStore';

export function InviteWaitingBanner(): ReactElement | null {
  const { t } = useTranslation('auth');
  const hasInvite = usePendingLinkStore(state => state.path?.startsWith('join/'));
  return hasInvite ? <Banner tone="warning" icon={MailOpen} message={t('inviteWaiting')} /> : null;
}
