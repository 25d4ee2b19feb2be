import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ListSection } from '../../components/molecules/ListSection';
import { Stepper } from '../../components/molecules/Stepper';
import { DAILY_TIMES } from '../../features/prayerTimes/prayerDay';
import {
  DEFAULT_PRAYER_SETTINGS,
  hasAdjustments,
  MAX_ADJUSTMENT_MINUTES,
} from '../../features/prayerTimes/prayerSettings';
import type { TimetableInput } from '../../features/prayerTimes/timetable';
import { useLocationToday } from '../../hooks/useLocationToday';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useUpcomingTimetable } from '../../hooks/useTimetable';
import { formatZonedTime } from '../../i18n/formatZonedTime';
import { updatePrayerSettings } from '../../store/prayerStore';
import { formatSignedNumber } from './formatSignedNumber';
import { usePrayerText } from './usePrayerText';

/** The minutes added to each time, beside today's resulting time. */
export function AdjustmentSection({ location, settings }: TimetableInput): ReactElement {
  const { t } = useTranslation('prayer');
  const { getTimeName } = usePrayerText();
  const timeFormat = useTimeFormat(location.timeZone);
  const today = useLocationToday();
  const day = useUpcomingTimetable().data?.days.find(({ date }) => date === today);
  const { adjustments } = settings;
  return (
    <ListSection title={t('adjustments')}>
      {DAILY_TIMES.map(name => (
        <Stepper
          key={name}
          label={getTimeName(name)}
          subtitle={day && formatZonedTime(day[name], timeFormat)}
          value={adjustments[name]}
          valueText={formatSignedNumber(adjustments[name])}
          min={-MAX_ADJUSTMENT_MINUTES}
          max={MAX_ADJUSTMENT_MINUTES}
          onChange={minutes =>
            updatePrayerSettings({ adjustments: { ...adjustments, [name]: minutes } })
          }
        />
      ))}
      {hasAdjustments(settings) && (
        <Button
          variant="plain"
          label={t('resetAdjustments')}
          onPress={() => updatePrayerSettings({ adjustments: DEFAULT_PRAYER_SETTINGS.adjustments })}
        />
      )}
    </ListSection>
  );
}
