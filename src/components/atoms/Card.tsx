import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { getShadow } from '../../theme/shadows';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { Tappable } from './Tappable';

type Props = PropsWithChildren<{
  /** The default, `card`, is raised by a shadow; other fills lie flat. */
  fill?: ColorName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ fill = 'card', onPress, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[fill] },
    fill === 'card' && getShadow(colors),
    style,
  ];
  return onPress ? (
    <Tappable onPress={onPress} style={cardStyle}>
      {children}
    </Tappable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.md, gap: spacing.sm },
});
