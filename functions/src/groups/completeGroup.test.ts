import { randomUUID } from 'node:crypto';
import { createFakePush } from '../../../dev/fakes/push';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import {
  ALL_PAGES,
  createReaders,
  createTestGroup,
  getJuzUnitId,
} from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readGroup, readNotifications } from '../../../dev/testing/readState';
import { callInProcess } from '../../../dev/testing/callInProcess';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { calculatePercent } from '../../../src/features/groups/unitProgress';
import { inboxPush } from '../push/inboxPush';
import { completeGroup } from './completeGroup';

let creator, first, second;

beforeEach(async () => {
  [creator, first, second] = await createTestUsers(3);
});

/** Juz 1 belongs to `first` and juz 2 to `second`; both are unread, and the rest is done. */
async function createAlmostCompletedGroup() {
  const holdings = { 1: { holder: first }, 2: { holder: second } };
  const { groupId } = await createTestGroup({
    creator,
    getHolding: ({ index }) => holdings[index] ?? { holder: creator, pagesRead: ALL_PAGES },
  });
  return groupId;
}

/** Every unit is done, and no trigger has run. */
async function createFinishedGroup(members) {
  const getHolding = () => ({ holder: first, pagesRead: ALL_PAGES });
  return (await createTestGroup({ creator, members, getHolding })).groupId;
}

function setPagesRead(user, groupId, juz, pagesRead) {
  const log = { operationId: randomUUID(), localDate: '2027-01-10', pagesRead };
  return callInProcess(user, 'logPages', { ...log, groupId, unitId: getJuzUnitId(juz) });
}

const readInboxes = () =>
  Promise.all([creator, first, second].map(user => readNotifications(user.userId)));

const waitForNotifications = () =>
  waitUntil(async () => (await readInboxes()).every(inbox => inbox.length > 0));

test('603 of 604 pages is 99% and still active', async () => {
  const groupId = await createAlmostCompletedGroup();
  await setPagesRead(first, groupId, 1, 21);
  await setPagesRead(second, groupId, 2, 19);
  await completeGroup(groupId, inboxPush);
  const group = await readGroup(groupId);
  expect([group.pagesRead, calculatePercent(group), group.status]).toEqual([603, 99, 'active']);
});

test('whoever finishes the last open unit gets the closing prayer', async () => {
  const groupId = await createAlmostCompletedGroup();
  await setPagesRead(second, groupId, 2, 20);
  await setPagesRead(first, groupId, 1, 21);
  await waitForNotifications();
  expect(await readGroup(groupId)).toMatchObject({
    status: 'completed',
    closingHolderId: first.userId,
    closingHolderName: first.displayName,
  });
  expect(await readInboxes()).toMatchObject(
    [false, true, false].map(isClosingHolder => [{ type: 'groupCompleted', isClosingHolder }]),
  );
});

test('two units that finish together give one closing holder and one notification each', async () => {
  const groupId = await createAlmostCompletedGroup();
  await Promise.all([setPagesRead(first, groupId, 1, 21), setPagesRead(second, groupId, 2, 20)]);
  await Promise.all([completeGroup(groupId, inboxPush), completeGroup(groupId, inboxPush)]);
  const inboxes = await readInboxes();
  expect(inboxes.map(inbox => inbox.length)).toEqual([1, 1, 1]);
  expect(inboxes.flat().filter(notification => notification.isClosingHolder)).toHaveLength(1);
  await assertGroupInvariants(groupId);
});

test('an undo that races with completion never lowers a completed group', async () => {
  for (let round = 0; round < 5; round++) {
    const groupId = await createFinishedGroup([]);
    await Promise.allSettled([
      setPagesRead(first, groupId, 1, 20),
      completeGroup(groupId, createFakePush()),
    ]);
    const { status, pagesRead } = await readGroup(groupId);
    expect(`${status} ${pagesRead}`).toMatch(/^(completed 604|active 603)$/);
  }
});

test('the creator gets the closing prayer when no member finished last', async () => {
  const groupId = await createFinishedGroup([]);
  await completeGroup(groupId, createFakePush());
  expect((await readGroup(groupId)).closingHolderId).toBe(creator.userId);
});

test('a push failure leaves the group completed, and the retry notifies every member', async () => {
  const groupId = await createFinishedGroup(createReaders(148));
  const push = Object.assign(createFakePush(), { isFailing: true });
  await expect(completeGroup(groupId, push)).rejects.toThrow();
  expect((await readGroup(groupId)).status).toBe('completed');

  push.isFailing = false;
  await completeGroup(groupId, push);
  expect(push.sent).toHaveLength(150);
});
