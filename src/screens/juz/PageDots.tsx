import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countPages } from '../../features/groups/unitProgress';
import type { DisplayedUnit } from '../../features/pageLog/pendingProgress';
import { useIsPendingVisible } from '../../hooks/useIsPendingVisible';
import { radius } from '../../theme/radius';
import { useTheme } from '../../theme/useTheme';

/** One mark a page: read, pending or unread. */
export function PageDots({ unit }: { unit: DisplayedUnit }): ReactElement {
  const { colors } = useTheme();
  const isPendingVisible = useIsPendingVisible(unit.confirmed !== undefined);
  const confirmedCount = ((isPendingVisible && unit.confirmed) || unit).pagesRead;

  function getColor(pageIndex: number): string {
    if (pageIndex >= unit.pagesRead) return colors.track;
    return pageIndex < confirmedCount ? colors.brand : colors.accentFill;
  }

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: countPages(unit) }, (_, pageIndex) => (
        <View key={pageIndex} style={[styles.dot, { backgroundColor: getColor(pageIndex) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  dot: { flex: 1, height: 10, borderRadius: radius.pill },
});
