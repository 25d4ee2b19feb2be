import { collections } from '../../dev/testing/admin';
import { callInProcess } from '../../dev/testing/callInProcess';
import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUsers } from '../../dev/testing/createTestUser';
import { isErrorReason } from '../../src/features/errors/AppError';
import * as functions from '../src/index';
import { queryRounds } from '../src/rounds/readRounds';

const GROUP = { groupId: 'GROUP_ID' };
const FREE_UNIT = { ...GROUP, unitId: '1' };
const HELD_UNIT = { ...GROUP, unitId: '82' };
const MEMBER = { ...GROUP, userId: 'MEMBER_ID' };
const SETTINGS = {
  title: 'Hatim',
  description: '',
  visibility: 'public',
  dueDate: null,
  autoStartNextRound: true,
  maxOpenUnitCount: 1,
};
const HALVES = [
  { startPage: 1, endPage: 9 },
  { startPage: 10, endPage: 21 },
];

// The name, the role that it requires, and a valid input.
// prettier-ignore
const CALLABLES = [
  ['requestEmailCode', 'anyone', { email: 'reader@example.com' }],
  ['verifyEmailCode', 'anyone', { email: 'reader@example.com', code: '123456' }],
  ['createProfile', 'user', { displayName: 'Elif', language: 'en', theme: 'system' }],
  ['deleteAccount', 'user', {}],
  ['createGroup', 'user', { ...SETTINGS, type: 'quran', splitMode: 'juz' }],
  ['getGroupPreview', 'invited', { inviteCode: 'INVITE_CODE' }],
  ['joinGroup', 'invited', { inviteCode: 'INVITE_CODE' }],
  ['createReport', 'member', { ...MEMBER, reason: 'spam' }],
  ['leaveGroup', 'user', GROUP],
  ['takeUnit', 'member', FREE_UNIT],
  ['takeRange', 'member', { ...GROUP, startPage: 1, endPage: 2 }],
  ['takeNextFreeUnit', 'member', { ...GROUP, operationId: 'next' }],
  ['releaseUnit', 'member', HELD_UNIT],
  ['logPages', 'member', { ...HELD_UNIT, operationId: 'log', localDate: '2027-01-10', pageDelta: 1 }],
  ['transferClosingPrayer', 'member', MEMBER],
  ['updateGroup', 'creator', { ...GROUP, ...SETTINGS }],
  ['resetInviteCode', 'creator', GROUP],
  ['deleteGroup', 'creator', GROUP],
  ['startNextRound', 'creator', GROUP],
  ['splitUnit', 'creator', { ...FREE_UNIT, ranges: HALVES }],
  ['mergeUnits', 'creator', FREE_UNIT],
  ['assignUnit', 'creator', { ...FREE_UNIT, guestName: 'Hatice' }],
  ['shareOutUnits', 'creator', { ...GROUP, userIds: ['MEMBER_ID'] }],
  ['removeMember', 'creator', MEMBER],
  ['listRemovedMembers', 'creator', GROUP],
  ['readmitMember', 'creator', MEMBER],
  ['remindMember', 'creator', MEMBER],
];

let creator, member, stranger, removed, deleting, group, initialVersions;

const selectCallables = (...roles) =>
  CALLABLES.filter(([, role]) => roles.includes(role)).map(([name, , input]) => [name, input]);

function fillPlaceholders(input) {
  const json = JSON.stringify(input)
    .replace('GROUP_ID', group.groupId)
    .replace('MEMBER_ID', member.userId)
    .replace('INVITE_CODE', group.inviteCode);
  return JSON.parse(json);
}

const call = (user, name, input) => callInProcess(user, name, fillPlaceholders(input));

