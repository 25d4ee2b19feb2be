import { TurboModuleRegistry } from 'react-native';

const nativeShare = { getConstants: () => ({}), open: jest.fn() };
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeShare);
const { share } = jest.requireActual('./share');

test('shares the text as the message', async () => {
  nativeShare.open.mockResolvedValue({ success: true });
  await share.shareText('Join our hatim');
  expect(nativeShare.open.mock.lastCall[0].message).toBe('Join our hatim');
});

test('resolves when the user cancels', async () => {
  nativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(share.shareText('Join our hatim')).resolves.toBeUndefined();
});
