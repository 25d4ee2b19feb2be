import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useErrorAnnouncement } from './useErrorAnnouncement';

test.each([
  ['ios', 'Wrong code', 1],
  ['ios', undefined, 0],
  ['android', 'Wrong code', 0],
])('on %s, the message %s is announced %d times', (platform, message, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  renderHook(() => useErrorAnnouncement(message)).rerender();
  expect(announce).toHaveBeenCalledTimes(expectedCount);
});
