import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/atoms/Row';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { TOUR_STEPS } from './tourSteps';

export function StepDots({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation('tour');
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('position', { step: stepIndex + 1, stepCount: TOUR_STEPS.length })}
      gap="xs"
      style={styles.row}
    >
      {TOUR_STEPS.map((step, index) => (
        <View
          key={step.name}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index === stepIndex ? colors.brand : colors.track },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  currentDot: { width: 28 },
});
