import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DirectionRootProps } from '../../src/services/device';
import { useTheme } from '../../src/theme/useTheme';

export function DirectionRoot({ direction, children }: DirectionRootProps): ReactElement {
  const { language } = useTheme();
  // Sheets render outside this view, and the browser picks system fonts by language.
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir: direction, lang: language });
  }, [direction, language]);
  // `dir` is a prop of react-native-web only; it resolves start and end styles.
  return (
    <View {...{ dir: direction }} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
