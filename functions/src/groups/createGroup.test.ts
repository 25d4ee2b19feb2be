import { collections } from '../../../dev/testing/admin';
import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { readGroup, readMembers, readUnits } from '../../../dev/testing/readState';
import { callInProcess } from '../../../dev/testing/callInProcess';
import { DAY_MS } from '../limits/rateLimit';

const input = { title: 'Family hatim', type: 'quran', visibility: 'private', splitMode: 'juz' };

let creator;
const create = (changes = {}) => creator.call('createGroup', { ...input, ...changes });

function recordNewGroups(eventCount, time) {
  return collections
    .rateLimits()
    .doc(`newGroup_${creator.userId}`)
    .set({ subjectId: creator.userId, eventTimes: Array(eventCount).fill(time) });
}

beforeEach(async () => {
  creator = await createTestUser({ displayName: 'Ayşe' });
});

test('a Quran group starts as round 1 with 30 free juz and its creator', async () => {
  const { groupId, inviteCode } = await create();
  const group = await readGroup(groupId);
  expect(groupId).toBe(`${group.seriesId}_1`);
  expect(inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  expect(group).toMatchObject({ inviteCode, totalPages: 604, freeUnitCount: 30, dueDate: null });
  expect(await readMembers(groupId)).toMatchObject([{ displayName: 'Ayşe', role: 'creator' }]);
  await assertGroupInvariants(groupId);
});

test('one page per unit gives 604 units', async () => {
  const { groupId } = await create({ splitMode: 'pageRange', pagesPerUnit: 1 });
  expect(await readUnits(groupId)).toHaveLength(604);
  await assertGroupInvariants(groupId);
});

test('a Jawshan group has 100 sections in any split mode', async () => {
  const { groupId } = await create({ type: 'jawshan', splitMode: 'pageRange', pagesPerUnit: 5 });
  expect(await readGroup(groupId)).toMatchObject({ totalPages: 100, unitCount: 100 });
});

test('a double tap with one operationId creates one group', async () => {
  const call = () => callInProcess(creator, 'createGroup', { ...input, operationId: 'tap' });
  const [first, second] = await Promise.all([call(), call()]);
  expect(second).toEqual(first);
});

test('two users with one operationId get separate groups', async () => {
  const other = await createTestUser();
  const first = await create({ operationId: 'tap' });
  const second = await other.call('createGroup', { ...input, operationId: 'tap' });
  expect(second.groupId).not.toBe(first.groupId);
});

test.each([
  ['titleRequired', { title: '  ' }],
  ['titleTooLong', { title: 'a'.repeat(61) }],
  ['descriptionTooLong', { description: 'a'.repeat(501) }],
  ['dueDateInPast', { dueDate: '2020-01-01' }],
  ['invalidInput', { dueDate: '2999-02-30' }],
  ['invalidInput', { splitMode: 'pageRange', pagesPerUnit: 21 }],
])('refuses with %s (case %#)', async (reason, changes) => {
  await expect(create(changes)).rejects.toMatchObject({ reason });
});

test('accepts a due date that is still today in Honolulu', async () => {
  const dueDate = new Date().toLocaleDateString('en-CA', { timeZone: 'Pacific/Honolulu' });
  const { groupId } = await create({ dueDate });
  expect((await readGroup(groupId)).dueDate).toBe(dueDate);
});

test('the 31st group of a day is refused', async () => {
  await recordNewGroups(29, Date.now());
  await create();
  await expect(create()).rejects.toMatchObject({ reason: 'newGroupLimit' });
});

test('groups created more than a day ago do not count toward the daily limit', async () => {
  await recordNewGroups(30, Date.now() - DAY_MS - 1000);
  await expect(create()).resolves.toHaveProperty('groupId');
});

test('the 201st active group is refused, and completed groups do not count', async () => {
  const ranges = [{ index: 1, startPage: 1, endPage: 604 }];
  await createTestGroup({ creator, ranges, closingHolder: creator });
  await Promise.all(Array.from({ length: 199 }, () => createTestGroup({ creator, ranges })));
  await create();
  await expect(create()).rejects.toMatchObject({ reason: 'activeGroupLimit' });

  const { inviteCode } = await createTestGroup({ creator: await createTestUser() });
  await expect(creator.call('joinGroup', { inviteCode })).rejects.toMatchObject({
    reason: 'activeGroupLimit',
  });
});
