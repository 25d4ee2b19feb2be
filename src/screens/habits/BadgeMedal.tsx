import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { StarShape } from '../../components/atoms/StarShape';
import type { Badge } from '../../features/habits/badges';
import { useTheme } from '../../theme/useTheme';

const SIZES = { medium: 76, large: 116 };

type Props = { badge: Badge; size?: keyof typeof SIZES };

export function BadgeMedal({ badge, size = 'medium' }: Props): ReactElement {
  const { colors } = useTheme();
  const side = SIZES[size];
  const contentColor = badge.isEarned ? 'onHero' : 'textMuted';
  return (
    <View aria-hidden style={[styles.medal, { width: side, height: side }]}>
      <Svg width={side} height={side} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <StarShape
          x={0}
          y={0}
          radius={50}
          color={badge.isEarned ? colors.accentFill : colors.track}
        />
        <Circle r={31} fill={badge.isEarned ? colors.heroEnd : colors.section} />
      </Svg>
      {badge.dayCount === null ? (
        <Icon icon={Users} color={contentColor} size={side / 3} />
      ) : (
        <AppText
          variant={size === 'large' ? 'headline' : 'title'}
          color={contentColor}
          maxScale={1}
        >
          {badge.dayCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
});
