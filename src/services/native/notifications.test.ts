import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const GROUP_URL = 'halqa://groups/family';
const notification = {
  id: 'n1',
  title: 'Family hatim',
  body: 'Ayşe took juz 5',
  channelName: 'Groups',
  url: GROUP_URL,
};
const createEvent = type => ({ type, detail: { notification: { data: { url: GROUP_URL } } } });
const getDisplayed = () => notifee.displayNotification.mock.lastCall[0];

let service;
let listener;
let unsubscribe;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  service = createNotificationService();
  listener = jest.fn();
  unsubscribe = service.subscribeToPresses(listener);
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('reports the permission status %s as %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.requestPermission.mockResolvedValueOnce(settings);
  notifee.getNotificationSettings.mockResolvedValueOnce(settings);
  expect([await service.requestPermission(), await service.hasPermission()]).toEqual([
    expected,
    expected,
  ]);
});

test("displays a notification that notifee's validator accepts", async () => {
  await service.display(notification);
  expect(validateNotification(getDisplayed())).toMatchObject({
    id: 'n1',
    data: { url: GROUP_URL },
  });
});

test('displays in a channel with the localized name', async () => {
  await service.display(notification);
  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: getDisplayed().android.channelId,
    name: 'Groups',
  });
});

test.each([
  ['android', '&lt;b>Ali &amp; Veli'],
  ['ios', '<b>Ali & Veli'],
])('keeps markup in a name as text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await service.display({ ...notification, title: '<b>Ali & Veli', body: '<b>Ali & Veli' });
  expect(getDisplayed()).toMatchObject({ title: expected, body: expected });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async source => {
  await notifee[source].mock.lastCall[0](createEvent(EventType.PRESS));
  expect(listener.mock.calls).toEqual([[GROUP_URL]]);
});

test('ignores a dismissal', () => {
  notifee.onForegroundEvent.mock.lastCall[0](createEvent(EventType.DISMISSED));
  expect(listener).not.toHaveBeenCalled();
});

test('stops reporting presses after unsubscribe', () => {
  unsubscribe();
  notifee.onForegroundEvent.mock.lastCall[0](createEvent(EventType.PRESS));
  expect(listener).not.toHaveBeenCalled();
});

test('reports a press that preceded the subscription once', () => {
  unsubscribe();
  notifee.onForegroundEvent.mock.lastCall[0](createEvent(EventType.PRESS));
  service.subscribeToPresses(listener)();
  service.subscribeToPresses(listener)();
  expect(listener.mock.calls).toEqual([[GROUP_URL]]);
});

test('returns the link of the notification that started the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(createEvent(EventType.PRESS).detail);
  expect(await service.getInitialUrl()).toBe(GROUP_URL);
});

test('returns no link after a press of Stop with the app closed', async () => {
  const { notification: stopped } = createEvent(EventType.ACTION_PRESS).detail;
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: stopped,
    pressAction: { id: 'stop' },
  });
  expect(await service.getInitialUrl()).toBeNull();
});

test('returns no link after an ordinary start', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(null);
  expect(await service.getInitialUrl()).toBeNull();
});

test('dismissAll clears the tray and keeps the scheduled alerts', async () => {
  await service.dismissAll();
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});
