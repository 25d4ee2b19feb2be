import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/atoms/Column';
import { Banner } from '../../components/molecules/Banner';
import { SectionHeader } from '../../components/molecules/SectionHeader';
import type { CalendarDate } from '../../features/dates/calendarDate';
import { isMeasuredMethod } from '../../features/prayerTimes/countryDefaults';
import { resolveSettings } from '../../features/prayerTimes/prayerSettings';
import type { Timetable } from '../../features/prayerTimes/timetable';
import type { Ramadan } from '../../features/ramadan/ramadan';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { OtherClockBanner } from '../prayer/OtherClockBanner';
import { TimetableChips } from '../prayer/TimetableChips';
import { FastingHeadings, FastingRow } from './FastingRow';

type Props = { ramadan: Ramadan; timetable: Timetable; today: CalendarDate };

export function FastingTable({ ramadan, timetable, today }: Props): ReactElement | null {
  const { t } = useTranslation('ramadan');
  const { location, settings, days } = timetable;
  const timeFormat = useTimeFormat(location.timeZone);
  const { method } = resolveSettings(settings, location.countryCode);
  const [firstDay] = days;
  if (!firstDay) return null;
  return (
    <Column gap="xs">
      <Column>
        <SectionHeader title={t('timetable')} />
        <TimetableChips input={timetable} source={firstDay.source} />
      </Column>
      {!isMeasuredMethod(method, location.countryCode) && (
        <Banner tone="warning" message={t('confirmNotice')} />
      )}
      <OtherClockBanner location={location} timestamp={firstDay.dhuhr} />
      <Column gap="xxs">
        <FastingHeadings />
        {days.map((day, index) => (
          <FastingRow
            key={day.date}
            day={day}
            dayNumber={index + 1}
            listSource={firstDay.source}
            isToday={day.date === today}
            isLaylatAlQadrEve={day.date === ramadan.laylatAlQadrEve}
            timeFormat={timeFormat}
          />
        ))}
      </Column>
    </Column>
  );
}
