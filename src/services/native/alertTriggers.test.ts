import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { ADHAN, ALARM, NOTIFICATION, NOW, REMINDER } from '../../../dev/testing/sampleAlerts';
import { simulateNotifee } from '../../../dev/testing/simulateNotifee';
import { MINUTE_MS } from '../../features/location/timeZones';
import { createAlertTriggers } from './alertTriggers';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

let system;
let triggers;
let timeZone;

const createTriggers = () =>
  createAlertTriggers({ now: () => Date.now(), getTimeZone: () => timeZone });
const getPending = () => system.pending.get('asr');
const countCreations = () => notifee.createTriggerNotification.mock.calls.length;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.replaceProperty(Platform, 'OS', 'android');
  timeZone = 'Europe/Istanbul';
  system = simulateNotifee();
  triggers = createTriggers();
});

test.each([
  [ALARM, AlarmType.SET_ALARM_CLOCK],
  [ADHAN, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
])('sets an exact trigger for the signal $signal.urgency', async (alert, type) => {
  await triggers.applyPlan([alert]);
  expect(getPending().trigger).toMatchObject({
    timestamp: alert.timestamp,
    alarmManager: { type },
  });
});

test('sets an inexact trigger without the exact-alarm permission', async () => {
  system.settings.android.alarm = AndroidNotificationSetting.DISABLED;
  await triggers.applyPlan([ALARM]);
  expect(getPending().trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('makes the trigger exact once the permission is granted', async () => {
  system.settings.android.alarm = AndroidNotificationSetting.DISABLED;
  await triggers.applyPlan([ALARM]);
  system.settings.android.alarm = AndroidNotificationSetting.ENABLED;
  await triggers.applyPlan([ALARM]);
  expect(getPending().trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
});

test('schedules an alarm without the full-screen permission', async () => {
  NativeModules.HalqaAlarm.canUseFullScreen.mockResolvedValue(false);
  await triggers.applyPlan([ALARM]);
  expect(getPending()).toBeDefined();
});

test('moves an alert changed from notification to adhan to a channel with the new sound', async () => {
  await triggers.applyPlan([NOTIFICATION]);
  await triggers.applyPlan([ADHAN]);
  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: getPending().notification.android.channelId,
    sound: 'adhan_asr',
  });
});

test('cancels a trigger that the plan lacks', async () => {
  await triggers.applyPlan([NOTIFICATION, REMINDER]);
  await triggers.applyPlan([NOTIFICATION]);
  expect([...system.pending.keys()]).toEqual(['asr']);
});

test('does not set an unchanged trigger again', async () => {
  await triggers.applyPlan([NOTIFICATION]);
  await triggers.applyPlan([NOTIFICATION]);
  expect(countCreations()).toBe(1);
});

test('sets every trigger again in a new process', async () => {
  await triggers.applyPlan([NOTIFICATION]);
  await createTriggers().applyPlan([NOTIFICATION]);
  expect(countCreations()).toBe(2);
});

test('sets every trigger again in another time zone', async () => {
  await triggers.applyPlan([NOTIFICATION]);
  timeZone = 'Europe/Berlin';
  await triggers.applyPlan([NOTIFICATION]);
  expect(countCreations()).toBe(2);
});

test('skips an alert whose time passed after planning', async () => {
  await triggers.applyPlan([{ ...NOTIFICATION, timestamp: NOW }, REMINDER]);
  expect([...system.pending.keys()]).toEqual(['due']);
});

test.each([
  [5, true],
  [61, false],
])(
  'keeps a prayer alert that the system has delayed by %i minutes: %s',
  async (minutes, isKept) => {
    await triggers.applyPlan([NOTIFICATION]);
    jest.setSystemTime(NOTIFICATION.timestamp + minutes * MINUTE_MS);
    await triggers.applyPlan([]);
    expect(system.pending.has('asr')).toBe(isKept);
  },
);

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('an alarm is a time-sensitive clip with Snooze and Stop', async () => {
    await triggers.applyPlan([ALARM]);
    const [category] = notifee.setNotificationCategories.mock.lastCall[0];
    expect(category.actions.map(({ id }) => id)).toEqual(['snooze', 'stop']);
    expect(notifee.createTriggerNotification.mock.lastCall[0].ios).toEqual({
      sound: 'adhan_asr.caf',
      interruptionLevel: 'timeSensitive',
      categoryId: category.id,
    });
  });

  test('schedules the plan once notifications are allowed', async () => {
    system.settings.authorizationStatus = AuthorizationStatus.NOT_DETERMINED;
    await triggers.applyPlan([ADHAN]);
    system.settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    await triggers.applyPlan([ADHAN]);
    expect(countCreations()).toBe(1);
  });
});
