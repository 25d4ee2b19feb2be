import { callInProcess as call } from '../../../dev/testing/callInProcess';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readGroup } from '../../../dev/testing/readState';

const SETTINGS = {
  title: 'Family hatim',
  description: '',
  visibility: 'public',
  dueDate: '2020-01-01',
  autoStartNextRound: false,
  maxOpenUnitCount: null,
};

let creator, stranger, groupId, inviteCode;

const update = changes => call(creator, 'updateGroup', { groupId, ...SETTINGS, ...changes });
const join = code => call(stranger, 'joinGroup', { inviteCode: code });

beforeEach(async () => {
  [creator, stranger] = await createTestUsers(2);
  ({ groupId, inviteCode } = await createTestGroup({ creator, ...SETTINGS }));
});

test.each(['<script>alert(1)</script>', '%s{{x}}'])(
  'the title %s is stored as text',
  async title => {
    await update({ title });
    expect(await readGroup(groupId)).toMatchObject({ title, inviteCode });
  },
);

test('a due date cannot be changed to a past date', async () => {
  await expect(update({ dueDate: '2020-01-02' })).rejects.toMatchObject({
    reason: 'dueDateInPast',
  });
});

test('a change reaches the other active rounds, except for the due date', async () => {
  const nextRound = await call(creator, 'startNextRound', { groupId });
  await update({ title: 'Mosque hatim', dueDate: '2099-01-01' });
  expect(await readGroup(nextRound.groupId)).toMatchObject({
    title: 'Mosque hatim',
    dueDate: null,
  });
});

test.each([
  ['updateGroup', SETTINGS],
  ['resetInviteCode', {}],
  ['readmitMember', { userId: 'removedUser' }],
])('the creator of only an earlier round cannot change the series with %s', async (name, input) => {
  ({ groupId } = await createTestGroup({
    creator,
    members: [stranger],
    dueDate: SETTINGS.dueDate,
  }));
  await call(creator, 'startNextRound', { groupId });
  await call(creator, 'leaveGroup', { groupId });
  await expect(call(stranger, name, { groupId, ...input })).rejects.toMatchObject({
    reason: 'notCreator',
  });
});

test('turning a group private voids its code', async () => {
  await update({ visibility: 'private' });
  await expect(join(inviteCode)).rejects.toMatchObject({ reason: 'inviteCodeNotFound' });
});

test('after resetInviteCode only the new code works', async () => {
  await call(creator, 'resetInviteCode', { groupId });
  await expect(join(inviteCode)).rejects.toMatchObject({ reason: 'inviteCodeNotFound' });
  await expect(join((await readGroup(groupId)).inviteCode)).resolves.toEqual({ groupId });
});
