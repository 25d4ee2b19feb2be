import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Chip } from '../../components/atoms/Chip';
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
import { Countdown } from '../prayer/Countdown';

/** Counts down to the end of suhur or to iftar. Absent after the last iftar. */
function FastingCountdown({ timetable }: { timetable: Timetable }): ReactElement | null {
  const { t } = useTranslation('ramadan');
  const timeFormat = useTimeFormat(timetable.location.timeZone);
  const now = useClockTime(time => findNextFastingEvent(timetable.days, time)?.time);
  const event = findNextFastingEvent(timetable.days, now);
  if (!event) return null;
  const formatTime = (time: number): string => formatZonedTime(time, timeFormat);
  return (
    <Column>
      <AppText variant="label" color="heroAccent">
        {t(`${event.name}In`)}
      </AppText>
      <Countdown targetTime={event.time} variant="figure" maxScale={1} color="onHero" />
      <Row gap="xs" isWrapping>
        <Chip
          icon={MoonStar}
          fill="heroOverlay"
          color="onHero"
          label={`${t('suhurEnds')} ${formatTime(event.day.imsak)}`}
        />
        <Chip
          icon={Sunset}
          fill="heroOverlay"
          color="onHero"
          label={`${t('iftar')} ${formatTime(event.day.maghrib)}`}
        />
      </Row>
    </Column>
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
            {t('titleWithYear', { year: ramadan.hijriYear })}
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
