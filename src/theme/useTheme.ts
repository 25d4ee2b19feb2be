import { createContext, useContext } from 'react';
import type { Language } from '../features/accounts/profile';
import { darkColors, lightColors, type Palette } from './colors';

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Palette;
  language: Language;
  direction: 'ltr' | 'rtl';
  fontScale: number;
  /** Rows that hold text side by side should stack when this is true. */
  isLargeText: boolean;
};

export function createTheme(scheme: Theme['scheme'], language: Language, fontScale: number): Theme {
  return {
    scheme,
    colors: scheme === 'dark' ? darkColors : lightColors,
    language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
    fontScale,
    isLargeText: fontScale >= 1.35,
  };
}

export const ThemeContext = createContext(createTheme('light', 'en', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
