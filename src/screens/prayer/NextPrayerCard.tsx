import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { HeroCard } from '../../components/molecules/HeroCard';
import { QueryView } from '../../components/molecules/QueryView';
import { useUpcomingTimetable } from '../../hooks/useTimetable';
import { usePrayerStore } from '../../store/prayerStore';
import { HERO_SKELETON_HEIGHTS, NextPrayerHero } from './NextPrayerHero';
import { TravelPrompt } from './TravelPrompt';

/** Home's hero: the next prayer, or the invitation to choose a location. */
export function NextPrayerCard(): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const location = usePrayerStore(state => state.location);
  const query = useUpcomingTimetable();

  if (location) {
    return (
      <>
        <QueryView query={query} skeletonHeights={HERO_SKELETON_HEIGHTS}>
          {timetable => <NextPrayerHero timetable={timetable} />}
        </QueryView>
        <TravelPrompt location={location} />
      </>
    );
  }
  return (
    <HeroCard>
      <Column gap="xxs">
        <AppText variant="label" color="heroAccent">
          {t('title')}
        </AppText>
        <AppText variant="title" color="onHero">
          {t('invitationTitle')}
        </AppText>
      </Column>
      <Button
        variant="accent"
        icon={MapPin}
        label={t('chooseLocation')}
        onPress={() => navigation.navigate('LocationPicker')}
      />
    </HeroCard>
  );
}
