import { collections } from '../../../dev/testing/admin';
import { createTestAccount, createTestUser } from '../../../dev/testing/createTestUser';
import { runCallable } from '../../../dev/testing/runCallable';
import * as functions from '../index';

const unit = { groupId: 'series_1', unitId: '1' };
const VALID_INPUTS = {
  createGroup: { title: 'Hatim', type: 'quran', visibility: 'private', splitMode: 'juz' },
  getGroupPreview: { inviteCode: 'ABCD2345' },
  joinGroup: { inviteCode: 'ABCD2345' },
  takeUnit: unit,
  releaseUnit: unit,
  logPages: { operationId: 'a', localDate: '2027-01-10', pageDelta: 1 },
  transferClosingPrayer: { groupId: 'series_1', userId: 'elif' },
};

let user, accountWithoutProfile, deletingUser;

beforeAll(async () => {
  user = await createTestUser();
  accountWithoutProfile = await createTestAccount();
  deletingUser = await createTestUser();
  await collections.users().doc(deletingUser.userId).update({ isDeleting: true });
});

describe.each(Object.entries(VALID_INPUTS))('%s', (name, input) => {
  test('refuses a signed-out caller', async () => {
    await expect(functions[name].run({ data: input })).rejects.toMatchObject({
      code: 'unauthenticated',
      details: { reason: 'signedOut' },
    });
  });

  test('refuses an account with no profile', async () => {
    await expect(
      runCallable(functions[name], accountWithoutProfile.userId, input),
    ).rejects.toMatchObject({ details: { reason: 'profileMissing' } });
  });

  test('refuses a profile that is being deleted', async () => {
    await expect(runCallable(functions[name], deletingUser.userId, input)).rejects.toMatchObject({
      details: { reason: 'profileMissing' },
    });
  });

  test.each([null, 'text', {}, { groupId: 'a/members/b', unitId: '..', userId: '' }])(
    'refuses the malformed input %j',
    async malformedInput => {
      await expect(runCallable(functions[name], user.userId, malformedInput)).rejects.toMatchObject(
        {
          code: 'invalid-argument',
          details: { reason: 'invalidInput' },
        },
      );
    },
  );
});
