import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';

type Props = {
  label: string;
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
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.stepper}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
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
  stepper: { minHeight: 56, alignContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: 36 },
});
