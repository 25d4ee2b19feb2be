import { createId } from '../../src/services/createId';
import type { FileDownload, MediaFiles } from '../../src/services/mediaFiles';

const CACHE_NAME_KEY = 'mediaCacheName';

/** Each tab is a separate phone, so it has a cache of its own. */
function openCache(): Promise<Cache> {
  const cacheName = sessionStorage.getItem(CACHE_NAME_KEY) ?? createId();
  sessionStorage.setItem(CACHE_NAME_KEY, cacheName);
  return caches.open(cacheName);
}

export async function readMediaFile(path: string): Promise<Blob> {
  const response = await (await openCache()).match(path);
  if (!response) throw new Error(`File "${path}" does not exist.`);
  return response.blob();
}

async function writeFile(path: string, body: BodyInit): Promise<void> {
  await (await openCache()).put(path, new Response(body));
}

async function removePath(path: string): Promise<void> {
  const cache = await openCache();
  for (const request of await cache.keys()) {
    if (`${new URL(request.url).pathname}/`.startsWith(`${path}/`)) await cache.delete(request);
  }
}

async function downloadFile({ url, path, onProgress, signal }: FileDownload): Promise<number> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      receivedBytes += chunk.length;
      onProgress?.(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  await writeFile(path, await new Response(response.body?.pipeThrough(progressStream)).blob());
  return response.status;
}

/** The phone's files, in the browser's Cache Storage. Directories are only path prefixes. */
export const browserMediaFiles: MediaFiles = {
  rootDirectory: '/documents/recitation',
  createDirectory: async () => undefined,
  exists: async path => (await (await openCache()).match(path)) !== undefined,
  readText: async path => (await readMediaFile(path)).text(),
  writeText: writeFile,
  move: async (sourcePath, destinationPath) => {
    await writeFile(destinationPath, await readMediaFile(sourcePath));
    await removePath(sourcePath);
  },
  remove: removePath,
  getSize: async path => (await readMediaFile(path)).size,
  computeSha256: async path => {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readMediaFile(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  getFreeBytes: async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  downloadFile,
};
