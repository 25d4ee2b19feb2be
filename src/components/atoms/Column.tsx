import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/spacing';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
