import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { QueryView } from '../../components/molecules/QueryView';
import { PLATFORM_BLOCKERS } from '../../features/alerts/alertBlockers';
import { useServices } from '../../hooks/useServices';
import { useAlertBlockers } from './useAlertBlockers';

/** Each system setting that alerts depend on. A blocking one opens its page in the settings. */
export function BlockerList(): ReactElement {
  const { t } = useTranslation('alerts');
  const { platform } = useServices().alerts;
  const { query, resolveBlocker } = useAlertBlockers();
  return (
    <QueryView query={query} skeletonHeights={[240]}>
      {blockers => (
        <ListSection title={t('phoneSettings')}>
          {PLATFORM_BLOCKERS[platform].map(blocker =>
            blockers.includes(blocker) ? (
              <ListRow
                key={blocker}
                leading={<IconBadge icon={TriangleAlert} fill="accentFill" color="onAccentFill" />}
                title={t(`${blocker}Setting`)}
                subtitle={t(`${blocker}Blocked`)}
                onPress={() => resolveBlocker(blocker)}
              />
            ) : (
              <ListRow
                key={blocker}
                leading={<IconBadge icon={Check} fill="brandSoft" color="onBrandSoft" />}
                title={t(`${blocker}Setting`)}
                subtitle={t('allowed')}
              />
            ),
          )}
        </ListSection>
      )}
    </QueryView>
  );
}
