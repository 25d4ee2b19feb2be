import { findBannerBlocker } from './alertBlockers';
import { NOTIFICATION_SIGNAL, REMINDER_SIGNAL, TONE_ALARM_SIGNAL } from './alertSignal';

test.each([
  [
    'the most serious blocker',
    ['notifications', 'exactTiming'],
    [NOTIFICATION_SIGNAL],
    'notifications',
  ],
  ['exact timing for a prayer', ['exactTiming'], [NOTIFICATION_SIGNAL], 'exactTiming'],
  ['full screen for an alarm', ['fullScreen'], [TONE_ALARM_SIGNAL], 'fullScreen'],
  ['nothing for an empty plan', ['notifications'], [], undefined],
  ['no exact timing for a reminder', ['exactTiming'], [REMINDER_SIGNAL], undefined],
  ['no full screen without an alarm', ['fullScreen'], [NOTIFICATION_SIGNAL], undefined],
  ['no battery optimization', ['battery'], [TONE_ALARM_SIGNAL], undefined],
])('the banner names %s', (_, blockers, signals, expected) => {
  expect(findBannerBlocker(blockers, signals)).toBe(expected);
});
