import dayjs from 'dayjs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { DateTimePicker } from '../../components/organisms/DateTimePicker';
import { PHONE_CLOCK_ZONE } from '../../features/location/timeZones';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToday } from '../../hooks/useToday';
import { formatZonedTime } from '../../i18n/formatZonedTime';
import { useAlertSettingsStore } from '../../store/alertStore';
import { usePermittedAction } from './usePermittedAction';

/** Rows for a ListSection: the daily reminder's switch and, while it is on, its time. */
export function ReadingReminderRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const reading = useAlertSettingsStore(state => state.reading);
  const { hour, minute } = reading;
  const picker = useDisclosure();
  const today = useToday();
  const pickerValue = useMemo(
    () => dayjs(today).hour(hour).minute(minute).toDate(),
    [today, hour, minute],
  );
  const timeText = formatZonedTime(pickerValue.getTime(), useTimeFormat(PHONE_CLOCK_ZONE));
  const requestPermission = usePermittedAction();
  return (
    <>
      <SwitchRow
        icon={BookOpen}
        title={t('readingReminder')}
        subtitle={t('readingReminderHint')}
        isOn={reading.isEnabled}
        onChange={isEnabled => {
          useAlertSettingsStore.setState({ reading: { ...reading, isEnabled } });
          if (isEnabled) requestPermission();
        }}
      />
      {reading.isEnabled && (
        <ListRow icon={Clock} title={t('reminderTime')} subtitle={timeText} onPress={picker.open} />
      )}
      <DateTimePicker
        mode="time"
        title={t('reminderTime')}
        value={pickerValue}
        isOpen={picker.isOpen}
        onCancel={picker.close}
        onConfirm={time => {
          picker.close();
          useAlertSettingsStore.setState({
            reading: { ...reading, hour: time.getHours(), minute: time.getMinutes() },
          });
        }}
      />
    </>
  );
}
