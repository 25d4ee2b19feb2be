import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Row } from '../../components/atoms/Row';
import { SectionHeader } from '../../components/molecules/SectionHeader';
import { toLocalDate } from '../../features/dates/calendarDate';
import type { Badge } from '../../features/habits/badges';
import type { Habits } from '../../hooks/useHabits';
import { formatDate } from '../../i18n/formatDate';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { BadgeMedal } from './BadgeMedal';

export function BadgeGrid({ habits }: { habits: Habits }): ReactElement {
  const { t } = useTranslation('habits');
  const { language, isLargeText } = useTheme();

  function describeBadge({ isEarned, earnedAt, dayCount }: Badge): string {
    if (earnedAt !== null) {
      return t('earnedOn', { date: formatDate(toLocalDate(earnedAt), 'full', language) });
    }
    if (isEarned) return t('earned');
    if (dayCount === null) return t('firstGroupHint');
    return t('badgeProgress', { current: habits.streak.current, dayCount });
  }

  return (
    <Column gap="xs">
      <SectionHeader title={t('badges')} />
      <Row isWrapping style={styles.grid}>
        {habits.badges.map(badge => (
          <Card
            key={badge.code}
            fill={badge.isEarned ? 'card' : 'section'}
            style={[styles.cell, isLargeText && styles.wideCell]}
          >
            <BadgeMedal badge={badge} />
            <Column accessible style={styles.text}>
              <AppText variant="bodyStrong" isCentered>
                {t(badge.code)}
              </AppText>
              <AppText variant="caption" color={badge.isEarned ? 'accent' : 'textMuted'} isCentered>
                {describeBadge(badge)}
              </AppText>
            </Column>
          </Card>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', paddingHorizontal: spacing.sm },
  wideCell: { flexBasis: '100%' },
  text: { alignSelf: 'stretch' },
});