/** The update time of every document of the series and of the four users, by path. */
async function readVersions() {
  const userIds = [creator, member, stranger, removed].map(user => user.userId);
  const queries = [
    queryRounds(group.seriesId),
    collections.members(group.groupId),
    collections.units(group.groupId),
    collections.bans(group.seriesId),
    collections.series().where('inviteCode', '==', group.inviteCode),
    collections.reports().where('seriesId', '==', group.seriesId),
    collections.groups().where('creatorId', 'in', userIds),
    collections.users().where('__name__', 'in', userIds),
    collections.readingLogs().where('userId', 'in', userIds),
    ...userIds.map(collections.notifications),
  ];
  const snapshots = await Promise.all(queries.map(query => query.select().get()));
  const documents = snapshots.flatMap(snapshot => snapshot.docs);
  return Object.fromEntries(
    documents.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
  );
}

async function expectInvalidInput(name, input) {
  const error = await call(creator, name, input).catch(refusal => refusal);
  expect([input, error?.code, isErrorReason(error?.reason)]).toEqual([
    input,
    'invalid-argument',
    true,
  ]);
}

beforeAll(async () => {
  [creator, member, stranger, removed, deleting] = await createTestUsers(5);
  await collections.users().doc(deleting.userId).update({ isDeleting: true });
  group = await createTestGroup({
    creator,
    members: [removed],
    getHolding: ({ index }) => (index === 5 ? { holder: member } : null),
  });
  await call(creator, 'removeMember', { ...GROUP, userId: removed.userId });
  initialVersions = await readVersions();
});

afterEach(async () => expect(await readVersions()).toEqual(initialVersions));

test('the table lists every callable', () => {
  const callableNames = Object.keys(functions).filter(
    name => functions[name].__endpoint.callableTrigger,
  );
  expect(CALLABLES.map(([name]) => name).sort()).toEqual(callableNames.sort());
});

test.each(selectCallables('user', 'invited', 'member', 'creator'))(
  '%s refuses a signed-out caller',
  async (name, input) => {
    await expect(call(null, name, input)).rejects.toMatchObject({
      code: 'unauthenticated',
      reason: 'signedOut',
    });
  },
);

test.each(
  selectCallables('user', 'invited', 'member', 'creator').filter(
    ([name]) => !['createProfile', 'deleteAccount'].includes(name),
  ),
)('%s refuses an account whose profile is missing or being deleted', async (name, input) => {
  const refusal = { reason: 'profileMissing' };
  await expect(call({ userId: 'no-profile' }, name, input)).rejects.toMatchObject(refusal);
  await expect(call(deleting, name, input)).rejects.toMatchObject(refusal);
});

test('leaveGroup changes nothing for a stranger', async () => {
  await expect(call(stranger, 'leaveGroup', GROUP)).resolves.toBeUndefined();
});

test.each(selectCallables('member', 'creator'))(
  '%s refuses a stranger and a removed member',
  async (name, input) => {
    const refusal = { reason: name === 'createReport' ? 'groupNotFound' : 'notMember' };
    await expect(call(stranger, name, input)).rejects.toMatchObject(refusal);
    await expect(call(removed, name, input)).rejects.toMatchObject(refusal);
  },
);

test.each(selectCallables('invited'))('%s refuses a removed member', async (name, input) => {
  await expect(call(removed, name, input)).rejects.toMatchObject({ reason: 'banned' });
});

test.each(selectCallables('creator'))('%s refuses an ordinary member', async (name, input) => {
  await expect(call(member, name, input)).rejects.toMatchObject({ reason: 'notCreator' });
});

test.each(CALLABLES)('%s refuses malformed input', async (name, _, input) => {
  const wrongTypes = Object.keys(input).map(field => ({ ...input, [field]: { nested: [] } }));
  const pathInId = 'groupId' in input ? [{ ...input, groupId: 'GROUP_ID/units/1' }] : [];
  for (const malformed of ['text', 7, [], ...wrongTypes, ...pathInId]) {
    await expectInvalidInput(name, malformed);
  }
});

test.each(CALLABLES.filter(([name]) => name !== 'deleteAccount'))(
  '%s refuses oversized input',
  async (name, _, input) => {
    for (const [field, value] of Object.entries(input)) {
      const oversized = Array.isArray(value) ? Array(2001).fill(value[0]) : 'x'.repeat(100_000);
      await expectInvalidInput(name, { ...input, [field]: oversized });
    }
  },
);
