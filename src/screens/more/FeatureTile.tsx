import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

type Props = { icon: LucideIcon; title: string; onPress: () => void };

const MIN_WIDTH = 100;

/** One of a wrapping row of tiles. It widens with the text size, so that words stay whole. */
export function FeatureTile({ icon, title, onPress }: Props): ReactElement {
  const { fontScale, isLargeText } = useTheme();
  return (
    <Card
      onPress={onPress}
      style={isLargeText ? styles.row : [styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <IconBadge icon={icon} fill="accentFill" color="onAccentFill" />
      <AppText variant="captionStrong" isCentered={!isLargeText} style={styles.title}>
        {title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  row: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
