import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Column } from '../../../components/atoms/Column';
import { Icon } from '../../../components/atoms/Icon';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Row } from '../../../components/atoms/Row';
import type { MyPart } from '../../../features/groups/myParts';
import { countPages } from '../../../features/groups/unitProgress';
import { useIsPendingVisible } from '../../../hooks/useIsPendingVisible';
import { useTheme } from '../../../theme/useTheme';

const MAX_TEXT_SCALE = 1.5;

type Props = MyPart & {
  /** Leaves out the title and the pending mark's text. */
  isCompact: boolean;
};

/** One line and a bar. The pending mark replaces the group's title, so the height never changes. */
export function PartProgress({ group, unit, isCompact }: Props): ReactElement {
  const { t } = useTranslation('groups');
  const { isLargeText } = useTheme();
  const isPending = useIsPendingVisible(unit.confirmed !== undefined);
  const totalPages = countPages(unit);
  return (
    <Column gap="xxs" isFlexible={!isLargeText}>
      <Row gap="xxs">
        {isPending && (
          <View accessible role="img" aria-label={t('pending')}>
            <Icon icon={Clock} color="accent" size={16} />
          </View>
        )}
        {!isCompact && (
          <AppText
            variant="caption"
            color={isPending ? 'accent' : 'textMuted'}
            numberOfLines={1}
            maxScale={MAX_TEXT_SCALE}
            style={styles.title}
          >
            {isPending ? t('pending') : group.title}
          </AppText>
        )}
        <AppText
          aria-live="polite"
          variant="captionStrong"
          numberOfLines={1}
          maxScale={MAX_TEXT_SCALE}
          isTabular
          style={styles.count}
        >
          {t('progress', { pagesRead: unit.pagesRead, totalPages })}
        </AppText>
      </Row>
      <ProgressBar fraction={unit.pagesRead / totalPages} />
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
