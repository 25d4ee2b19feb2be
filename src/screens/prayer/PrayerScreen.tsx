import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../components/atoms/Deferred';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import { resolveSettings } from '../../features/prayerTimes/prayerSettings';
import { useDateSubtitle } from '../../hooks/useDateSubtitle';
import { useLocationToday } from '../../hooks/useLocationToday';
import { useUpcomingTimetable } from '../../hooks/useTimetable';
import { usePrayerStore } from '../../store/prayerStore';
import { LocationInvitation } from './LocationInvitation';
import { TODAY_SKELETON_HEIGHTS, TodayTimes } from './TodayTimes';

export function PrayerScreen(): ReactElement {
  const { t } = useTranslation(['prayer', 'ramadan']);
  const navigation = useNavigation();
  const { location, settings } = usePrayerStore();
  const query = useUpcomingTimetable();
  const today = useLocationToday();
  const dateSubtitle = useDateSubtitle(today);
  return (
    <Screen>
      <PageTitle title={t('title')} subtitle={dateSubtitle} />
      {location ? (
        <>
          <QueryView query={query} skeletonHeights={TODAY_SKELETON_HEIGHTS}>
            {timetable => <TodayTimes timetable={timetable} today={today} />}
          </QueryView>
          <Deferred>
            <ListSection>
              <ListRow
                icon={BellRing}
                title={t('alerts')}
                onPress={() => navigation.navigate('AlertSettings')}
              />
              <ListRow
                icon={SlidersHorizontal}
                title={t('settingsTitle')}
                subtitle={t(resolveSettings(settings, location.countryCode).method)}
                onPress={() => navigation.navigate('PrayerSettings')}
              />
              <ListRow
                icon={MapPin}
                title={t('locationTitle')}
                subtitle={location.name}
                onPress={() => navigation.navigate('LocationPicker')}
              />
            </ListSection>
          </Deferred>
        </>
      ) : (
        <>
          <LocationInvitation />
          <ListSection>
            <ListRow
              icon={Moon}
              title={t('ramadan:title')}
              onPress={() => navigation.navigate('Ramadan')}
            />
          </ListSection>
        </>
      )}
    </Screen>
  );
}
