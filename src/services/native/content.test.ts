import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { content } from './content';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Halqa.app',
  readFile: jest.fn(async path => btoa(`file ${path}`)),
  readFileAssets: jest.fn(async path => btoa(`asset ${path}`)),
}));

test('reads from the app bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await content.readText('quran/1.json')).toBe('file /Halqa.app/content/quran/1.json');
});

test('reads from the assets on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await content.readText('quran/1.json')).toBe('asset content/quran/1.json');
});

test('decodes UTF-8 text exactly', async () => {
  const text = 'بِسۡمِ ٱللَّهِ Ayşe ヤースィーン 𠮷 100%41 +\n';
  jest.replaceProperty(Platform, 'OS', 'android');
  readFileAssets.mockResolvedValueOnce(Buffer.from(text).toString('base64'));
  expect(await content.readText('quran/1.json')).toBe(text);
  expect(readFileAssets).toHaveBeenLastCalledWith(expect.any(String), 'base64');
});

test.each([
  ['ios', readFile],
  ['android', readFileAssets],
])('reports a missing file as contentUnavailable on %s', async (platform, read) => {
  jest.replaceProperty(Platform, 'OS', platform);
  read.mockRejectedValueOnce(new Error('ENOENT'));
  await expect(content.readText('missing.json')).rejects.toMatchObject({
    reason: 'contentUnavailable',
  });
});
