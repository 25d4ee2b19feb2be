import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BottomSheetProps } from '../../src/services/device';

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { backgroundColor, cornerRadius, onClose } = props;
  const paddingBottom = useSafeAreaInsets().bottom;
  if (!props.isOpen) return null;
  return (
    <Modal transparent onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <View
        style={[
          styles.sheet,
          {
            backgroundColor,
            paddingBottom,
            borderTopLeftRadius: cornerRadius,
            borderTopRightRadius: cornerRadius,
          },
        ]}
      >
        {props.children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000080' },
  sheet: { marginTop: 'auto' },
});
