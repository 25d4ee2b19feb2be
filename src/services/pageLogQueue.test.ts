import { createFakeNetwork } from '../../dev/fakes/network';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { AppError } from '../features/errors/AppError';
import { openPageLogQueue } from './pageLogQueue';

const ONE_PAGE = { unit: { groupId: 'g', unitId: 'u' }, pageCount: 1, pagesRead: null };

async function openQueue({ isOnline = true, storage = createMemoryStorage() } = {}) {
  const network = createFakeNetwork(isOnline);
  const logPages = jest.fn(async () => ({ units: [] }));
  const reports = { onRefused: jest.fn(), onStorageError: jest.fn(), onDamaged: jest.fn() };
  const queue = await openPageLogQueue({
    storage,
    network,
    clock: { now: Date.now, getTimeZone: () => 'UTC' },
    logPages,
    onLogged: async () => undefined,
    ...reports,
  });
  const getSentInputs = () => logPages.mock.calls.map(([input]) => input);
  return { queue, network, storage, logPages, ...reports, getSentInputs };
}

/** Stores one page for each of the units '0' to `unitCount - 1`, and returns the storage. */
async function storeEntries(unitCount) {
  const { queue, storage } = await openQueue({ isOnline: false });
  for (let index = 0; index < unitCount; index++) {
    queue.enqueue({ ...ONE_PAGE, unit: { groupId: 'g', unitId: String(index) } });
  }
  queue.stop();
  return storage;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 50) }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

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

test.each([0, 1, 99, 199])(
  'a kill during request %i of 200 repeats only that request, unchanged',
  async killIndex => {
    const first = await openQueue({ isOnline: false, storage: await storeEntries(200) });
    first.logPages.mockImplementation(async () => {
      if (first.logPages.mock.calls.length > killIndex) first.queue.stop();
      return { units: [] };
    });
    first.network.setOnline(true);
    await first.queue.flush();

    const second = await openQueue({ storage: first.storage });
    await second.queue.flush();

    const [repeated, ...remaining] = second.getSentInputs();
    expect(repeated).toEqual(first.getSentInputs().at(-1));
    expect([...first.getSentInputs(), ...remaining].map(input => Number(input.unitId))).toEqual([
      ...Array(200).keys(),
    ]);
  },
);

test('a sign-out right after a tap sends nothing, and keeps the page for the next sign-in', async () => {
  const first = await openQueue();
  first.queue.enqueue(ONE_PAGE);
  first.queue.stop();
  await first.queue.flush();

  const second = await openQueue({ storage: first.storage });
  await second.queue.flush();

  expect([first.getSentInputs().length, second.getSentInputs().length]).toEqual([0, 1]);
});

describe('a damaged queue', () => {
  async function openDamagedQueue(damageText, options) {
    jest.spyOn(console, 'warn').mockImplementation();
    const storage = await storeEntries(3);
    await storage.setItem('pageLogQueue', damageText(await storage.getItem('pageLogQueue')));
    const opened = await openQueue({ storage, ...options });
    await opened.queue.flush();
    return opened;
  }

  test.each([
    ['is cut off', text => text.slice(0, -20), ['0', '1']],
    ['starts with garbage', text => `\0\0${text.slice(2)}`, ['1', '2']],
    ['has an invalid entry', text => text.replace('"unitId":"1"', '"unitId":1'), ['0', '2']],
  ])('that %s sends its intact entries and is reported', async (_, damageText, unitIds) => {
    const { getSentInputs, onDamaged } = await openDamagedQueue(damageText);
    expect(getSentInputs().map(input => input.unitId)).toEqual(unitIds);
    expect(onDamaged).toHaveBeenCalledTimes(1);
  });

  test('is not reported again at the next start', async () => {
    const { storage } = await openDamagedQueue(text => text.slice(1), { isOnline: false });
    expect((await openQueue({ storage })).onDamaged).not.toHaveBeenCalled();
  });
});

test('a page that a full storage refused is stored at the next flush', async () => {
  const { queue, storage, onStorageError } = await openQueue({ isOnline: false });
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));
  queue.enqueue(ONE_PAGE);
  await queue.flush();
  expect(onStorageError).toHaveBeenCalled();

  setItem.mockRestore();
  await queue.flush();

  expect((await openQueue({ storage, isOnline: false })).queue.getEntries()).toHaveLength(1);
});
