import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

type Props = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Mirrors the icon in right-to-left layouts, as arrows and chevrons need. */
  isDirectional?: boolean;
};

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'brand',
  size = 22,
  isDirectional,
}: Props): ReactElement {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={isDirectional && direction === 'rtl' && styles.mirrored}>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.2 : 1.8} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
