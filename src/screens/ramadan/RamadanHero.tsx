import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import type { Timetable } from '../../features/prayerTimes/timetable';
import { findNextFastingEvent } from '../../features/ramadan/fastingEvents';
import type { Ramadan } from '../../features/ramadan/ramadan';
import { useClockTime } from '../../hooks/useClockTime';
import { useRamadanStatus } from '../../hooks/useRamadanStatus';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatZonedTime } from '../../i18n/formatZonedTime';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { Countdown } from '../prayer/Countdown';

function FastingTime({ label, timeText }: { label: string; timeText: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.time, { backgroundColor: colors.heroOverlay }]}>
      <AppText variant="caption" color="onHeroMuted" maxScale={1.6}>
        {label}
      </AppText>
      <AppText variant="title" color="onHero" isTabular>
        {timeText}
      </AppText>
    </View>
  );
}

/** Counts down to the end of suhur or to iftar, and announces Eid after the last iftar. */
function FastingCountdown({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation('ramadan');
  const timeFormat = useTimeFormat(timetable.location.timeZone);
  const now = useClockTime(time => findNextFastingEvent(timetable.days, time)?.time);
  const event = findNextFastingEvent(timetable.days, now);
  if (!event) {
    return (
      <AppText variant="headline" color="onHero">
        {t('eidTomorrow')}
      </AppText>
    );
  }
  const formatTime = (time: number): string => formatZonedTime(time, timeFormat);
  return (
    <>
      <Column>
        <AppText variant="label" color="heroAccent">
          {t(`${event.name}In`)}
        </AppText>
        <Countdown targetTime={event.time} variant="figure" maxScale={1} color="onHero" />
      </Column>
      <Row gap="xs" isWrapping style={styles.times}>
        <FastingTime label={t('suhurEnds')} timeText={formatTime(event.day.imsak)} />
        <FastingTime label={t('iftar')} timeText={formatTime(event.day.maghrib)} />
      </Row>
    </>
  );
}

type Props = { ramadan: Ramadan; timetable: Timetable | undefined };

export function RamadanHero({ ramadan, timetable }: Props): ReactElement {
  const { t } = useTranslation('ramadan');
  const status = useRamadanStatus();
  const isFirstSuhurNext = status.phase === 'upcoming' && status.daysToGo === 1;
  const hasCountdown = timetable && (status.phase === 'fasting' || isFirstSuhurNext);

  function getHeadline(): string {
    if (status.phase === 'upcoming') return t('daysToGo', { count: status.daysToGo });
    if (status.phase === 'eid') return t('eidGreeting');
    return t('dayOfMonth', { dayNumber: status.dayNumber, dayCount: ramadan.dayCount });
  }

  return (
    <HeroCard>
      <Column gap="xxs">
        {!hasCountdown && (
          <AppText variant="label" color="heroAccent">
            {status.phase === 'eid' ? t('eid') : t('titleWithYear', { year: ramadan.hijriYear })}
          </AppText>
        )}
        <AppText role="heading" variant={hasCountdown ? 'title' : 'headline'} color="onHero">
          {getHeadline()}
        </AppText>
      </Column>
      {hasCountdown && <FastingCountdown timetable={timetable} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'stretch' },
  time: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
});
