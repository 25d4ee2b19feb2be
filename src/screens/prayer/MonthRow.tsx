import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Row';
import { DAILY_TIMES, type TimetableDay } from '../../features/prayerTimes/prayerDay';
import { useHijriDate } from '../../hooks/useHijriDate';
import { formatDate } from '../../i18n/formatDate';
import { formatShortZonedTime, type TimeFormat } from '../../i18n/formatZonedTime';
import { radius } from '../../theme/radius';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { useDayNotes } from './useDayNotes';
import { usePrayerText } from './usePrayerText';

/** Stays above the list when each day has one line of six times. */
export function MonthColumnHeadings(): ReactElement {
  const { getTimeName } = usePrayerText();
  return (
    <View aria-hidden style={[styles.cells, styles.headings]}>
      {DAILY_TIMES.map(name => (
        <AppText key={name} variant="tiny" color="accent" isCentered style={styles.heading}>
          {getTimeName(name)}
        </AppText>
      ))}
    </View>
  );
}

type Props = {
  day: TimetableDay;
  listSource: TimetableDay['source'];
  isToday: boolean;
  timeFormat: TimeFormat;
  /** With fewer than six columns, each time has its own label. */
  columnCount: 2 | 3 | 6;
};

export function MonthRow(props: Props): ReactElement {
  const { day, listSource, isToday, timeFormat, columnCount } = props;
  const { colors, language } = useTheme();
  const { getTimeName } = usePrayerText();
  const hijriDate = useHijriDate(day.date);
  const notes = useDayNotes(day, listSource, isToday);
  const color = isToday ? 'onBrandFill' : 'text';
  const mutedColor = isToday ? 'onHeroMuted' : 'textMuted';
  const dateText = [formatDate(day.date, 'weekdayDayMonth', language), ...notes].join(' · ');
  const cells = DAILY_TIMES.map(name => ({
    label: getTimeName(name),
    time: formatShortZonedTime(day[name], timeFormat),
  }));
  return (
    <View
      accessible
      role="group"
      aria-label={[dateText, ...cells.map(({ label, time }) => `${label} ${time}`)].join(', ')}
      style={[styles.card, { backgroundColor: colors[isToday ? 'brandFill' : 'section'] }]}
    >
      <Row isWrapping style={styles.dates}>
        <AppText
          variant="captionStrong"
          color={isToday ? 'heroAccent' : 'brand'}
          style={styles.date}
        >
          {dateText}
        </AppText>
        <AppText variant="tiny" color={mutedColor} style={styles.date}>
          {hijriDate}
        </AppText>
      </Row>
      <View style={styles.cells}>
        {cells.map(({ label, time }) => (
          <View key={label} style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
            {columnCount < DAILY_TIMES.length && (
              <AppText variant="tiny" color={mutedColor} isCentered>
                {label}
              </AppText>
            )}
            <AppText variant="bodyStrong" color={color} isCentered isTabular>
              {time}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: SCREEN_PADDING + spacing.xs, paddingBottom: spacing.xs },
  // A long name may reach into the gap beside its column.
  heading: { flex: 1, marginHorizontal: -spacing.xxs },
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  dates: { justifyContent: 'space-between', paddingHorizontal: spacing.xs, rowGap: 0 },
  date: { flexShrink: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
});
