import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

type Props = { starSize: number; starPosition: ViewStyle };

/** Each star is two squares; a smaller one fits in the octagon where they cross. */
const SQUARE_SIDES = [68, 44, 26];

/** Fills its parent with the emerald gradient and a faint eight-pointed star. */
export const HeroBackground = memo(function HeroBackground(props: Props): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      {/* Android keeps the first size of a shape sized in percent, so the view box stretches instead. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.star, props.starPosition]}>
        <Svg width={props.starSize} height={props.starSize} viewBox="-50 -50 100 100">
          {[0, 45].map(angle => (
            <G key={angle} transform={`rotate(${angle})`} stroke={colors.heroPattern} fill="none">
              {SQUARE_SIDES.map(side => (
                <Rect key={side} x={-side / 2} y={-side / 2} width={side} height={side} />
              ))}
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none', alignItems: 'center' },
  star: { position: 'absolute' },
});
