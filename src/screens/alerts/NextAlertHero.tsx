import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Skeleton } from '../../components/atoms/Skeleton';
import { HeroCard } from '../../components/molecules/HeroCard';
import { useAlertPlanStore } from '../../store/alertStore';
import { useUpcomingAlerts } from './useUpcomingAlerts';

/** The next alert, above the screen's main action. */
export function NextAlertHero({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('alerts');
  const hasFailed = useAlertPlanStore(state => state.hasFailed);
  const upcomingAlerts = useUpcomingAlerts(1);
  if (!upcomingAlerts && !hasFailed) return <Skeleton heights={[200]} />;
  const alert = upcomingAlerts?.[0];
  return (
    <HeroCard>
      <Column gap="xxs">
        <AppText variant="label" color="heroAccent">
          {t('nextAlert')}
        </AppText>
        <AppText variant={alert ? 'headline' : 'title'} color="onHero">
          {alert ? alert.timeText : t('noAlert')}
        </AppText>
        {alert && (
          <AppText color="onHeroMuted" maxScale={1.6}>
            {alert.name}
          </AppText>
        )}
      </Column>
      {children}
    </HeroCard>
  );
}
