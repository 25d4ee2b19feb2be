import X from 'lucide-react-native/icons/x';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { radius } from '../../theme/radius';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';

export type SheetProps = { title: string; isOpen: boolean; onClose: () => void };

const MAX_HEIGHT_FRACTION = 0.82;

/** A bottom sheet with a title and scrolling content. Toasts show behind it, so show errors inside. */
export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const { BottomSheet } = useServices().components;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <BottomSheet
      scrollRef={scrollRef}
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      backgroundColor={colors.sheet}
      cornerRadius={radius.hero}
    >
      <View style={[styles.sheet, { maxHeight: height * MAX_HEIGHT_FRACTION }]}>
        <Row style={styles.header}>
          <AppText role="heading" variant="title" color="brand" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </Row>
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
});
