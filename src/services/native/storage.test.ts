import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('writes to the database that installed versions read', async () => {
  await storage.setItem('queue', '[]');
  expect(await createAsyncStorage('halqa').getItem('queue')).toBe('[]');
});
