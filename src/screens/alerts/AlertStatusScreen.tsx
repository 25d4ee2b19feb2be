import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Banner } from '../../components/molecules/Banner';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { Screen } from '../../components/organisms/Screen';
import { getAlertMode, NOTIFICATION_SIGNAL } from '../../features/alerts/alertSignal';
import { TEST_ALERT_ID } from '../../features/alerts/scheduledAlert';
import { useServices } from '../../hooks/useServices';
import { describeTestAlert } from '../../i18n/describeAlert';
import { useAlertPlanStore } from '../../store/alertStore';
import { showToast } from '../../store/toastStore';
import { MODE_ICONS } from './alertIcons';
import { BlockerList } from './BlockerList';
import { LocationBanner } from './LocationBanner';
import { NextAlertHero } from './NextAlertHero';
import { usePermittedAction } from './usePermittedAction';
import { useUpcomingAlerts } from './useUpcomingAlerts';

const LISTED_ALERT_COUNT = 6;
/** The "testScheduled" string states this delay. */
const TEST_DELAY_MS = 10_000;

export function AlertStatusScreen(): ReactElement {
  const { t } = useTranslation(['alerts', 'prayer']);
  const { alerts, clock } = useServices();
  const hasFailed = useAlertPlanStore(state => state.hasFailed);
  const upcomingAlerts = useUpcomingAlerts(LISTED_ALERT_COUNT) ?? [];
  const runPermitted = usePermittedAction();

  /** The test takes the path of a real alert and has the next one's sound. */
  async function scheduleTest(): Promise<void> {
    const signal = upcomingAlerts[0]?.signal ?? NOTIFICATION_SIGNAL;
    const timestamp = clock.now() + TEST_DELAY_MS;
    await alerts.schedule(describeTestAlert({ id: TEST_ALERT_ID, timestamp, signal }, t));
    showToast(t('testScheduled'));
  }

  return (
    <Screen header={{ title: t('statusTitle') }}>
      <NextAlertHero>
        <Button
          variant="accent"
          icon={BellRing}
          label={t('sendTest')}
          onPress={() => runPermitted(scheduleTest)}
        />
      </NextAlertHero>
      {hasFailed && <Banner tone="error" message={t('schedulingFailed')} />}
      <LocationBanner />
      <BlockerList />
      {upcomingAlerts.length > 0 && (
        <ListSection title={t('upcoming')}>
          {upcomingAlerts.map(({ id, signal, name, timeText }) => {
            const mode = getAlertMode(signal);
            return (
              <ListRow
                key={id}
                icon={MODE_ICONS[mode]}
                title={name}
                subtitle={`${timeText} · ${t(mode)}`}
              />
            );
          })}
        </ListSection>
      )}
      <Banner message={t(`${alerts.platform}SoundNote`)} />
      {alerts.platform === 'ios' && <Banner message={t('iosRefillNote')} />}
    </Screen>
  );
}
