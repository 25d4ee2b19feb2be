import { createHash } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { get, type IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream/promises';
import type { FileDownload, MediaFiles } from '../../src/services/mediaFiles';

async function downloadFile(download: FileDownload): Promise<number> {
  const { url, path, timeoutMs, onProgress, signal } = download;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const request = get(url, { signal, timeout: timeoutMs, agent: false }, resolve);
    request.on('error', reject);
    request.on('timeout', () => request.destroy(new Error(`No data for ${timeoutMs} ms.`)));
  });
  const output = createWriteStream(path);
  let receivedBytes = 0;
  response.on('data', (chunk: Buffer) => onProgress?.((receivedBytes += chunk.length)));
  await pipeline(response, output);
  return response.statusCode ?? 0;
}

/** `MediaFiles` on Node's file system and HTTP client, for tests of the real `MediaStore`. */
export function createNodeMediaFiles(rootDirectory: string): MediaFiles {
  return {
    rootDirectory,
    createDirectory: async path => void (await mkdir(path, { recursive: true })),
    exists: async path => existsSync(path),
    readText: path => readFile(path, 'utf8'),
    writeText: writeFile,
    move: rename,
    remove: path => rm(path, { recursive: true, force: true }),
    getSize: async path => (await stat(path)).size,
    computeSha256: async path =>
      createHash('sha256')
        .update(await readFile(path))
        .digest('hex'),
    getFreeBytes: async () => {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
    downloadFile,
  };
}
