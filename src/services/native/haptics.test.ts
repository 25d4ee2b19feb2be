import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (kind, feedbackType) => {
  haptics.trigger(kind);
  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
