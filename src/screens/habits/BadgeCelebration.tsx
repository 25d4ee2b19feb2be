import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { StarShape } from '../../components/atoms/StarShape';
import { HeroCard } from '../../components/molecules/HeroCard';
import type { Badge } from '../../features/habits/badges';
import { useServices } from '../../hooks/useServices';
import { markBadgeCelebrated } from '../../store/celebratedBadgesStore';
import { duration } from '../../theme/motion';
import { useTheme } from '../../theme/useTheme';
import { BadgeMedal } from './BadgeMedal';

const BURST_SIZE = { width: 240, height: 140 };
const BURST_STARS = [
  { x: -78, y: -42, radius: 9 },
  { x: -108, y: 2, radius: 5 },
  { x: -80, y: 44, radius: 6 },
  { x: -48, y: -62, radius: 4 },
  { x: 76, y: -48, radius: 6 },
  { x: 106, y: -10, radius: 9 },
  { x: 82, y: 38, radius: 5 },
  { x: 54, y: 60, radius: 4 },
];

/** Replaces the streak card until dismissed. It is not modal, so it never takes a tap on "+1". */
export function BadgeCelebration({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation('habits');
  const { haptics } = useServices();
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(1 - progress.get()) * -40}deg` }],
  }));

  useEffect(() => {
    haptics.trigger('success');
    progress.set(withSpring(1, { duration: duration.pulse, dampingRatio: 0.55 }));
  }, [haptics, progress]);

  return (
    <HeroCard>
      <Animated.View style={[styles.burst, burstStyle]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg {...BURST_SIZE} viewBox="-120 -70 240 140">
            {BURST_STARS.map((star, index) => (
              <StarShape
                key={star.x}
                {...star}
                color={index % 2 === 0 ? colors.heroAccent : colors.onHeroMuted}
              />
            ))}
          </Svg>
        </View>
        <BadgeMedal badge={badge} size="large" />
      </Animated.View>
      <Column aria-live="polite" gap="xxs">
        <AppText variant="label" color="heroAccent" isCentered>
          {t('newBadge')}
        </AppText>
        <AppText role="heading" variant="headline" color="onHero" isCentered>
          {t(badge.code)}
        </AppText>
        <AppText color="onHeroMuted" maxScale={1.5} isCentered>
          {t('celebration')}
        </AppText>
      </Column>
      <Button
        variant="accent"
        label={t('dismissCelebration')}
        onPress={() => markBadgeCelebrated(badge.code)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  burst: { ...BURST_SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
