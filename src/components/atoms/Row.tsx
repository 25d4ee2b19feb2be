import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/spacing';

type Props = ViewProps & { gap?: keyof typeof spacing; isWrapping?: boolean };

export function Row({ gap = 'sm', isWrapping, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
