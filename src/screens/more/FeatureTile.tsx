import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

type Props = { icon: LucideIcon; title: string; onPress: () => void };

const TILE_COUNT = 3;
const MIN_WIDTH = 100;

/** One of three tiles in a wrapping row. Where they would not fit side by side, each is a row. */
export function FeatureTile({ icon, title, onPress }: Props): ReactElement {
  const { fontScale, isLargeText } = useTheme();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const isStacked =
    isLargeText || contentWidth < TILE_COUNT * MIN_WIDTH * fontScale + 2 * spacing.xs;
  return (
    <Card onPress={onPress} style={isStacked ? styles.row : styles.tile}>
      <IconBadge icon={icon} fill="accentFill" color="onAccentFill" />
      <AppText
        variant={isStacked ? 'bodyStrong' : 'captionStrong'}
        maxScale={1.7}
        isCentered={!isStacked}
        style={styles.title}
      >
        {title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  row: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
});
