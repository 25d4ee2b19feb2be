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

const MAX_TEXT_SCALE = 1.5;
/** A title of two lines and a text of four, with their margins, at scale 1. */
const TEXT_HEIGHT = 230;

/** The drawing gets the height that the text leaves, within a quarter and 64% of the slide. */
function getPanelHeight(slideHeight: number, fontScale: number): number {
  const freeHeight = slideHeight - TEXT_HEIGHT * Math.min(fontScale, MAX_TEXT_SCALE);
  return Math.min(Math.max(freeHeight, 0.25 * slideHeight), 0.64 * slideHeight);
}

export const TourSlide = memo(function TourSlide({ step, width, height }: Props): ReactElement {
  const { t } = useTranslation('tour');
  const panelHeight = getPanelHeight(height, useTheme().fontScale);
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
      <AppText color="textMuted" maxScale={MAX_TEXT_SCALE} isCentered>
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
