import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { dismissToast, useToastStore } from '../../store/toastStore';
import { duration } from '../../theme/motion';
import { radius } from '../../theme/radius';
import { getShadow } from '../../theme/shadows';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Tappable } from '../atoms/Tappable';

const VISIBLE_DURATION_MS = { success: 3_000, error: 9_000 };
/** Keeps the toast below a screen's header, so that its buttons stay reachable. */
const HEADER_HEIGHT = 60;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore(state => state.toast);
  const { haptics } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    haptics.trigger(toast.tone);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, VISIBLE_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, haptics]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  const color = isError ? 'danger' : 'onBrandSoft';
  return (
    <Animated.View
      entering={FadeInUp.duration(duration.short)}
      style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Tappable
        role="alert"
        onPress={dismissToast}
        style={[
          styles.toast,
          getShadow(colors),
          { backgroundColor: isError ? colors.dangerSoft : colors.brandSoft },
        ]}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color={color} />
        <AppText variant="bodyStrong" color={color} style={styles.message}>
          {toast.message}
        </AppText>
      </Tappable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: SCREEN_PADDING, end: SCREEN_PADDING },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  message: { flex: 1 },
});
