import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { ADHAN, NOW } from '../../../dev/testing/sampleAlerts';
import { simulateNotifee } from '../../../dev/testing/simulateNotifee';
import { getBlockers, openBlockerSettings } from './alertBlockers';
import { createAlertTriggers } from './alertTriggers';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

const clock = { now: () => NOW, getTimeZone: () => 'Europe/Istanbul' };
let system;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.replaceProperty(Platform, 'OS', 'android');
  system = simulateNotifee();
});

test('lists each denied Android setting', async () => {
  system.settings.authorizationStatus = AuthorizationStatus.DENIED;
  system.settings.android.alarm = AndroidNotificationSetting.DISABLED;
  NativeModules.HalqaAlarm.canUseFullScreen.mockResolvedValue(false);
  expect(await getBlockers('android')).toEqual([
    'notifications',
    'exactTiming',
    'fullScreen',
    'battery',
  ]);
});

test.each([
  ['prayer-asr-v1', true],
  ['prayer-fajr-v1', false],
])('the blocked channel %s blocks the Asr adhan: %s', async (id, isBlocking) => {
  await createAlertTriggers(clock).applyPlan([ADHAN]);
  notifee.getChannels.mockResolvedValueOnce([{ id, blocked: true }]);
  expect((await getBlockers('android')).includes('channel')).toBe(isBlocking);
});

test('opens the system settings if the notification permission stays denied', async () => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await openBlockerSettings('notifications');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('lists disabled sounds as a blocker on iOS', async () => {
  system.settings.ios.sound = IOSNotificationSetting.DISABLED;
  expect(await getBlockers('ios')).toEqual(['sound']);
});
