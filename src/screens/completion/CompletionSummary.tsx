import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { SegmentRing } from '../../components/atoms/SegmentRing';
import { countDaysBetween, toLocalDate } from '../../features/dates/calendarDate';
import { countReaders } from '../../features/groups/indexProgress';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { duration } from '../../theme/motion';
import { spacing } from '../../theme/spacing';
import { ARABIC_FONT } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** "May Allah accept it." */
const BLESSING = 'تَقَبَّلَ اللهُ';

export function CompletionSummary({ group, units }: GroupWithUnits): ReactElement {
  const { t } = useTranslation(['groups', 'groupTools', 'habits']);
  const { isLargeText } = useTheme();
  const dayCount =
    countDaysBetween(
      toLocalDate(group.createdAt),
      toLocalDate(group.completedAt ?? group.createdAt),
    ) + 1;
  const facts = [
    t('readerCount', { count: countReaders(units) }),
    group.type === 'quran' &&
      !isLargeText &&
      t('groupTools:pageCount', { count: group.totalPages }),
    t('habits:dayCount', { count: dayCount }),
  ];

  return (
    <Column gap="xxs" style={styles.summary}>
      <Animated.View entering={ZoomIn.duration(duration.medium)} style={styles.ring}>
        <SegmentRing size={isLargeText ? 176 : 208} isOnHero>
          <AppText color="heroAccent" style={styles.blessing}>
            {BLESSING}
          </AppText>
        </SegmentRing>
      </Animated.View>
      <AppText role="heading" variant="headline" color="onHero" isCentered>
        {t(`${group.type}Complete`)}
      </AppText>
      <AppText variant="bodyStrong" color="onHero" maxScale={1.5} isCentered>
        {group.title}
      </AppText>
      <AppText color="onHeroMuted" maxScale={1.3} isCentered>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  ring: { marginBottom: spacing.md },
  blessing: { fontFamily: ARABIC_FONT.bold, fontWeight: 'normal', fontSize: 36, lineHeight: 80 },
});
