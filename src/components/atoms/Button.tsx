import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { fill: 'brandFill', content: 'onBrandFill' },
  accent: { fill: 'accentFill', content: 'onAccentFill' },
  tonal: { fill: 'track', content: 'brand' },
  plain: { fill: 'transparent', content: 'brand' },
  danger: { fill: 'dangerSoft', content: 'danger' },
  onHero: { fill: 'heroOverlay', content: 'onHero' },
  plainOnHero: { fill: 'transparent', content: 'heroAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  /** Limits the system text size for a button of fixed height. */
  maxScale?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', size = 'medium', icon, isBusy } = props;
  const { colors, isLargeText } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={props.accessibleName ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={() => {
        if (!isBusy) props.onPress();
      }}
      style={[styles.button, styles[size], { backgroundColor: colors[fill] }, props.style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} color={content} size={20} />}
      <AppText
        variant={size === 'large' ? 'title' : 'subtitle'}
        color={content}
        isCentered
        maxScale={props.maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.hero,
    maxWidth: '100%',
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  medium: { minHeight: 56 },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
});
