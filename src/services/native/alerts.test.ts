import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { ALARM, NOW, REMINDER } from '../../../dev/testing/sampleAlerts';
import { simulateNotifee } from '../../../dev/testing/simulateNotifee';
import { MINUTE_MS } from '../../features/location/timeZones';
import { createAlertService } from './alerts';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

let system;
let service;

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
  jest.replaceProperty(Platform, 'OS', 'android');
  system = simulateNotifee();
  service = createAlertService({ now: () => Date.now(), getTimeZone: () => 'Europe/Istanbul' });
});

describe('an alarm', () => {
  test('is the ringing alarm once delivered', async () => {
    await deliverAlert(ALARM);
    expect(await service.getRingingAlarm()).toEqual(ALARM);
  });

  test('ends when stopped', async () => {
    await deliverAlert(ALARM);
    await service.stopAlarm(ALARM);
    expect(await service.getRingingAlarm()).toBeNull();
  });

  test('rings again five minutes after Snooze in the background, without its stale title', async () => {
    await deliverAlert(ALARM);
    await pressAction('snooze');
    await service.applyPlan([]);
    await system.advanceClock(ALARM.timestamp + 5 * MINUTE_MS);
    expect([...system.displayed.values()]).toMatchObject([
      { title: 'Asr', android: { loopSound: true } },
    ]);
  });

  test('is not scheduled again after Stop', async () => {
    await deliverAlert(ALARM);
    await pressAction('stop');
    expect(system.pending.size).toBe(0);
  });

  test('is silenced if it arrives hours late, as after a reboot', async () => {
    await service.applyPlan([ALARM]);
    await system.advanceClock(ALARM.timestamp + 180 * MINUTE_MS);
    expect(system.displayed.size).toBe(0);
  });

  test('is previewed on its channel without the alarm screen', async () => {
    await service.playPreview(ALARM);
    const { channelId, fullScreenAction } = system.displayed.get('preview').android;
    expect([channelId, fullScreenAction]).toEqual(['alarm-asr-v1', undefined]);
  });
});

test('dismisses group notifications and reminders, but no prayer alert', async () => {
  await service.applyPlan([ALARM, REMINDER]);
  await system.advanceClock(ALARM.timestamp);
  await notifee.displayNotification({ id: 'push', android: { channelId: 'groups' } });
  await service.dismissAccountNotifications();
  expect([...system.displayed.keys()]).toEqual(['asr']);
});
