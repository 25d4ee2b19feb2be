import type { ViewStyle } from 'react-native';
import type { Palette } from './colors';

export function getShadow(colors: Palette): ViewStyle {
  return { boxShadow: `0 6px 20px ${colors.shadow}` };
}
