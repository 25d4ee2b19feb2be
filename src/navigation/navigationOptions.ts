import {
  DarkTheme,
  DefaultTheme,
  type LocaleDirection,
  type Theme,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '../theme/useTheme';

/** Each screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** The props that give a navigation container the app's colours and direction. */
export function useContainerProps(): { theme: Theme; direction: LocaleDirection } {
  const { scheme, colors, direction } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background, card: colors.background },
    };
  }, [scheme, colors]);
  return { theme, direction };
}
