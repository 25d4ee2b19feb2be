import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

export type IconBadgeProps = {
  icon: LucideIcon;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  isDirectional?: boolean;
};

/** An icon on a circle. */
export const IconBadge = memo(function IconBadge(props: IconBadgeProps): ReactElement {
  const { fill = 'section', size = MIN_TARGET_SIZE, ...iconProps } = props;
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon {...iconProps} size={Math.round(size * 0.48)} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
