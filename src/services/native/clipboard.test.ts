import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('writes text', () => {
  clipboard.writeText('ABCD2345');
  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD2345');
});

test('reads text', async () => {
  Clipboard.getString.mockResolvedValue('ABCD2345');
  expect(await clipboard.readText()).toBe('ABCD2345');
});
