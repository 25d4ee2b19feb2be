import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner';
import { findBannerBlocker } from '../../features/alerts/alertBlockers';
import { useAlertPlanStore } from '../../store/alertStore';
import { useAlertBlockers } from './useAlertBlockers';

/** The most serious reason why a planned alert would not ring; nothing if there is none. */
export function AlertPermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { plan, hasFailed } = useAlertPlanStore();
  const { query, resolveBlocker } = useAlertBlockers();
  const blocker = findBannerBlocker(query.data ?? [], plan?.map(({ signal }) => signal) ?? []);
  if (!blocker) return hasFailed ? <Banner tone="error" message={t('schedulingFailed')} /> : null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t(`${blocker}Blocked`)}
      action={{ label: t('allow'), onPress: () => resolveBlocker(blocker) }}
    />
  );
}
