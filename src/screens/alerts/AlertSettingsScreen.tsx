import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Deferred } from '../../components/atoms/Deferred';
import { ListSection } from '../../components/molecules/ListSection';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { Screen } from '../../components/organisms/Screen';
import { PRAYERS, VOLUNTARY_PRAYERS } from '../../features/prayerTimes/prayerDay';
import { useAlertSettingsStore } from '../../store/alertStore';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { LocationBanner } from './LocationBanner';
import { NextAlertHero } from './NextAlertHero';
import { PrayerAlertRow } from './PrayerAlertRow';
import { ReadingReminderRow } from './ReadingReminderRow';
import { SuhurAlarmRow } from './SuhurAlarmRow';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation(['alerts', 'prayer', 'ramadan']);
  const navigation = useNavigation();
  const isDueReminderEnabled = useAlertSettingsStore(state => state.isDueReminderEnabled);
  return (
    <Screen header={{ title: t('title') }}>
      <LocationBanner />
      <NextAlertHero>
        <Button
          variant="accent"
          icon={ShieldCheck}
          label={t('check')}
          onPress={() => navigation.navigate('AlertStatus')}
        />
      </NextAlertHero>
      <AlertPermissionBanner />
      <Deferred>
        <ListSection title={t('prayers')}>
          {PRAYERS.map(prayer => (
            <PrayerAlertRow key={prayer} prayer={prayer} />
          ))}
        </ListSection>
        <ListSection title={t('prayer:voluntaryPrayers')}>
          {VOLUNTARY_PRAYERS.map(prayer => (
            <PrayerAlertRow key={prayer} prayer={prayer} />
          ))}
        </ListSection>
        <ListSection title={t('ramadan:title')}>
          <SuhurAlarmRow />
        </ListSection>
        <ListSection title={t('reminders')}>
          <ReadingReminderRow />
          <SwitchRow
            icon={CalendarClock}
            title={t('dueReminder')}
            subtitle={t('dueReminderHint')}
            isOn={isDueReminderEnabled}
            onChange={isOn => useAlertSettingsStore.setState({ isDueReminderEnabled: isOn })}
          />
        </ListSection>
      </Deferred>
    </Screen>
  );
}
