import { getTimeZone } from 'react-native-localize';
import { clock } from './clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('follows a change of the time zone while the app runs', () => {
  getTimeZone.mockReturnValueOnce('Europe/Istanbul').mockReturnValueOnce('Asia/Tokyo');
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/Istanbul', 'Asia/Tokyo']);
});

test('reports epoch milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });
  expect(clock.now()).toBe(1_800_000_000_000);
  jest.useRealTimers();
});
