import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupType } from '../../features/groups/group';
import type { IndexProgress } from '../../features/groups/indexProgress';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { IndexCell } from './IndexCell';

type Props = { type: GroupType; indexes: IndexProgress[]; onOpen: (index: number) => void };

/** The 30 juz or the 100 sections. */
export function IndexGrid({ type, indexes, onOpen }: Props): ReactElement {
  const columnCount = useTheme().isLargeText ? 3 : 5;
  return (
    <View style={styles.grid}>
      {indexes.map(({ readerNames, ...progress }) => (
        <View
          key={progress.index}
          style={[styles.slot, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <IndexCell
            {...progress}
            type={type}
            readerName={readerNames[0]}
            readerCount={readerNames.length}
            onOpen={onOpen}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  slot: { padding: spacing.xxs },
});
