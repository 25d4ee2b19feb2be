import { useTranslation } from 'react-i18next';
import type {
  DailyTime,
  TimetableDay,
  VoluntaryPrayer,
} from '../../features/prayerTimes/prayerDay';
import { hasAdjustments, resolveSettings } from '../../features/prayerTimes/prayerSettings';
import type { TimetableInput } from '../../features/prayerTimes/timetable';

export type PrayerText = {
  /** The name in a timetable. Turkish tables call the start of Fajr "İmsak". */
  getTimeName: (name: DailyTime | VoluntaryPrayer) => string;
  /** "Diyanet table" or "Calculated", and whether the user changed the times. */
  getSourceText: (input: TimetableInput, source: TimetableDay['source']) => string;
};

export function usePrayerText(): PrayerText {
  const { t } = useTranslation('prayer');
  return {
    getTimeName: name => t(name === 'fajr' ? 'fajrTime' : name),

    getSourceText: ({ location, settings }, source) => {
      const { asrSchool } = resolveSettings(settings, location.countryCode);
      const isTable = source === 'diyanetTable';
      const text = t(isTable ? 'diyanetTable' : 'calculated');
      const isChanged = hasAdjustments(settings) || (isTable && asrSchool === 'hanafi');
      return isChanged ? t('withChanges', { source: text }) : text;
    },
  };
}
