import { AlarmType, AndroidCategory } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { getIstanbulTimestamp, ISTANBUL_PRAYER_STATE } from '../../dev/testing/istanbul';
import { simulateNotifee } from '../../dev/testing/simulateNotifee';
import { ADHAN_RECORDINGS } from '../features/alerts/adhanRecordings';
import { DEFAULT_ALERT_SETTINGS } from '../features/alerts/alertSettings';
import { createAlertService } from '../services/native/alerts';
import { useAccountStore } from '../store/accountStore';
import {
  updatePrayerAlert,
  useAccountRemindersStore,
  useAlertPlanStore,
} from '../store/alertStore';
import { usePrayerStore } from '../store/prayerStore';
import { useSettingsStore } from '../store/settingsStore';
import { startAlertScheduler } from './startAlertScheduler';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
}));

const FAMILY = {
  id: 'family',
  title: 'Family hatim',
  type: 'quran',
  dueDate: '2027-01-03',
  remainingPageCount: 8,
};

const STORED_STATE = {
  account: { account: { userId: 'elif', email: 'elif@example.com' } },
  prayer: ISTANBUL_PRAYER_STATE,
  alertSettings: DEFAULT_ALERT_SETTINGS,
  accountReminders: { reminders: { lastReadingDate: null, dueGroups: [FAMILY] } },
};

let system;
let storage;
let stopScheduler;

const listTitles = () => [...system.pending.values()].map(({ notification }) => notification.title);

/** Runs `change` and resolves when the refresh that it causes has ended. */
function waitForRefresh(change) {
  return new Promise(resolve => {
    const unsubscribe = useAlertPlanStore.subscribe(() => resolve(unsubscribe()));
    change();
  });
}

/** Starts as an entry point does, with no component mounted. */
function startProcess() {
  const clock = { now: () => Date.now(), getTimeZone: () => 'Europe/Istanbul' };
  const locale = { getPreferredLanguage: () => 'en', uses24HourClock: () => true };
  return waitForRefresh(() => {
    stopScheduler = startAlertScheduler({
      storage,
      clock,
      locale,
      alerts: createAlertService(clock),
    });
  });
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers({ now: getIstanbulTimestamp('14:00'), doNotFake: ['setTimeout'] });
  system = simulateNotifee();
  storage = createMemoryStorage();
  for (const [key, value] of Object.entries(STORED_STATE)) {
    await storage.setItem(key, JSON.stringify({ version: 1, value }));
  }
  await startProcess();
});

afterEach(() => stopScheduler());

test('acceptance check 9: an Asr alarm 15 minutes early fires with the Hijaz adhan', async () => {
  await waitForRefresh(() => updatePrayerAlert('asr', { mode: 'alarm', minutesBefore: 15 }));
  expect(system.pending.get('asr/2027-01-01/15').trigger.alarmManager.type).toBe(
    AlarmType.SET_ALARM_CLOCK,
  );

  await system.advanceClock(getIstanbulTimestamp('15:16:59'));
  expect(system.displayed.size).toBe(0);

  await system.advanceClock(getIstanbulTimestamp('15:17'));
  const [alarm] = system.displayed.values();
  expect(alarm).toMatchObject({
    title: 'Asr in 15 minutes',
    android: {
      category: AndroidCategory.ALARM,
      fullScreenAction: { launchActivity: 'app.halqa.AlarmActivity' },
      actions: [{ title: 'Snooze 5 minutes' }, { title: 'Stop' }],
    },
  });
  expect(NativeModules.HalqaAlarm.createAlarmChannel).toHaveBeenCalledWith(
    alarm.android.channelId,
    'Alarm · Asr',
    'adhan_asr',
  );
  expect(ADHAN_RECORDINGS.asr).toMatchObject({ maqam: 'hijaz', matchesMaqam: true });
});

test('a delivery in the background refills the triggers', async () => {
  const initialCount = system.pending.size;
  await system.advanceClock(getIstanbulTimestamp('15:32'));
  expect([system.displayed.size, system.pending.size]).toEqual([1, initialCount]);
});

test('a change of language rewrites the pending alerts', async () => {
  await waitForRefresh(() => useSettingsStore.setState({ language: 'tr' }));
  expect(system.pending.get('asr/2027-01-01/0').notification.title).toBe('İkindi vakti');
});

test('a change of location moves the pending alerts', async () => {
  const { location } = ISTANBUL_PRAYER_STATE;
  await waitForRefresh(() =>
    usePrayerStore.setState({ location: { ...location, longitude: location.longitude - 1 } }),
  );
  expect(system.pending.get('asr/2027-01-01/0').trigger.timestamp).toBe(
    getIstanbulTimestamp('15:36'),
  );
});

test('sign-out leaves no reminder and no stored title of the account', async () => {
  expect(listTitles()).toContain('Family hatim');
  await waitForRefresh(() => useAccountStore.setState({ account: null }));
  expect(listTitles()).not.toContain('Family hatim');
  expect(useAccountRemindersStore.getState().reminders).toBeNull();
});

test('sign-out keeps the prayer alerts', async () => {
  await waitForRefresh(() => useAccountStore.setState({ account: null }));
  expect(listTitles()).toContain('Time for Asr');
});

test('a storage failure is reported and cancels no trigger', async () => {
  const initialTitles = listTitles();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  stopScheduler();
  storage = { ...storage, getItem: () => Promise.reject(new Error('Disk failure')) };
  await startProcess();
  expect([useAlertPlanStore.getState().hasFailed, listTitles()]).toEqual([true, initialTitles]);
});
