import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

type Props = {
  icon: LucideIcon;
  title: string;
  caption: string;
  isHighlighted?: boolean;
  onPress: () => void;
};

const MIN_WIDTH = 150;

/** Shares a wrapping row with another tile, or takes a row of its own on a narrow phone or with large text. */
export function HomeTile({ icon, title, caption, isHighlighted, onPress }: Props): ReactElement {
  const { fontScale } = useTheme();
  return (
    <Card
      fill={isHighlighted ? 'accentFill' : 'section'}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Row>
        <Icon icon={icon} color={isHighlighted ? 'onAccentFill' : 'accent'} />
        <Column isFlexible>
          <AppText variant="subtitle" color={isHighlighted ? 'onAccentFill' : 'text'}>
            {title}
          </AppText>
          <AppText variant="caption" color={isHighlighted ? 'onAccentFill' : 'textMuted'}>
            {caption}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingEnd: spacing.xs,
  },
});
