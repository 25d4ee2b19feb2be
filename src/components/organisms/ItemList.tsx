import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list with the padding of a screen. Use it in a Screen with `hasOwnScroll`. */
export function ItemList<Item>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xxl },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.sm },
});
