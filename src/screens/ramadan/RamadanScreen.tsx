import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../components/atoms/Deferred';
import { Banner } from '../../components/molecules/Banner';
import { ListSection } from '../../components/molecules/ListSection';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { findRamadan } from '../../features/ramadan/ramadan';
import { useLocationToday } from '../../hooks/useLocationToday';
import { useTimetable } from '../../hooks/useTimetable';
import { useAlertSettingsStore } from '../../store/alertStore';
import { usePrayerStore } from '../../store/prayerStore';
import { AlertPermissionBanner } from '../alerts/AlertPermissionBanner';
import { SuhurAlarmRow } from '../alerts/SuhurAlarmRow';
import { LocationInvitation } from '../prayer/LocationInvitation';
import { FastingTable } from './FastingTable';
import { RamadanDates } from './RamadanDates';
import { RamadanHero } from './RamadanHero';

export function RamadanScreen(): ReactElement {
  const { t } = useTranslation('ramadan');
  const navigation = useNavigation();
  const { location, settings } = usePrayerStore();
  const isSuhurAlarmEnabled = useAlertSettingsStore(state => state.suhur.isEnabled);
  const today = useLocationToday();
  const ramadan = findRamadan(today, settings.hijriOffset);
  const query = useTimetable({ startDate: ramadan.startDate, dayCount: ramadan.dayCount });
  return (
    <Screen header={{ title: t('title') }}>
      <RamadanHero ramadan={ramadan} timetable={query.data} />
      <Deferred>
        <RamadanDates ramadan={ramadan} />
        {location && (
          <ListSection>
            <SuhurAlarmRow />
          </ListSection>
        )}
        {isSuhurAlarmEnabled && <AlertPermissionBanner />}
        {location ? (
          <QueryView query={query} skeletonHeights={[48, 48, 48, 48, 48]}>
            {timetable => <FastingTable ramadan={ramadan} timetable={timetable} today={today} />}
          </QueryView>
        ) : (
          <LocationInvitation />
        )}
        <Banner
          message={t('moonNotice')}
          action={{ label: t('adjustDates'), onPress: () => navigation.navigate('PrayerSettings') }}
        />
      </Deferred>
    </Screen>
  );
}
