import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration } from '../../theme/motion';
import { radius } from '../../theme/radius';
import { getShadow } from '../../theme/shadows';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Tappable } from '../atoms/Tappable';

type DockItem = { label: string; icon: LucideIcon };
type Props = { items: DockItem[]; activeIndex: number; onSelect: (index: number) => void };
type ButtonProps = DockItem & { index: number; isActive: boolean; onSelect: Props['onSelect'] };

const CIRCLE_SIZE = 66;
const ACTIVE_OFFSET = -12;

const DockButton = memo(function DockButton(props: ButtonProps): ReactElement {
  const { label, icon, index, isActive, onSelect } = props;
  const { colors } = useTheme();
  const color = isActive ? 'onBrand' : 'textMuted';
  const offset = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isActive ? ACTIVE_OFFSET : 0, { duration: duration.short }) },
    ],
  }));
  return (
    <Tappable
      // VoiceOver announces no role for "tab".
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onSelect(index)}
      style={styles.item}
    >
      <Animated.View
        style={[
          styles.circle,
          isActive && [getShadow(colors), { backgroundColor: colors.brand }],
          offset,
        ]}
      >
        <Icon icon={icon} color={color} />
        <AppText variant="tiny" color={color} maxScale={1} numberOfLines={1}>
          {label}
        </AppText>
      </Animated.View>
    </Tappable>
  );
});

export function TabDock({ items, activeIndex, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.dock,
        getShadow(colors),
        { backgroundColor: colors.card, paddingBottom: insets.bottom },
      ]}
    >
      {items.map((item, index) => (
        <DockButton
          key={index}
          {...item}
          index={index}
          isActive={index === activeIndex}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  item: { flex: 1, alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: 2,
    borderRadius: radius.pill,
  },
});
