import { RecitationError } from '../features/recitation/RecitationError';
import { getAudioPath, getIndexPath, getSizesPath } from '../features/recitation/recitationPaths';
import type { ReciterId } from '../features/recitation/reciters';
import {
  parseSurahIndex,
  parseSurahSizes,
  type SurahIndex,
  type SurahSizes,
} from '../features/recitation/surahIndex';
import type { FileDownload, MediaFiles } from './mediaFiles';

export type SurahAudio = { uri: string; index: SurahIndex };

/** Recitation audio, on the host and on this phone. Explain a rejection with `getRecitationFailure`. */
export type MediaStore = {
  /** Stores the verified audio with its index, and resolves to its size in bytes. */
  download: (
    reciterId: ReciterId,
    surah: number,
    onProgress: (fraction: number) => void,
    signal?: AbortSignal,
  ) => Promise<number>;
  exists: (reciterId: ReciterId, surah: number) => Promise<boolean>;
  remove: (reciterId: ReciterId, surah: number) => Promise<void>;
  localPath: (reciterId: ReciterId, surah: number) => string;
  /** Returns the download if it exists, else the stream. */
  loadAudio: (reciterId: ReciterId, surah: number) => Promise<SurahAudio>;
  loadSizes: (reciterId: ReciterId) => Promise<SurahSizes>;
};

type MediaStoreOptions = { files: MediaFiles; baseUrl: string; timeoutMs?: number };

/** Left free for the system and the app's other data. */
const RESERVED_BYTES = 50_000_000;

/** Call once a process: it removes the partial files that a killed process left. */
export function createMediaStore(options: MediaStoreOptions): MediaStore {
  const { files, baseUrl, timeoutMs = 15_000 } = options;
  const temporaryDirectory = `${files.rootDirectory}/partial`;
  const cleanup = files.remove(temporaryDirectory).catch(console.warn);
  let temporaryFileCount = 0;

  const toLocalPath = (relativePath: string): string => `${files.rootDirectory}/${relativePath}`;
  const localPath: MediaStore['localPath'] = (reciterId, surah) =>
    toLocalPath(getAudioPath(reciterId, surah));
  const exists: MediaStore['exists'] = (reciterId, surah) =>
    files.exists(localPath(reciterId, surah));

  async function assertFreeSpace(requiredBytes: number): Promise<void> {
    if ((await files.getFreeBytes()) < requiredBytes + RESERVED_BYTES) {
      throw new RecitationError('storageFull');
    }
  }

  /** Downloads to a temporary file, which is removed after `consumeFile` or a failure. */
  async function withRemoteFile<Result>(
    relativePath: string,
    transfer: Pick<FileDownload, 'onProgress' | 'signal'>,
    consumeFile: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const url = `${baseUrl}/${relativePath}`;
    const path = `${temporaryDirectory}/${++temporaryFileCount}`;
    await cleanup;
    try {
      await files.createDirectory(temporaryDirectory);
      const status = await files.downloadFile({ ...transfer, url, path, timeoutMs });
      // Object stores answer 403 for a missing key.
      if (status === 404 || status === 403) throw new RecitationError('notFound');
      if (status !== 200) throw new RecitationError('network');
      return await consumeFile(path);
    } catch (error) {
      // A failed write has no error code that is common to both platforms.
      if (!(error instanceof RecitationError)) await assertFreeSpace(0);
      throw error;
    } finally {
      await files.remove(path);
    }
  }

  // React Native's fetch resolves through a timer, which Android suspends in the background.
  function readRemoteText(relativePath: string, signal?: AbortSignal): Promise<string> {
    return withRemoteFile(relativePath, { signal }, files.readText);
  }

  async function verifyAudio(path: string, { bytes, sha256 }: SurahIndex): Promise<void> {
    if ((await files.getSize(path)) !== bytes || (await files.computeSha256(path)) !== sha256) {
      throw new RecitationError('damaged');
    }
  }

  // The audio file marks a download as complete, so it is stored last and removed first.
  const remove: MediaStore['remove'] = async (reciterId, surah) => {
    await files.remove(localPath(reciterId, surah));
    await files.remove(toLocalPath(getIndexPath(reciterId, surah)));
  };

  const download: MediaStore['download'] = async (reciterId, surah, onProgress, signal) => {
    const indexPath = getIndexPath(reciterId, surah);
    const index = parseSurahIndex(await readRemoteText(indexPath, signal), surah);
    await assertFreeSpace(index.bytes);
    await withRemoteFile(
      getAudioPath(reciterId, surah),
      { signal, onProgress: bytes => onProgress(Math.min(bytes / index.bytes, 1)) },
      async path => {
        await verifyAudio(path, index);
        await remove(reciterId, surah);
        await files.createDirectory(toLocalPath(reciterId));
        await files.writeText(toLocalPath(indexPath), JSON.stringify(index));
        await files.move(path, localPath(reciterId, surah));
      },
    );
    return index.bytes;
  };

  const loadAudio: MediaStore['loadAudio'] = async (reciterId, surah) => {
    const indexPath = getIndexPath(reciterId, surah);
    const [uri, indexText] = (await exists(reciterId, surah))
      ? [localPath(reciterId, surah), await files.readText(toLocalPath(indexPath))]
      : [`${baseUrl}/${getAudioPath(reciterId, surah)}`, await readRemoteText(indexPath)];
    return { uri, index: parseSurahIndex(indexText, surah) };
  };

  return {
    download,
    exists,
    remove,
    localPath,
    loadAudio,
    loadSizes: async reciterId => parseSurahSizes(await readRemoteText(getSizesPath(reciterId))),
  };
}
