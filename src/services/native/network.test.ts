import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const reportConnection = isConnected => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test('is online while the connection is unknown', () => {
  const network = createNetworkService();
  reportConnection(null);
  expect(network.isOnline()).toBe(true);
});

test('notifies a listener of changes only, after updating the state', () => {
  const network = createNetworkService();
  const states = [];
  network.subscribe(() => states.push(network.isOnline()));
  [true, false, false, true].forEach(reportConnection);
  expect(states).toEqual([false, true]);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener)();
  reportConnection(false);
  expect(listener).not.toHaveBeenCalled();
});

test('reads the state again when the app returns to the foreground', () => {
  createNetworkService();
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('turns the reachability probe off', () => {
  createNetworkService();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
