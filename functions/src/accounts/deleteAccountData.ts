import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { commitWithRetry } from '../database/commitWithRetry';
import { deleteMatching } from '../database/deleteMatching';
import { readDocuments, readQuery } from '../database/readDocuments';
import { collections } from '../database/references';
import { getAddressId } from '../emailCode/emailCodeDocument';
import { eraseUserData } from './eraseUserData';

/** From here on, the rules and all other callables refuse the user. Returns the profile's address. */
function markProfile(userId: string): Promise<string | undefined> {
  return commitWithRetry(async batch => {
    const [profile] = await readDocuments(collections.users().doc(userId));
    if (profile)
      batch.update(profile.ref, { isDeleting: true, deletionStartedAt: Timestamp.now() });
    return profile?.data.email;
  });
}

async function eraseAddressData(email: string): Promise<void> {
  const addressId = getAddressId(email);
  await collections.emailCodes().doc(addressId).delete();
  await deleteMatching(collections.rateLimits().where('subjectId', '==', addressId));
}

/** Deletes an account. Each step is idempotent, so a second call finishes an interrupted one. */
export async function deleteAccountData(userId: string): Promise<void> {
  const email = await markProfile(userId);
  await eraseUserData(userId);
  if (email) await eraseAddressData(email);
  await getAuth()
    .deleteUser(userId)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  await collections.users().doc(userId).delete();
}

/** Finishes the deletions that began before `cutoffTime`, whose users may never call again. */
export async function finishStaleDeletions(cutoffTime: Timestamp): Promise<void> {
  const profiles = await readQuery(collections.users().where('deletionStartedAt', '<', cutoffTime));
  for (const profile of profiles) await deleteAccountData(profile.id);
}
