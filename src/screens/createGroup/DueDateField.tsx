import CalendarDays from 'lucide-react-native/icons/calendar-days';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { DateTimePicker } from '../../components/organisms/DateTimePicker';
import {
  addDays,
  toLocalDate,
  toLocalNoon,
  type CalendarDate,
} from '../../features/dates/calendarDate';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { useTheme } from '../../theme/useTheme';

type Props = { value: CalendarDate | null; onChange: (value: CalendarDate | null) => void };

const SUGGESTED_DAY_COUNT = 7;

export function DueDateField({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const { language } = useTheme();
  const today = useToday();
  const picker = useDisclosure();
  // The date of an overdue group lies before the picker's minimum.
  const pickerDate = value && value >= today ? value : addDays(today, SUGGESTED_DAY_COUNT);
  return (
    <ListSection>
      <ListRow
        icon={CalendarDays}
        title={t('dueDate')}
        subtitle={value ? formatDate(value, 'weekdayDayMonth', language) : t('noDueDate')}
        onPress={picker.open}
      />
      {value && (
        <Button
          variant="plain"
          size="small"
          label={t('removeDueDate')}
          onPress={() => onChange(null)}
        />
      )}
      <DateTimePicker
        isOpen={picker.isOpen}
        mode="date"
        title={t('dueDate')}
        value={toLocalNoon(pickerDate)}
        minimumDate={dayjs(today).toDate()}
        onCancel={picker.close}
        onConfirm={date => {
          picker.close();
          onChange(toLocalDate(date));
        }}
      />
    </ListSection>
  );
}
