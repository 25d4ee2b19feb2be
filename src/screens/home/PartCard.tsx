import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import { PendingChip } from '../../components/molecules/PendingChip';
import { isWholeJuz } from '../../features/groups/planUnits';
import { countPages } from '../../features/groups/unitProgress';
import type { HomePart } from '../../features/home/homeParts';
import { useGroupText } from '../../hooks/useGroupText';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

const BUTTON_SIZE = 64;
/** The count's line wraps by this width, not by its text, so a tap never changes the card's height. */
const COUNT_WIDTH = 120;
const MAX_DETAIL_SCALE = 1.4;
/** The left-to-right mark keeps the plus sign before the digit in Arabic. */
const ADD_PAGE_LABEL = '\u200e+1';

export function PartCard({
  group,
  unit,
  isOpen,
  onAddPage,
}: HomePart & { onAddPage: () => void }): ReactElement {
  const { t } = useTranslation(['groups', 'groupTools', 'home']);
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const { getIndexName, getPagesName, getPartName } = useGroupText();
  const count = countPages(unit);
  // A pinned part that was released or finished elsewhere has an outdated `pagesRead`.
  const isOutdated = !isOpen && unit.status !== 'done';
  // The round precedes the title, which can be truncated.
  const labels = [
    unit.guestName ?? t('yourPart'),
    group.roundNumber > 1 && t('groupTools:round', { number: group.roundNumber }),
    group.title,
  ];

  return (
    <Card>
      <Row style={styles.row}>
        <Tappable
          style={styles.summary}
          onPress={() => navigation.navigate('Juz', { groupId: group.id, index: unit.index })}
        >
          <AppText variant="label" color="accent" numberOfLines={2} maxScale={MAX_DETAIL_SCALE}>
            {labels.filter(Boolean).join(' · ')}
          </AppText>
          <Row isWrapping gap="xs" style={styles.titleRow}>
            <AppText variant="title">{getIndexName(group.type, unit.index)}</AppText>
            {group.type === 'quran' && (
              <AppText
                variant="caption"
                color="textMuted"
                numberOfLines={1}
                maxScale={MAX_DETAIL_SCALE}
                style={[
                  styles.count,
                  { flexBasis: COUNT_WIDTH * Math.min(fontScale, MAX_DETAIL_SCALE) },
                ]}
              >
                {isOutdated
                  ? t('home:partClosed')
                  : t('pageProgress', { pagesRead: unit.pagesRead, count })}
              </AppText>
            )}
          </Row>
          {group.type === 'quran' && !isWholeJuz(unit) && (
            <AppText variant="captionStrong" maxScale={MAX_DETAIL_SCALE} style={styles.pages}>
              {getPagesName(unit)}
            </AppText>
          )}
          <ProgressBar fraction={isOutdated ? 0 : unit.pagesRead / count} />
        </Tappable>
        {unit.status === 'done' ? (
          <IconBadge icon={Check} fill="accentFill" color="onAccentFill" size={BUTTON_SIZE} />
        ) : (
          <Button
            size="large"
            label={ADD_PAGE_LABEL}
            accessibleName={t('addPageTo', { part: getPartName(group.type, unit) })}
            isDisabled={!isOpen}
            onPress={onAddPage}
            style={styles.button}
          />
        )}
      </Row>
      <Row style={[styles.pending, { top: fontScale > 1 ? -spacing.xl : -spacing.md }]}>
        <PendingChip unit={unit} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  summary: { flex: 1, gap: spacing.xxs },
  titleRow: { alignItems: 'baseline', rowGap: 0, marginBottom: spacing.xxs },
  pages: { marginTop: -spacing.xs, marginBottom: spacing.xxs },
  count: { flexGrow: 1, flexShrink: 1 },
  button: { width: BUTTON_SIZE, paddingHorizontal: 0 },
  // On the card's edge, so that its appearance moves nothing under the user's finger.
  pending: { position: 'absolute', end: spacing.md, pointerEvents: 'none' },
});
