import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  readFile,
  stat,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileDownload, MediaFiles } from '../mediaFiles';

const PROGRESS_INTERVAL_MS = 250;

function downloadToFile(download: FileDownload): Promise<number> {
  const { url, path, timeoutMs, onProgress, signal } = download;
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error(`The download of ${url} was aborted.`));
    if (signal?.aborted) return rejectAsAborted();

    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS, a failure that could be resumed calls this and leaves `promise` pending.
      resumable: () => reject(new Error(`The download of ${url} was interrupted.`)),
    });
    promise.then(result => resolve(result.statusCode), reject);
    signal?.addEventListener('abort', () => {
      stopDownload(jobId);
      // Android notices the stop only when the next bytes arrive.
      rejectAsAborted();
    });
  });
}

export const mediaFiles: MediaFiles = {
  rootDirectory: `${DocumentDirectoryPath}/recitation`,
  createDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  exists,
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  move: moveFile,
  remove: async path => {
    if (await exists(path)) await unlink(path);
  },
  getSize: async path => (await stat(path)).size,
  computeSha256: path => hash(path, 'sha256'),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  downloadFile: downloadToFile,
};
