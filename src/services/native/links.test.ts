import { Linking } from 'react-native';
import { links } from './links';

const INVITE_URL = 'halqa://join/ABCD2345';

test('returns the link that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: INVITE_URL });
  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });
  links.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
