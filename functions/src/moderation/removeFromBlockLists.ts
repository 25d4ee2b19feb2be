import { getFirestore } from 'firebase-admin/firestore';
import { removeBlockedUser, type BlockedUsers } from '../../../src/features/discover/blockedUsers';
import { commitWithRetry } from '../database/commitWithRetry';

/**
 * A step of account deletion: removes `userId` from other users' block lists. The bare id stays as
 * a removal mark, without which a phone's copy would restore the name.
 */
export function removeFromBlockLists(userId: string): Promise<void> {
  return commitWithRetry(async batch => {
    const blockLists = await getFirestore()
      .collectionGroup('preferences')
      .where('userIds', 'array-contains', userId)
      .get();
    for (const snapshot of blockLists.docs) {
      const blocked = snapshot.data() as BlockedUsers;
      batch.update(snapshot.ref, removeBlockedUser(blocked, userId, Date.now()), {
        lastUpdateTime: snapshot.updateTime,
      });
    }
  });
}
