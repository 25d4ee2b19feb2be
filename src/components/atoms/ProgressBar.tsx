import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { useTheme } from '../../theme/useTheme';

type Props = { fraction: number; color?: ColorName; trackColor?: ColorName; height?: number };

/** Decorative: the caller states the figure in text beside it. */
export function ProgressBar(props: Props): ReactElement {
  const { fraction, color = 'brand', trackColor = 'track', height = 8 } = props;
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
