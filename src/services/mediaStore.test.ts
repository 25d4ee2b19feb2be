import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeMediaFiles } from '../../dev/fakes/mediaFiles';
import { startFaultyHost } from '../../dev/recitation/faultyHost';
import { loadSample } from '../../dev/recitation/samples';
import { getRecitationFailure } from '../features/recitation/RecitationError';
import { createMediaStore } from './mediaStore';

const RECITER = 'Husary_128kbps';
const ignoreProgress = () => undefined;
let host, directory;

beforeEach(async () => {
  host = await startFaultyHost();
  directory = mkdtempSync(path.join(tmpdir(), 'halqa-media-'));
});

afterEach(() => {
  host.stop();
  rmSync(directory, { recursive: true });
});

function createStore({ timeoutMs = undefined, ...fileOverrides } = {}) {
  const files = { ...createNodeMediaFiles(directory), ...fileOverrides };
  return createMediaStore({ files, baseUrl: host.baseUrl, timeoutMs });
}

function listStoredFiles() {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

const getDownloadFailure = media =>
  media.download(RECITER, 67, ignoreProgress).then(() => null, getRecitationFailure);

test('stores the audio of the host at the local path', async () => {
  const media = createStore();
  const { audio } = await loadSample(RECITER, 67);
  expect(await media.download(RECITER, 67, ignoreProgress)).toBe(audio.length);
  expect(readFileSync(media.localPath(RECITER, 67)).equals(audio)).toBe(true);
});

test('reports progress up to 1', async () => {
  const fractions = [];
  await createStore().download(RECITER, 67, fraction => fractions.push(fraction));
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.at(-1)).toBe(1);
});

test('streams a surah that is not downloaded', async () => {
  expect((await createStore().loadAudio(RECITER, 67)).uri).toBe(
    `${host.baseUrl}/${RECITER}/67.mp3`,
  );
});

test('loads a downloaded surah and its index without the host', async () => {
  await createStore().download(RECITER, 67, ignoreProgress);
  host.stop();
  const media = createStore();
  expect(await media.loadAudio(RECITER, 67)).toEqual({
    uri: media.localPath(RECITER, 67),
    index: (await loadSample(RECITER, 67)).index,
  });
});

test.each([
  ['67.mp3', 'truncated', 'damaged'],
  ['67.mp3', 'corrupted', 'damaged'],
  ['67.mp3', 'htmlPage', 'damaged'],
  ['67.mp3', 'notFound', 'notFound'],
  ['67.mp3', 'serverError', 'network'],
  ['67.mp3', 'disconnected', 'network'],
  ['67.json', 'htmlPage', 'damaged'],
  ['67.json', 'notFound', 'notFound'],
])('%s with the fault %s fails as %s and leaves no file', async (fileName, fault, expected) => {
  host.faults.set(`${RECITER}/${fileName}`, fault);
  expect(await getDownloadFailure(createStore())).toBe(expected);
  expect(listStoredFiles()).toEqual([]);
});

test('a stalled transfer times out and leaves no file', async () => {
  host.faults.set(`${RECITER}/67.mp3`, 'stalled');
  expect(await getDownloadFailure(createStore({ timeoutMs: 1_000 }))).toBe('network');
  expect(listStoredFiles()).toEqual([]);
});

test('an abort ends a stalled transfer and leaves no file', async () => {
  host.faults.set(`${RECITER}/67.mp3`, 'stalled');
  const controller = new AbortController();
  await expect(
    createStore().download(RECITER, 67, () => controller.abort(), controller.signal),
  ).rejects.toBeDefined();
  expect(listStoredFiles()).toEqual([]);
});

test('refuses a surah that does not fit on the disk', async () => {
  expect(await getDownloadFailure(createStore({ getFreeBytes: async () => 1_000 }))).toBe(
    'storageFull',
  );
});

test('reports a disk that fills during the download', async () => {
  let freeBytes = 1e9;
  const media = createStore({
    getFreeBytes: async () => freeBytes,
    writeText: async () => {
      freeBytes = 0;
      throw new Error('ENOSPC');
    },
  });
  expect(await getDownloadFailure(media)).toBe('storageFull');
});

test('removes the partial file that a killed process left', async () => {
  mkdirSync(path.join(directory, 'partial'));
  writeFileSync(path.join(directory, 'partial/7'), 'half a surah');
  await createStore().loadSizes(RECITER);
  expect(listStoredFiles()).toEqual([]);
});

test('remove deletes the audio and its index', async () => {
  const media = createStore();
  await media.download(RECITER, 67, ignoreProgress);
  await media.remove(RECITER, 67);
  expect(listStoredFiles()).toEqual([]);
});

test('the listed size is the size of the download', async () => {
  const media = createStore();
  expect((await media.loadSizes(RECITER))[67]).toBe(
    await media.download(RECITER, 67, ignoreProgress),
  );
});
