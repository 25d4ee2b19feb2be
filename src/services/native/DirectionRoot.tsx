import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DirectionRootProps } from '../device';

/**
 * Uses Yoga's inherited `direction`, because I18nManager.forceRTL needs a restart. MainApplication
 * and AppDelegate turn I18nManager off, so the phone's own language has no effect on the layout.
 */
export function DirectionRoot({ direction, children }: DirectionRootProps): ReactElement {
  return (
    <View collapsable={false} style={[styles.root, { direction }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
