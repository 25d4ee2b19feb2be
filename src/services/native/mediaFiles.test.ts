import { downloadFile, mkdir, stopDownload, unlink } from '@dr.pogodin/react-native-fs';
import { mediaFiles } from './mediaFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  downloadFile: jest.fn(() => ({ jobId: 7, promise: new Promise(() => undefined) })),
  stopDownload: jest.fn(),
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const DOWNLOAD = { url: 'https://audio.example/1.mp3', path: '/Documents/1', timeoutMs: 15_000 };

beforeEach(() => jest.clearAllMocks());

test('directories are excluded from the iCloud backup', async () => {
  await mediaFiles.createDirectory('/Documents/a');
  expect(mkdir).toHaveBeenCalledWith('/Documents/a', { NSURLIsExcludedFromBackupKey: true });
});

test('removing an absent file is not an error', async () => {
  await mediaFiles.remove('/Documents/absent');
  expect(unlink).not.toHaveBeenCalled();
});

test('a download resolves to its HTTP status', async () => {
  downloadFile.mockReturnValueOnce({ jobId: 7, promise: Promise.resolve({ statusCode: 404 }) });
  expect(await mediaFiles.downloadFile(DOWNLOAD)).toBe(404);
});

test('a download has both timeouts', () => {
  void mediaFiles.downloadFile(DOWNLOAD);
  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    connectionTimeout: 15_000,
    readTimeout: 15_000,
  });
});

test('an abort stops the job and rejects at once', async () => {
  const controller = new AbortController();
  const download = mediaFiles.downloadFile({ ...DOWNLOAD, signal: controller.signal });
  controller.abort();
  await expect(download).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('a resumable failure on iOS rejects', async () => {
  const download = mediaFiles.downloadFile(DOWNLOAD);
  downloadFile.mock.lastCall[0].resumable();
  await expect(download).rejects.toThrow('interrupted');
});
