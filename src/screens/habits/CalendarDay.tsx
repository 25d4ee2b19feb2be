import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import type { CalendarDate } from '../../features/dates/calendarDate';
import { formatDate } from '../../i18n/formatDate';
import { radius } from '../../theme/radius';
import { useTheme } from '../../theme/useTheme';

type Props = { date: CalendarDate; today: CalendarDate; isRead: boolean };

export function CalendarDay({ date, today, isRead }: Props): ReactElement {
  const { t } = useTranslation('habits');
  const { colors, language } = useTheme();
  const dateText = formatDate(date, 'dayMonth', language);
  const unreadColor = date > today ? 'placeholder' : 'text';
  const todayColor = isRead ? colors.accentFill : colors.accent;
  return (
    <View
      accessible
      role="img"
      aria-label={isRead ? t('dayRead', { date: dateText }) : dateText}
      style={[
        styles.day,
        {
          backgroundColor: isRead ? colors.brand : colors.transparent,
          borderColor: date === today ? todayColor : colors.transparent,
        },
      ]}
    >
      <AppText
        variant={isRead || date === today ? 'captionStrong' : 'caption'}
        color={isRead ? 'onBrand' : unreadColor}
        maxScale={1.2}
      >
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '88%',
    maxWidth: 44,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
  },
});
