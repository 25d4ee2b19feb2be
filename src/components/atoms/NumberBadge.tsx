import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

type Props = { number: number; fill?: ColorName };

/** The number of a surah or juz, in a circle. */
export function NumberBadge({ number, fill = 'section' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color="brand" maxScale={1.3}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
