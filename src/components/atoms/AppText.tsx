import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { getTextStyle, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for counters and clocks. */
  isTabular?: boolean;
  /** Limits the system text size for text inside a shape of fixed size. */
  maxScale?: number;
};

/** All interface text. The `label` variant upper-cases by the rules of the current language. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  maxScale = Infinity,
  'aria-live': liveRegion,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, language, direction, fontScale, isLargeText } = useTheme();
  return (
    <Text
      {...textProps}
      // React Native implements `aria-live` for View but not for Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      allowFontScaling={false}
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      style={[
        getTextStyle(variant, language, Math.min(fontScale, maxScale)),
        { color: colors[color], writingDirection: direction },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {variant === 'label' && typeof children === 'string'
        ? children.toLocaleUpperCase(language)
        : children}
    </Text>
  );
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
