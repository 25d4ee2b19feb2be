import { getFirestore } from 'firebase-admin/firestore';
import { removeBlockedUser, type BlockedUsers } from '../../../src/features/discover/blockedUsers';
import { commitWithRetry } from '../database/commitWithRetry';

/** A step of account deletion: removes the id and name of `userId` from other users' block lists. */
export function removeFromBlockLists(userId: string): Promise<void> {
  return commitWithRetry(async batch => {
    const blockLists = await getFirestore()
      .collectionGroup('preferences')
      .where('userIds', 'array-contains', userId)
      .get();
    for (const snapshot of blockLists.docs) {
      const blocked = snapshot.data() as BlockedUsers;
      // A phone keeps the newer copy, so the time must exceed that of the owner's clock.
      const updatedAt = Math.max(Date.now(), blocked.updatedAt + 1);
      batch.update(snapshot.ref, removeBlockedUser(blocked, userId, updatedAt), {
        lastUpdateTime: snapshot.updateTime,
      });
    }
  });
}
