import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import type { TimetableDay } from '../../features/prayerTimes/prayerDay';
import { formatDate } from '../../i18n/formatDate';
import { formatShortZonedTime, type TimeFormat } from '../../i18n/formatZonedTime';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { useDayNotes } from '../prayer/useDayNotes';

const TIME_COLUMN_WIDTH = 68;

/** With large text, each row labels its own times instead. */
export function FastingHeadings(): ReactElement | null {
  const { t } = useTranslation('ramadan');
  const { isLargeText, fontScale } = useTheme();
  if (isLargeText) return null;
  const style = { width: TIME_COLUMN_WIDTH * fontScale };
  return (
    <Row aria-hidden gap="xxs" style={styles.headings}>
      {[t('suhurEnds'), t('iftar')].map(label => (
        <AppText key={label} variant="tiny" color="accent" isCentered style={style}>
          {label}
        </AppText>
      ))}
    </Row>
  );
}

type Props = {
  day: TimetableDay;
  dayNumber: number;
  listSource: TimetableDay['source'];
  isToday: boolean;
  isLaylatAlQadrEve: boolean;
  timeFormat: TimeFormat;
};

export function FastingRow(props: Props): ReactElement {
  const { day, dayNumber, listSource, isToday, isLaylatAlQadrEve, timeFormat } = props;
  const { t } = useTranslation('ramadan');
  const { colors, language, fontScale, isLargeText } = useTheme();
  const dayNotes = useDayNotes(day, listSource, isToday);
  const notes = isLaylatAlQadrEve ? [...dayNotes, t('laylatAlQadr')] : dayNotes;
  const color = isToday ? 'onBrandFill' : 'text';
  const accentColor = isToday ? 'heroAccent' : 'accent';
  const dateText = t('shortDate', {
    weekday: formatDate(day.date, 'shortWeekday', language),
    // A narrow row breaks after the weekday, not between the day and the month.
    date: formatDate(day.date, 'shortDayMonth', language).replace(' ', '\u00a0'),
  });
  const cells = [
    { label: t('suhurEnds'), time: formatShortZonedTime(day.imsak, timeFormat) },
    { label: t('iftar'), time: formatShortZonedTime(day.maghrib, timeFormat) },
  ];
  const spokenTimes = cells.map(({ label, time }) => `${label} ${time}`);
  const cellStyle = isLargeText ? styles.flexible : { width: TIME_COLUMN_WIDTH * fontScale };
  return (
    <Row
      accessible
      role="group"
      aria-label={[dayNumber, dateText, ...notes, ...spokenTimes].join(', ')}
      gap="xs"
      isWrapping
      style={[styles.row, { backgroundColor: colors[isToday ? 'brandFill' : 'section'] }]}
    >
      <AppText
        variant="subtitle"
        color={accentColor}
        isCentered
        style={{ minWidth: 24 * fontScale }}
      >
        {dayNumber}
      </AppText>
      <Column isFlexible>
        <AppText variant="captionStrong" color={color}>
          {dateText}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="tiny" color={accentColor}>
            {notes.join(' · ')}
          </AppText>
        )}
      </Column>
      <Row gap="xxs" style={isLargeText && styles.fullWidth}>
        {cells.map(({ label, time }) => (
          <View key={label} style={cellStyle}>
            {isLargeText && (
              <AppText variant="tiny" color={accentColor} maxScale={1.5} isCentered>
                {label}
              </AppText>
            )}
            <AppText variant="subtitle" color={color} isCentered isTabular>
              {time}
            </AppText>
          </View>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  row: {
    minHeight: 48,
    alignContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.md,
  },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
