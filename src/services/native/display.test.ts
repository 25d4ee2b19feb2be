import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, renderHook } from '@testing-library/react-native';
import { Appearance, Dimensions } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { display } from './display';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('fades the splash screen out', () => {
  display.hideSplash();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the theme %s as the color scheme %s', (preference, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  display.setColorScheme(preference);
  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isAwake, expectedFunction) => {
  display.setKeepAwake(isAwake);
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('follows a change of the system font scale', () => {
  const { result } = renderHook(display.useFontScale);
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }));
  expect(result.current).toBe(1.3);
});
