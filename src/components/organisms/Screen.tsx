import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { Deferred } from '../atoms/Deferred';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = PropsWithChildren<{
  /** Adds the bar with the back button. A tab's first screen starts with a PageTitle instead. */
  header?: ScreenHeaderProps;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a FlashList; it gets no padding. */
  hasOwnScroll?: boolean;
}>;

/**
 * The frame of every screen: safe areas, keyboard avoidance and scrolling. A screen with `header`
 * is pushed; its first commit leaves out `children`, so that the transition starts at once.
 */
export function Screen({ header, footer, hasOwnScroll, children }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveDock = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveDock ? 0 : insets.bottom };

  const body = hasOwnScroll ? (
    children
  ) : (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !header && styles.contentWithoutHeader]}
    >
      {children}
    </ScrollView>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, safeArea]}>
        {header && <ScreenHeader {...header} />}
        {header ? <Deferred fallback={<View style={styles.fill} />}>{body}</Deferred> : body}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xxl,
  },
  contentWithoutHeader: { paddingTop: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
});
