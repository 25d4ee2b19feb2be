import { randomUUID } from 'node:crypto';
import { collections } from '../../../dev/testing/admin';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { ALL_PAGES, createTestGroup, getJuzUnitId } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readAll, readGroup } from '../../../dev/testing/readState';
import { callInProcess } from '../../../dev/testing/callInProcess';
import { listDatesBefore, seedReadingDates } from '../../../dev/testing/seedReadingDates';
import { waitUntil } from '../../../dev/testing/waitUntil';

const unitId = getJuzUnitId(5);
const localDate = '2027-01-10';

let creator, holder, groupId;

const createLog = change => ({ operationId: randomUUID(), groupId, unitId, localDate, ...change });
const send = log => holder.call('logPages', log);
const readLogs = () => readAll(collections.readingLogs().where('userId', '==', holder.userId));
const readDates = async () =>
  (await collections.habits(holder.userId).doc('summary').get()).get('readingDates');

beforeEach(async () => {
  [creator, holder] = await createTestUsers(2);
  const getHolding = ({ index }) => (index === 5 ? { holder, pagesRead: 10 } : null);
  ({ groupId } = await createTestGroup({ creator, getHolding }));
});

test.each([
  [{ pageDelta: 1 }, 11, 'taken'],
  [{ pageDelta: -1 }, 9, 'taken'],
  [{ pageDelta: 500 }, 20, 'done'],
  [{ pageDelta: -500 }, 0, 'taken'],
  [{ pagesRead: 15 }, 15, 'taken'],
  [{ pagesRead: 10 }, 10, 'taken'],
  [{ pagesRead: 21 }, 20, 'done'],
  [{ pagesRead: -1 }, 0, 'taken'],
])('%j on 10 of 20 pages gives %i, %s', async (change, pagesRead, status) => {
  const { units } = await send(createLog(change));
  expect(units).toMatchObject([{ pagesRead, status, revision: 2 }]);
  expect(await readLogs()).toMatchObject([{ pages: pagesRead - 10, date: localDate }]);
  await assertGroupInvariants(groupId);
});

test('an undo reopens a done unit', async () => {
  await send(createLog({ pagesRead: 20 }));
  const { units } = await send(createLog({ pageDelta: -1 }));
  expect(units).toMatchObject([{ pagesRead: 19, status: 'taken' }]);
  await assertGroupInvariants(groupId);
});

test('a log that is sent again after a lost response counts once', async () => {
  const log = createLog({ pageDelta: 3 });
  const result = await send(log);
  expect(await send(log)).toEqual(result);
  expect((await readGroup(groupId)).pagesRead).toBe(13);
});

test('logs from two phones at once, each sent twice, count once each', async () => {
  const logs = [createLog({ pageDelta: 1 }), createLog({ pageDelta: 2 })];
  await Promise.all([...logs, ...logs].map(log => callInProcess(holder, 'logPages', log)));
  expect((await readGroup(groupId)).pagesRead).toBe(13);
  await assertGroupInvariants(groupId);
});

test('a replay succeeds after the unit was released', async () => {
  const log = createLog({ pageDelta: 1 });
  await send(log);
  await holder.call('releaseUnit', { groupId, unitId });
  expect((await send(log)).units).toMatchObject([{ status: 'free', pagesRead: 0 }]);
});

test('a replay succeeds after it completed the group', async () => {
  const getHolding = ({ index }) => ({ holder, pagesRead: index === 5 ? 19 : ALL_PAGES });
  ({ groupId } = await createTestGroup({ creator, getHolding }));
  const log = createLog({ pageDelta: 1 });
  await send(log);
  await waitUntil(async () => (await readGroup(groupId)).status === 'completed');
  expect((await send(log)).units).toMatchObject([{ status: 'done' }]);
});

test('the unit lists its last ten operations', async () => {
  const logs = Array.from({ length: 11 }, () => createLog({ pageDelta: 0 }));
  let result;
  for (const log of logs) result = await send(log);
  expect(result.units[0].recentOperationIds).toEqual(logs.slice(1).map(log => log.operationId));
});

test.each(['2027-01-09', '1970-01-01', '2099-12-31'])(
  'a page read on the phone date %s counts for that date',
  async date => {
    await send(createLog({ pageDelta: 1, localDate: date }));
    expect(await readDates()).toEqual([date]);
  },
);

test('with 30,000 reading dates, a page still counts but adds no date', async () => {
  await seedReadingDates(holder.userId, listDatesBefore(localDate, 30_000));
  expect((await send(createLog({ pageDelta: 1 }))).units).toMatchObject([{ pagesRead: 11 }]);
  expect((await readDates()).length).toBe(30_000);
});

test('an undo adds no reading date', async () => {
  await send(createLog({ pageDelta: -1 }));
  expect(await readDates()).toBeUndefined();
});

test.each([{ pageDelta: 3 }, { pagesRead: 13 }])(
  'a queued %j counts for its date after the creator has freed the unread pages',
  async change => {
    await creator.call('releaseUnit', { groupId, unitId, keepPagesRead: true });
    await send(createLog(change));
    expect(await readDates()).toEqual([localDate]);
  },
);

test.each([{ pageDelta: 3 }, { pagesRead: 13 }])(
  'a queued %j for pages that the creator has freed is refused',
  async change => {
    await creator.call('releaseUnit', { groupId, unitId, keepPagesRead: true });
    await expect(send(createLog({ ...change, endPage: 101 }))).rejects.toMatchObject({
      reason: 'notHolder',
    });
  },
);

test('a page beyond the end of a finished unit that was never shortened is clamped', async () => {
  await send(createLog({ pagesRead: 20 }));
  const { units } = await send(createLog({ pageDelta: 1, endPage: 101 }));
  expect(units).toMatchObject([{ pagesRead: 20 }]);
});

test('a log with no unit counts once for the day', async () => {
  const log = { operationId: 'alone', localDate, pageDelta: 4 };
  expect([await send(log), await send(log)]).toEqual([{ units: [] }, { units: [] }]);
  expect(await readLogs()).toMatchObject([{ pages: 4, unitId: null }]);
  expect(await readDates()).toEqual([localDate]);
});

test('only the holder logs pages', async () => {
  await expect(creator.call('logPages', createLog({ pageDelta: 1 }))).rejects.toMatchObject({
    reason: 'notHolder',
  });
});

test('a completed group refuses an undo', async () => {
  ({ groupId } = await createTestGroup({ creator, closingHolder: holder }));
  await expect(send(createLog({ pageDelta: -1 }))).rejects.toMatchObject({
    reason: 'groupCompleted',
  });
});

test.each([
  { pageDelta: 1.5 },
  { pageDelta: 1, pagesRead: 3 },
  { pageDelta: 1, localDate: 'today' },
])('refuses %j', async change => {
  await expect(send(createLog(change))).rejects.toMatchObject({ reason: 'invalidInput' });
});
