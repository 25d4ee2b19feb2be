import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { SectionHeader } from '../../components/molecules/SectionHeader';
import type { Language } from '../../features/accounts/profile';
import type { CalendarDate } from '../../features/dates/calendarDate';
import { getMonthStart, listMonthWeeks } from '../../features/habits/calendarMonth';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { CalendarDay } from './CalendarDay';

/** 0 is Sunday. */
const FIRST_WEEKDAYS: Record<Language, number> = { en: 1, tr: 1, ar: 6, de: 1, es: 1, ja: 0 };

type Props = { readingDates: CalendarDate[] };

export const ReadingCalendar = memo(function ReadingCalendar({
  readingDates,
}: Props): ReactElement {
  const { t } = useTranslation('habits');
  const { language } = useTheme();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(today, monthOffset);
  const month = monthStart.slice(0, 'YYYY-MM'.length);
  const monthDates = readingDates.filter(date => date.startsWith(month));
  const weeks = listMonthWeeks(monthStart, FIRST_WEEKDAYS[language]);
  // Arabic has no short weekday names other than single letters.
  const weekdayStyle = language === 'ar' ? 'narrowWeekday' : 'shortWeekday';

  return (
    <Column gap="xs">
      <SectionHeader title={t('calendar')} />
      <Card style={styles.card}>
        <Row gap="xs" style={styles.header}>
          <IconButton
            icon={ChevronLeft}
            isDirectional
            label={t('previousMonth')}
            isDisabled={!readingDates.some(date => date < monthStart)}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <Column aria-live="polite" isFlexible>
            <AppText variant="subtitle" maxScale={1.3} isCentered>
              {formatDate(monthStart, 'monthYear', language)}
            </AppText>
            <AppText variant="caption" color="textMuted" maxScale={1.3} isCentered>
              {t('dayCount', { count: monthDates.length })}
            </AppText>
          </Column>
          <IconButton
            icon={ChevronRight}
            isDirectional
            label={t('nextMonth')}
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </Row>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(date => (
            <View key={date} style={styles.cell}>
              <AppText variant="tiny" color="textMuted" maxScale={1.1}>
                {formatDate(date, weekdayStyle, language)}
              </AppText>
            </View>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} style={styles.week}>
            {week.map(date => (
              <View key={date} style={styles.cell}>
                {date.startsWith(month) && (
                  <CalendarDay date={date} today={today} isRead={monthDates.includes(date)} />
                )}
              </View>
            ))}
          </View>
        ))}
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingHorizontal: spacing.sm },
  header: { marginBottom: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
