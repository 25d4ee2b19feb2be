import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/atoms/AppText';
import { HeroBackground } from '../../components/atoms/HeroBackground';
import { radius } from '../../theme/radius';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import type { TourStep } from './tourSteps';

type Props = { step: TourStep; width: number; height: number };

const DRAWING_HEIGHT_FRACTION = { normal: 0.64, largeText: 0.3 };

export const TourSlide = memo(function TourSlide({ step, width, height }: Props): ReactElement {
  const { t } = useTranslation('tour');
  const { isLargeText } = useTheme();
  const panelHeight = height * DRAWING_HEIGHT_FRACTION[isLargeText ? 'largeText' : 'normal'];
  const size = Math.min(width - 2 * SCREEN_PADDING, panelHeight);
  return (
    <ScrollView style={{ width, height }} contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.panel}>
        <HeroBackground
          starSize={size * 0.7}
          starPosition={{ bottom: -size * 0.35, start: -size * 0.35 }}
        />
        <View>
          <Svg width={size} height={panelHeight} viewBox="-160 -160 320 320">
            <step.Drawing />
          </Svg>
        </View>
      </View>
      <AppText role="heading" variant="headline" color="brand" isCentered>
        {t(`${step.name}Title`)}
      </AppText>
      <AppText color="textMuted" maxScale={1.5} isCentered>
        {t(`${step.name}Text`)}
      </AppText>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
  panel: {
    alignItems: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
});
