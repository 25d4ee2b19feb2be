import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';
import { readGroup, readNotifications } from '../../../dev/testing/readState';

let creator, holder, member, stranger, groupId;

const transfer = (caller, recipient) =>
  caller.call('transferClosingPrayer', { groupId, userId: recipient.userId });

beforeEach(async () => {
  [creator, holder, member, stranger] = await createTestUsers(4);
  ({ groupId } = await createTestGroup({ creator, members: [member], closingHolder: holder }));
});

test('the holder hands the prayer to a member', async () => {
  await transfer(holder, member);
  expect(await readGroup(groupId)).toMatchObject({
    closingHolderId: member.userId,
    closingHolderName: member.displayName,
  });
});

test('the new holder is notified once, also after a retry', async () => {
  await transfer(holder, member);
  await transfer(holder, member);
  expect(await readNotifications(member.userId)).toMatchObject([
    { type: 'closingPrayerReceived', groupId, actorName: holder.displayName },
  ]);
});

test('the creator reassigns the prayer', async () => {
  await transfer(creator, member);
  expect((await readGroup(groupId)).closingHolderId).toBe(member.userId);
});

test('another member cannot take the prayer', async () => {
  await expect(transfer(member, member)).rejects.toMatchObject({ reason: 'notClosingHolder' });
});

test('a stranger cannot hand it over', async () => {
  await expect(transfer(stranger, holder)).rejects.toMatchObject({ reason: 'notMember' });
});

test('the recipient must be a member', async () => {
  await expect(transfer(holder, stranger)).rejects.toMatchObject({ reason: 'targetNotMember' });
});

test('an active group has no prayer to hand over', async () => {
  ({ groupId } = await createTestGroup({ creator, members: [member] }));
  await expect(transfer(creator, member)).rejects.toMatchObject({ reason: 'groupNotCompleted' });
});
