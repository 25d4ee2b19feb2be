import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/atoms/Column';
import { Deferred } from '../../components/atoms/Deferred';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Banner } from '../../components/molecules/Banner';
import { ButtonRow } from '../../components/molecules/ButtonRow';
import { SectionHeader } from '../../components/molecules/SectionHeader';
import type { CalendarDate } from '../../features/dates/calendarDate';
import { DAILY_TIMES } from '../../features/prayerTimes/prayerDay';
import type { Timetable } from '../../features/prayerTimes/timetable';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatZonedTime } from '../../i18n/formatZonedTime';
import { spacing } from '../../theme/spacing';
import { AlertPermissionBanner } from '../alerts/AlertPermissionBanner';
import { CountdownHero } from './CountdownHero';
import { OtherClockBanner } from './OtherClockBanner';
import { TimeRow } from './TimeRow';
import { TimetableChips } from './TimetableChips';
import { TravelPrompt } from './TravelPrompt';
import { useSurroundingEvents } from './useSurroundingEvents';

export const TODAY_SKELETON_HEIGHTS = [24, 120, 52, 52, 52, 52, 52, 52];

type Props = { timetable: Timetable; today: CalendarDate };

export function TodayTimes({ timetable, today }: Props): ReactElement {
  const { t } = useTranslation(['prayer', 'ramadan']);
  const navigation = useNavigation();
  const { location, days } = timetable;
  const timeFormat = useTimeFormat(location.timeZone);
  const { current, next } = useSurroundingEvents(days);
  const [day, tomorrow] = days.filter(({ date }) => date >= today);

  // After a long suspension, the previous days remain until the new ones have loaded.
  if (day?.date !== today || !tomorrow || !next) {
    return <Skeleton heights={TODAY_SKELETON_HEIGHTS} />;
  }
  const formatTime = (time: number): string => formatZonedTime(time, timeFormat);
  const hasFajrBegun = next.time > day.fajr;
  const isDayOver = next.time > day.isha;

  return (
    <>
      <Column gap="xs" style={styles.summary}>
        <TimetableChips input={timetable} source={day.source} />
        <CountdownHero
          next={next}
          caption={isDayOver ? `${t('tomorrow')} ${formatTime(next.time)}` : undefined}
        />
      </Column>
      <TravelPrompt location={location} />
      <AlertPermissionBanner />
      <OtherClockBanner location={location} timestamp={next.time} />
      <Column gap="xs">
        {DAILY_TIMES.map(name => (
          <TimeRow
            key={name}
            name={name}
            timeText={formatTime(day[name])}
            isCurrent={name !== 'sunrise' && current?.time === day[name]}
          />
        ))}
      </Column>
      <Deferred>
        {day.isEstimated && <Banner message={t('estimatedNotice')} />}
        <ButtonRow
          buttons={[
            {
              icon: CalendarDays,
              label: t('thirtyDays'),
              onPress: () => navigation.navigate('PrayerMonth'),
            },
            {
              icon: Moon,
              label: t('ramadan:title'),
              onPress: () => navigation.navigate('Ramadan'),
            },
          ]}
        />
        <Column gap="xs">
          <SectionHeader title={t('voluntaryPrayers')} />
          {!hasFajrBegun && <TimeRow name="tahajjud" timeText={formatTime(day.tahajjud)} />}
          <TimeRow name="ishraq" timeText={formatTime(day.ishraq)} />
          <TimeRow name="duha" timeText={formatTime(day.duha)} />
          <TimeRow name="awwabin" timeText={formatTime(day.awwabin)} />
          {hasFajrBegun && (
            <TimeRow name="tahajjud" timeText={formatTime(tomorrow.tahajjud)} note={t('tonight')} />
          )}
        </Column>
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  // The chips' targets are taller than the chips.
  summary: { marginTop: -spacing.sm },
});
