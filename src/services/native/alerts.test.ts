import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { simulateNotifee } from '../../../dev/testing/simulateNotifee';
import { NOTIFICATION_SIGNAL, REMINDER_SIGNAL } from '../../features/alerts/alertSignal';
import { createAlertService } from './alerts';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

const NOW = Date.parse('2027-01-11T12:00Z');
const MINUTE = 60_000;
const notification = {
  id: 'asr',
  timestamp: NOW + 10 * MINUTE,
  signal: NOTIFICATION_SIGNAL,
  title: 'Asr in 15 minutes',
  snoozedTitle: 'Asr',
  body: 'Begins at 15:40',
  url: 'halqa://prayer',
  labels: { channel: 'Prayer times', stop: 'Stop', snooze: 'Snooze' },
};
const adhan = { ...notification, signal: { urgency: 'prayer', sound: 'asr' } };
const alarm = { ...notification, signal: { urgency: 'alarm', sound: 'asr' } };
const reminder = { ...notification, id: 'due', signal: REMINDER_SIGNAL };

let system;
let service;
let timeZone;

function createService(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createAlertService({ now: () => Date.now(), getTimeZone: () => timeZone });
}

const getPending = (id = 'asr') => system.pending.get(id);
const countCreations = () => notifee.createTriggerNotification.mock.calls.length;

async function deliverAlert(alert) {
  await service.applyPlan([alert]);
  await system.advanceClock(alert.timestamp);
}

function pressAction(id) {
  const detail = { notification: system.displayed.get('asr'), pressAction: { id } };
  return system.emitEvent({ type: EventType.ACTION_PRESS, detail });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  timeZone = 'Europe/Istanbul';
  system = simulateNotifee();
  service = createService('android');
});

describe('applying a plan', () => {
  test.each([
    [alarm, AlarmType.SET_ALARM_CLOCK],
    [adhan, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ])('sets an exact trigger for the signal $signal.urgency', async (alert, type) => {
    await service.applyPlan([alert]);
    expect(getPending().trigger).toMatchObject({
      timestamp: alert.timestamp,
      alarmManager: { type },
    });
  });

  test('sets an inexact trigger without the exact-alarm permission', async () => {
    system.settings.android.alarm = AndroidNotificationSetting.DISABLED;
    await service.applyPlan([alarm]);
    expect(getPending().trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('makes the trigger exact once the permission is granted', async () => {
    system.settings.android.alarm = AndroidNotificationSetting.DISABLED;
    await service.applyPlan([alarm]);
    system.settings.android.alarm = AndroidNotificationSetting.ENABLED;
    await service.applyPlan([alarm]);
    expect(getPending().trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
  });

  test('schedules an alarm without the full-screen permission', async () => {
    NativeModules.HalqaAlarm.canUseFullScreen.mockResolvedValue(false);
    await service.applyPlan([alarm]);
    expect(getPending()).toBeDefined();
  });

  test('moves an alert changed from notification to adhan to a channel with the new sound', async () => {
    await service.applyPlan([notification]);
    await service.applyPlan([adhan]);
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: getPending().notification.android.channelId,
      sound: 'adhan_asr',
    });
  });

  test('cancels a trigger that the plan lacks', async () => {
    await service.applyPlan([notification, reminder]);
    await service.applyPlan([notification]);
    expect([...system.pending.keys()]).toEqual(['asr']);
  });

  test('does not set an unchanged trigger again', async () => {
    await service.applyPlan([notification]);
    await service.applyPlan([notification]);
    expect(countCreations()).toBe(1);
  });

  test('sets every trigger again in a new process', async () => {
    await service.applyPlan([notification]);
    await createService('android').applyPlan([notification]);
    expect(countCreations()).toBe(2);
  });

  test('sets every trigger again in another time zone', async () => {
    await service.applyPlan([notification]);
    timeZone = 'Europe/Berlin';
    await service.applyPlan([notification]);
    expect(countCreations()).toBe(2);
  });

  test('skips an alert whose time passed after planning', async () => {
    await service.applyPlan([{ ...notification, timestamp: NOW }, reminder]);
    expect([...system.pending.keys()]).toEqual(['due']);
  });

  test.each([
    [5, true],
    [61, false],
  ])(
    'keeps a prayer alert that the system has delayed by %i minutes: %s',
    async (minutes, isKept) => {
      await service.applyPlan([notification]);
      jest.setSystemTime(notification.timestamp + minutes * MINUTE);
      await service.applyPlan([]);
      expect(system.pending.has('asr')).toBe(isKept);
    },
  );
});

describe('an alarm', () => {
  test('is the ringing alarm once delivered', async () => {
    await deliverAlert(alarm);
    expect(await service.getRingingAlarm()).toEqual(alarm);
  });

  test('ends when stopped', async () => {
    await deliverAlert(alarm);
    await service.stopAlarm(alarm);
    expect(await service.getRingingAlarm()).toBeNull();
  });

  test('rings again five minutes after Snooze in the background, without its stale title', async () => {
    await deliverAlert(alarm);
    await pressAction('snooze');
    await service.applyPlan([]);
    await system.advanceClock(alarm.timestamp + 5 * MINUTE);
    expect([...system.displayed.values()]).toMatchObject([
      { title: 'Asr', android: { loopSound: true } },
    ]);
  });

  test('is not scheduled again after Stop', async () => {
    await deliverAlert(alarm);
    await pressAction('stop');
    expect(system.pending.size).toBe(0);
  });

  test('is silenced if it arrives hours late, as after a reboot', async () => {
    await service.applyPlan([alarm]);
    await system.advanceClock(alarm.timestamp + 180 * MINUTE);
    expect(system.displayed.size).toBe(0);
  });

  test('is previewed on its channel without the alarm screen', async () => {
    await service.playPreview(alarm);
    const { channelId, fullScreenAction } = system.displayed.get('preview').android;
    expect([channelId, fullScreenAction]).toEqual(['alarm-asr-v1', undefined]);
  });
});

test('dismisses group notifications and reminders, but no prayer alert', async () => {
  await service.applyPlan([alarm, reminder]);
  await system.advanceClock(alarm.timestamp);
  await notifee.displayNotification({ id: 'push', android: { channelId: 'groups' } });
  await service.dismissAccountNotifications();
  expect([...system.displayed.keys()]).toEqual(['asr']);
});

describe('blockers', () => {
  test('lists each denied Android setting', async () => {
    system.settings.authorizationStatus = AuthorizationStatus.DENIED;
    system.settings.android.alarm = AndroidNotificationSetting.DISABLED;
    NativeModules.HalqaAlarm.canUseFullScreen.mockResolvedValue(false);
    expect(await service.getBlockers()).toEqual([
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
    await service.applyPlan([adhan]);
    notifee.getChannels.mockResolvedValueOnce([{ id, blocked: true }]);
    expect((await service.getBlockers()).includes('channel')).toBe(isBlocking);
  });

  test('opens the system settings if the notification permission stays denied', async () => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
    await service.openBlockerSettings('notifications');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    service = createService('ios');
  });

  test('lists disabled sounds as a blocker', async () => {
    system.settings.ios.sound = IOSNotificationSetting.DISABLED;
    expect(await service.getBlockers()).toEqual(['sound']);
  });

  test('an alarm is a time-sensitive clip with Snooze and Stop', async () => {
    await service.applyPlan([alarm]);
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
    await service.applyPlan([adhan]);
    system.settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
    await service.applyPlan([adhan]);
    expect(countCreations()).toBe(1);
  });
});
