import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { HeroCard } from '../../components/molecules/HeroCard';
import type { AlertName } from '../../features/alerts/alertSettings';
import { matchesPhoneClock, MINUTE_MS, PHONE_CLOCK_ZONE } from '../../features/location/timeZones';
import { useClockTime } from '../../hooks/useClockTime';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useUpcomingTimetable } from '../../hooks/useTimetable';
import { useAlertSettingsStore } from '../../store/alertStore';
import { useDayTimeFormatter } from './useDayTimeFormatter';

/** The prayer's next time and when its alert next rings; nothing without a location. */
export function PrayerTimeHero({ prayer }: { prayer: AlertName }): ReactElement | null {
  const { t } = useTranslation(['alerts', 'prayer']);
  const { isEnabled, minutesBefore, isRepeatedOnTime } = useAlertSettingsStore(
    state => state.prayers[prayer],
  );
  const formatDayTime = useDayTimeFormatter();
  const timetable = useUpcomingTimetable().data;
  const timeZone = useDisplayZone(timetable?.location.timeZone ?? PHONE_CLOCK_ZONE);
  const prayerTimes = timetable?.days.map(day => day[prayer]) ?? [];
  const earlyTimes = prayerTimes.map(time => time - minutesBefore * MINUTE_MS);
  const allTimes = [...earlyTimes, ...prayerTimes].sort((first, second) => first - second);
  const now = useClockTime(checkedAt => allTimes.find(time => time > checkedAt));

  const prayerTime = prayerTimes.find(time => time > now);
  const alertTime = (isRepeatedOnTime ? allTimes : earlyTimes).find(time => time > now);
  if (!timetable || !prayerTime || !alertTime) return null;
  return (
    <HeroCard>
      <Column gap="xxs">
        <AppText variant="label" color="heroAccent">
          {t(`prayer:${prayer}`)}
        </AppText>
        <AppText variant="headline" color="onHero">
          {formatDayTime(prayerTime)}
        </AppText>
        {isEnabled && alertTime !== prayerTime && (
          <AppText
            color="onHeroMuted"
            maxScale={1.6}
          >{`${t('nextAlert')}: ${formatDayTime(alertTime)}`}</AppText>
        )}
        {!matchesPhoneClock(prayerTime, timeZone) && (
          <AppText variant="caption" color="onHeroMuted">
            {t('phoneClock', { location: timetable.location.name })}
          </AppText>
        )}
      </Column>
    </HeroCard>
  );
}
