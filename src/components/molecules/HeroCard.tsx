import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/radius';
import { getShadow } from '../../theme/shadows';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { HeroBackground } from '../atoms/HeroBackground';

/** The one emerald card of a main screen. Its text uses the onHero and heroAccent colours. */
export function HeroCard({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, getShadow(colors)]}>
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <HeroBackground starSize={240} starPosition={styles.star} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, padding: spacing.lg, gap: spacing.sm },
  clip: { borderRadius: radius.hero, overflow: 'hidden' },
  star: { top: -70, end: -60 },
});
