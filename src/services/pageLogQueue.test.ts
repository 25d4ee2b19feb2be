import { createFakeNetwork } from '../../dev/fakes/network';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { AppError } from '../features/errors/AppError';
import { openPageLogQueue } from './pageLogQueue';

const ONE_PAGE = { unit: { groupId: 'g', unitId: 'u' }, pageCount: 1, pagesRead: null };

async function openQueue({ isOnline = true, storage = createMemoryStorage() } = {}) {
  const network = createFakeNetwork(isOnline);
  const logPages = jest.fn(async () => ({ units: [] }));
  const onRefused = jest.fn();
  const queue = await openPageLogQueue({
    storage,
    network,
    clock: { now: Date.now, getTimeZone: () => 'UTC' },
    logPages,
    onLogged: async () => undefined,
    onRefused,
    onStorageError: jest.fn(),
  });
  const getSentInputs = () => logPages.mock.calls.map(([input]) => input);
  return { queue, network, storage, logPages, onRefused, getSentInputs };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 50) }));
afterEach(() => jest.useRealTimers());

test('taps made offline go out as one call when the connection returns', async () => {
  const { queue, network, getSentInputs } = await openQueue({ isOnline: false });
  for (let tap = 0; tap < 1000; tap++) queue.enqueue(ONE_PAGE);

  network.setOnline(true);
  await queue.flush();

  expect(getSentInputs()).toMatchObject([{ pageDelta: 1000 }]);
});

test('a page synced the next day keeps the date on which it was read', async () => {
  const { queue, network, getSentInputs } = await openQueue({ isOnline: false });
  queue.enqueue(ONE_PAGE);

  await jest.advanceTimersByTimeAsync(3_600_000);
  network.setOnline(true);
  await queue.flush();

  expect(getSentInputs()).toMatchObject([{ localDate: '2027-01-10' }]);
});

test('an entry is stored before it is sent', async () => {
  const { queue, storage, logPages } = await openQueue();
  let storedText;
  logPages.mockImplementation(async () => {
    storedText = await storage.getItem('pageLogQueue');
    return { units: [] };
  });

  queue.enqueue(ONE_PAGE);
  await queue.flush();

  expect(storedText).toContain(logPages.mock.calls[0][0].operationId);
});

test('a retry repeats the failed request unchanged, and a later tap goes separately', async () => {
  const { queue, logPages, getSentInputs } = await openQueue();
  logPages.mockRejectedValueOnce(new AppError('timeout'));
  queue.enqueue(ONE_PAGE);
  await queue.flush();

  queue.enqueue(ONE_PAGE);
  await queue.flush();

  const [failed, retried, later] = getSentInputs();
  expect(retried).toEqual(failed);
  expect(later.operationId).not.toBe(failed.operationId);
});

test('a tap after a restart does not change a stored entry', async () => {
  const first = await openQueue({ isOnline: false });
  first.queue.enqueue(ONE_PAGE);
  first.queue.stop();
  const { queue } = await openQueue({ isOnline: false, storage: first.storage });

  queue.enqueue(ONE_PAGE);

  expect(queue.getEntries().map(entry => entry.pageCount)).toEqual([1, 1]);
});

test('the retry delay doubles', async () => {
  const { queue, logPages } = await openQueue();
  logPages.mockRejectedValue(new AppError('unavailable'));

  queue.enqueue(ONE_PAGE);
  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000);

  expect(logPages).toHaveBeenCalledTimes(4);
});

test('a refusal is reported, and its pages are sent again without the unit', async () => {
  const { queue, logPages, onRefused, getSentInputs } = await openQueue();
  logPages.mockRejectedValueOnce(new AppError('notHolder'));

  queue.enqueue(ONE_PAGE);
  await queue.flush();

  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(getSentInputs()[1]).toEqual({
    operationId: expect.any(String),
    localDate: '2027-01-10',
    pageDelta: 1,
  });
});

test('a stopped queue sends nothing more', async () => {
  const { queue, logPages } = await openQueue();
  logPages.mockRejectedValue(new AppError('signedOut'));
  queue.enqueue(ONE_PAGE);
  await queue.flush();

  queue.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(logPages).toHaveBeenCalledTimes(1);
});
