import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance, useWindowDimensions } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { DisplayService } from '../device';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export const display: DisplayService = {
  hideSplash: () => void BootSplash.hide({ fade: true }),
  setColorScheme: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setKeepAwake: isAwake => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
  useFontScale,
};
