import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';

/** With less room beside them, the buttons move below the text. */
const MIN_TEXT_WIDTH = 96;

type Props = {
  label: string;
  subtitle?: string;
  value: number;
  /** Defaults to the bare number. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  subtitle,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  return (
    <Row isWrapping style={styles.stepper}>
      <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong">{label}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row gap="xs">
        <IconButton
          icon={Minus}
          fill="track"
          label={t('decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(value - step, min))}
        />
        <AppText aria-live="polite" variant="title" isCentered isTabular style={styles.value}>
          {valueText ?? value}
        </AppText>
        <IconButton
          icon={Plus}
          fill="track"
          label={t('increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(value + step, max))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    minHeight: 56,
    alignContent: 'center',
    paddingVertical: spacing.xs,
    rowGap: spacing.xxs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: 36 },
});
