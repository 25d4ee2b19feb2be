import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createStore } from 'zustand/vanilla';
import { createNodeMediaFiles } from '../../dev/fakes/mediaFiles';
import { createFakeNetwork } from '../../dev/fakes/network';
import { startFaultyHost } from '../../dev/recitation/faultyHost';
import { createDownloadQueue } from './downloadQueue';
import { createMediaStore } from './mediaStore';

const RECITER = 'Husary_128kbps';
let host, directory;

beforeEach(async () => {
  host = await startFaultyHost();
  directory = mkdtempSync(path.join(tmpdir(), 'halqa-queue-'));
});

afterEach(() => {
  host.stop();
  rmSync(directory, { recursive: true });
});

function waitForState(store, isExpected) {
  return new Promise(resolve => {
    if (isExpected(store.getState())) resolve(undefined);
    store.subscribe(state => isExpected(state) && resolve(undefined));
  });
}

function startQueue(downloads = [], fileOverrides = {}) {
  const store = createStore(() => ({ downloads }));
  const files = { ...createNodeMediaFiles(directory), ...fileOverrides };
  const media = createMediaStore({ files, baseUrl: host.baseUrl });
  const network = createFakeNetwork();
  const queue = createDownloadQueue({ store, media, network });
  const getStatuses = () =>
    Object.fromEntries(store.getState().downloads.map(entry => [entry.surah, entry.status]));
  const waitForStatus = (surah, status) =>
    waitForState(store, () => getStatuses()[surah] === status);
  const waitForProgress = () => waitForState(queue.progressStore, state => state.fraction > 0);
  const stop = queue.start();
  return { store, media, network, queue, stop, getStatuses, waitForStatus, waitForProgress };
}

const createEntry = (surah, status) => ({
  reciterId: RECITER,
  surah,
  status,
  bytes: 0,
  failure: null,
});

test('surah 42 is missing in a bulk download: 42 fails and 43 continues', async () => {
  host.faults.set(`${RECITER}/42.mp3`, 'notFound');
  const { queue, getStatuses, waitForStatus } = startQueue();
  queue.enqueue(RECITER, [41, 42, 43]);
  await waitForStatus(43, 'done');
  expect(getStatuses()).toEqual({ 41: 'done', 42: 'failed', 43: 'done' });
});

test('a failed download can be retried', async () => {
  host.faults.set(`${RECITER}/42.mp3`, 'truncated');
  const { queue, media, waitForStatus } = startQueue();
  queue.enqueue(RECITER, [42]);
  await waitForStatus(42, 'failed');
  host.faults.clear();
  queue.enqueue(RECITER, [42]);
  await waitForStatus(42, 'done');
  expect(await media.exists(RECITER, 42)).toBe(true);
});

test('a stored surah is not queued again', async () => {
  const { queue, getStatuses, waitForStatus } = startQueue();
  queue.enqueue(RECITER, [112]);
  await waitForStatus(112, 'done');
  queue.enqueue(RECITER, [112]);
  expect(getStatuses()).toEqual({ 112: 'done' });
});

test('cancelling the active download starts the next', async () => {
  host.faults.set(`${RECITER}/41.mp3`, 'stalled');
  const { queue, getStatuses, waitForStatus, waitForProgress } = startQueue();
  queue.enqueue(RECITER, [41, 42]);
  await waitForProgress();
  await queue.remove(RECITER, [41]);
  await waitForStatus(42, 'done');
  expect(getStatuses()).toEqual({ 42: 'done' });
});

test('a cancellation during verification leaves no file', async () => {
  const { queue, media, waitForStatus } = startQueue([], {
    getSize: async filePath => {
      await queue.remove(RECITER, [112]);
      return createNodeMediaFiles(directory).getSize(filePath);
    },
  });
  queue.enqueue(RECITER, [112, 113]);
  await waitForStatus(113, 'done');
  expect(await media.exists(RECITER, 112)).toBe(false);
});

test('waits while offline and starts when the connection returns', async () => {
  const { queue, network, getStatuses, waitForStatus } = startQueue();
  network.setOnline(false);
  queue.enqueue(RECITER, [112]);
  expect(getStatuses()).toEqual({ 112: 'queued' });
  network.setOnline(true);
  await waitForStatus(112, 'done');
});

test('a transfer that loses the connection is queued again', async () => {
  host.faults.set(`${RECITER}/41.mp3`, 'stalled');
  const { queue, network, store, waitForStatus, waitForProgress } = startQueue();
  queue.enqueue(RECITER, [41]);
  await waitForProgress();
  network.setOnline(false);
  host.stop();
  await waitForStatus(41, 'queued');
  expect(store.getState().downloads).toEqual([createEntry(41, 'queued')]);
});

test('a transfer that breaks off while the phone is online starts again', async () => {
  host.faults.set(`${RECITER}/41.mp3`, 'disconnected');
  const { queue, getStatuses, waitForStatus, waitForProgress } = startQueue();
  queue.enqueue(RECITER, [41, 112]);
  await waitForProgress();
  host.faults.clear();
  await waitForStatus(112, 'done');
  expect(getStatuses()).toEqual({ 41: 'done', 112: 'done' });
});

test('a transfer that always breaks off fails', async () => {
  host.faults.set(`${RECITER}/41.mp3`, 'disconnected');
  const { queue, store, waitForStatus } = startQueue();
  queue.enqueue(RECITER, [41]);
  await waitForStatus(41, 'failed');
  expect(store.getState().downloads[0].failure).toBe('network');
});

test('resumes the download that a kill interrupted', async () => {
  const { media, waitForStatus } = startQueue([createEntry(112, 'downloading')]);
  await waitForStatus(112, 'done');
  expect(await media.exists(RECITER, 112)).toBe(true);
});

test('forgets a download whose file is gone', async () => {
  const { getStatuses, waitForStatus } = startQueue([createEntry(112, 'done')]);
  await waitForStatus(112, undefined);
  expect(getStatuses()).toEqual({});
});

test('stopping keeps the active download in the queue', async () => {
  host.faults.set(`${RECITER}/41.mp3`, 'stalled');
  const { queue, stop, getStatuses, waitForStatus, waitForProgress } = startQueue();
  queue.enqueue(RECITER, [41, 42]);
  await waitForProgress();
  stop();
  await waitForStatus(41, 'queued');
  expect(getStatuses()).toEqual({ 41: 'queued', 42: 'queued' });
});

test('remove deletes a stored surah', async () => {
  const { queue, media, getStatuses, waitForStatus } = startQueue();
  queue.enqueue(RECITER, [112]);
  await waitForStatus(112, 'done');
  await queue.remove(RECITER, [112]);
  expect([getStatuses(), await media.exists(RECITER, 112)]).toEqual([{}, false]);
});
