import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { collections } from '../../dev/testing/admin';
import { assertGroupInvariants } from '../../dev/testing/assertGroupInvariants';
import { callInProcess } from '../../dev/testing/callInProcess';
import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUsers } from '../../dev/testing/createTestUser';
import { readAll, readMembers, readUnits } from '../../dev/testing/readState';
import { waitUntil } from '../../dev/testing/waitUntil';
import { queryHeldUnits, queryMemberships } from '../src/database/references';

const USER_COUNT = 3;
const EXPECTED_REASONS = `alreadyTaken notHolder unitNotFound noFreeUnit invalidRange invalidInput
  notMember notCreator targetNotMember banned profileMissing groupCompleted groupNotFound
  inviteCodeNotFound`.split(/\s+/);

// Few pages and users make operations collide, and splits reach every unit id.
const ranges = [
  { index: 1, startPage: 1, endPage: 3 },
  { index: 2, startPage: 4, endPage: 5 },
  { index: 3, startPage: 6, endPage: 7 },
];

// prettier-ignore
const WEIGHTS = {
  takeUnit: 6, takeRange: 4, takeNextFreeUnit: 4, logPages: 24, releaseUnit: 8, splitUnit: 6,
  assignUnit: 4, shareOutUnits: 2, joinGroup: 6, readmitMember: 3, removeMember: 4, leaveGroup: 2,
  mergeUnits: 4, deleteAccount: 1, deleteGroup: 1,
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  callerIndex: fc.nat(USER_COUNT - 1),
  targetIndex: fc.nat(USER_COUNT - 1),
  unitIndex: fc.nat(6),
  pageDelta: fc.constantFrom(-1, 1, 2, 3),
  isKeeping: fc.boolean(),
});

/** `units` are from before the burst, as on a phone whose snapshot is stale. */
function runOperation(operation, { groupId, inviteCode, users, units }) {
  const { name, pageDelta, isKeeping } = operation;
  const { startPage, endPage, holderId } = units[operation.unitIndex % units.length];
  const { userId } = users[operation.targetIndex];
  const unit = { groupId, unitId: String(startPage) };
  const inputs = {
    takeRange: { groupId, startPage: endPage, endPage: endPage + Number(isKeeping) },
    takeNextFreeUnit: { groupId, operationId: randomUUID() },
    logPages: { ...unit, operationId: randomUUID(), localDate: '2027-01-10', pageDelta },
    releaseUnit: { ...unit, keepPagesRead: isKeeping },
    splitUnit: {
      ...unit,
      ranges: [
        { startPage, endPage: startPage },
        { startPage: startPage + 1, endPage },
      ],
    },
    shareOutUnits: { groupId, userIds: [users[0].userId, userId] },
    joinGroup: { inviteCode },
    removeMember: { groupId, userId, keepFinishedUnits: isKeeping },
  };
  const isByHolder = holderId && ['logPages', 'releaseUnit'].includes(name);
  const caller = isByHolder ? { userId: holderId } : users[operation.callerIndex];
  return callInProcess(caller, name, inputs[name] ?? { ...unit, userId });
}

async function assertDeletedUsersAbsent(users) {
  for (const { userId } of users) {
    if ((await collections.users().doc(userId).get()).exists) continue;
    expect(await readAll(queryMemberships(userId))).toEqual([]);
    expect(await readAll(queryHeldUnits(userId))).toEqual([]);
  }
}

async function runBursts(bursts) {
  const users = await createTestUsers(USER_COUNT);
  const { groupId, inviteCode } = await createTestGroup({
    creator: users[0],
    members: users,
    ranges,
    getHolding: ({ index }) => (index > 1 ? { holder: users[index - 1], pagesRead: 1 } : null),
  });
  for (const burst of bursts) {
    const state = { groupId, inviteCode, users, units: await readUnits(groupId) };
    const results = await Promise.allSettled(
      burst.map(operation => runOperation(operation, state)),
    );
    for (const { reason: error } of results.filter(result => result.status === 'rejected')) {
      if (!EXPECTED_REASONS.includes(error.reason)) throw error;
    }
    if (!(await collections.groups().doc(groupId).get()).exists) {
      await waitUntil(async () => (await readMembers(groupId)).length === 0);
      expect(await readUnits(groupId)).toEqual([]);
      return;
    }
    await assertGroupInvariants(groupId);
    await assertDeletedUsersAbsent(users);
  }
}

test('bursts of random concurrent operations keep the group invariants', async () => {
  const burstArbitrary = fc.array(operationArbitrary, { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(burstArbitrary, { minLength: 5, maxLength: 5 }), runBursts),
    { seed: 604, numRuns: 16, endOnFailure: true },
  );
});
