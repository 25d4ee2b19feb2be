import { assertGroupInvariants } from '../testing/assertGroupInvariants';
import { createReaders, createTestGroup } from '../testing/createTestGroup';
import { describeGroups } from './seedGroups';

test('every sample group keeps the group invariants', async () => {
  const [elif, ayse, hasan, omar] = createReaders(4);
  // Other tests share the emulator, so these copies have no fixed invite code and are private.
  const descriptions = describeGroups({ elif, ayse, hasan, omar });
  for (const { inviteCode, ...options } of descriptions) {
    const { groupId } = await createTestGroup({ ...options, visibility: 'private' });
    await expect(assertGroupInvariants(groupId)).resolves.toBeUndefined();
  }
});
