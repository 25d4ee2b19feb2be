import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Tappable } from '../atoms/Tappable';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A choice among two to four short options. Stacks them when the text is large. */
export function SegmentedControl<Value extends string | number>(props: Props<Value>): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.section }]}
    >
      {props.options.map(option => {
        const isSelected = option.value === props.value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.brandFill }]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onBrandFill' : 'textMuted'}
              isCentered
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card + spacing.xxs, padding: spacing.xxs },
  row: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
  },
});
